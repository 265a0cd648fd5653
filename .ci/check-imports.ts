import { cruise, format } from 'dependency-cruiser';
import extractOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';
import { folderCycles } from './folder-cycles.ts';

const FOLDERS = ['apps', 'packages', 'dev', 'bench', 'training', 'test'];

const { output: result } = await cruise(FOLDERS, await extractOptions('./.dependency-cruiser.cjs'));
if (typeof result === 'string') throw new Error('Expected the cruise as data');
// Under a TypeScript that it does not support, dependency-cruiser skips every module and passes.
if (!result.modules.some(({ source, dependencies }) => source.endsWith('.tsx') && dependencies.length > 0)) {
  throw new Error('The import rules saw no TypeScript module');
}
const report = await format(result, { outputType: 'err-long' });
console.log(report.output);
const cycles = folderCycles(result.modules);
if (cycles.length > 0) console.log(`Folders import each other:\n${cycles.join('\n')}`);
process.exitCode = report.exitCode + cycles.length > 0 ? 1 : 0;
