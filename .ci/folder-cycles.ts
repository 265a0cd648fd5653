import type { IModule } from 'dependency-cruiser';

const SOURCE = /^(apps|packages)\/[^/]+\/src\//;

/** The two sibling folders that an import crosses between, if it does. */
function crossing(from: string, to: string): [string, string] | null {
  const [a, b] = [from.split('/').slice(0, -1), to.split('/').slice(0, -1)];
  const depth = a.findIndex((folder, at) => folder !== b[at]) + 1;
  return depth > 0 && depth <= b.length ? [a.slice(0, depth).join('/'), b.slice(0, depth).join('/')] : null;
}

/**
 * An import for each arrow that lies on a cycle of sibling folders, those of types included. dependency-cruiser's own
 * folder rule would also refuse a folder whose parts use a file beside its index.
 */
export function folderCycles(modules: readonly IModule[]): string[] {
  const arrows = new Map<string, Map<string, string>>();
  for (const { source, dependencies } of modules.filter((module) => SOURCE.test(module.source))) {
    for (const { resolved } of dependencies) {
      const [from, to] = crossing(source, resolved) ?? [];
      if (from && to) arrows.set(from, (arrows.get(from) ?? new Map()).set(to, `${source} → ${resolved}`));
    }
  }
  function leadsTo(start: string, goal: string): boolean {
    const reached = new Set([start]);
    for (const folder of reached) for (const next of arrows.get(folder)?.keys() ?? []) reached.add(next);
    return reached.has(goal);
  }
  return [...arrows].flatMap(([from, targets]) =>
    [...targets].flatMap(([to, example]) => (leadsTo(to, from) ? [example] : [])),
  );
}
