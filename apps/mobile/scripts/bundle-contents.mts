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

/** Node and Chromium have these, so a use of one passes every test and then crashes on a phone. */
const MISSING_ON_PHONES =
  /\.(toSorted|throwIfAborted)\(|\b(structuredClone\(|(Object|Map)\.groupBy|AbortSignal\.(any|timeout)|crypto\.(randomUUID|subtle)|Intl\.(DisplayNames|ListFormat|Locale|RelativeTimeFormat|Segmenter))/g;

export interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Each use, in the project's own code, of a built-in that Hermes and React Native cannot be counted on to have. */
export function missingBuiltIns({ sources, sourcesContent }: SourceMap): string[] {
  return sources.flatMap((source, index) => {
    if (source.split(path.sep).includes('node_modules')) return [];
    const code = (sourcesContent[index] ?? '').replace(/^\s*(\/\/|\/?\*).*$/gm, '');
    return Array.from(code.matchAll(MISSING_ON_PHONES), ([use]) => `${source}: ${use}`);
  });
}
