import { createRequire } from 'node:module';
import path from 'node:path';

export const APP = path.resolve(import.meta.dirname, '..');

export function packageFolder(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

/** This system's build of a program, in a package laid out as Hermes's are. */
export function hermesTool(packageName: string, tool: string): string {
  const byHost: Record<string, string> = { darwin: `osx-bin/${tool}`, win32: `win64-bin/${tool}.exe` };
  return path.join(packageFolder(packageName), byHost[process.platform] ?? `linux64-bin/${tool}`);
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
