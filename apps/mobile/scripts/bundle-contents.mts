import path from 'node:path';

const NOT_FOR_RELEASE = ['dev', 'test', 'training', 'bench'];

/** The project's own development files among a source map's sources. A library's folders are its own affair. */
export function developmentSources(sources: string[], repositoryRoot: string): string[] {
  return sources
    .map((source) => path.relative(repositoryRoot, path.resolve(repositoryRoot, source)))
    .filter((source) => {
      const folders = source.split(path.sep).slice(0, -1);
      return !folders.includes('node_modules') && folders.some((folder) => NOT_FOR_RELEASE.includes(folder));
    });
}
