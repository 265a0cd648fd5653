import { createRequire } from 'node:module';
import path from 'node:path';

export const APP = path.resolve(import.meta.dirname, '..');

export function packageFolder(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

/** This system's build of a program, in a folder laid out as Hermes's are. */
export function hermesTool(folder: string, tool: string): string {
  const byHost: Record<string, string> = { darwin: `osx-bin/${tool}`, win32: `win64-bin/${tool}.exe` };
  return path.join(folder, byHost[process.platform] ?? `linux64-bin/${tool}`);
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
