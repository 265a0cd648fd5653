// Runs the phone's rules on a Hermes VM and on Node, and fails on the first result that differs.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'rolldown';
import { APP, fail, hermesTool, packageFolder } from './tools.mts';

const bundle = path.join(APP, 'build/hermes/cases.cjs');
const lowered = path.join(APP, 'build/hermes/lowered.js');

const { output } = await build({
  input: path.join(APP, 'test/hermes/cases.ts'),
  output: { file: bundle, format: 'iife' },
});
// This VM is older than the phones', so React Native's preset lowers the syntax as for an engine that it does not know.
const { code } = createRequire(import.meta.url)('@babel/core').transformSync(output[0].code, {
  filename: lowered,
  configFile: false,
  compact: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      { unstable_transformProfile: 'default', enableBabelRuntime: false, dev: false },
    ],
  ],
});
writeFileSync(lowered, code);

const linesOf = (tool: string, ...args: string[]): string[] =>
  execFileSync(tool, args, { encoding: 'utf8', maxBuffer: 2 ** 28 })
    .trim()
    .split(/\r?\n/);
const onNode = linesOf(process.execPath, bundle);
if (onNode.at(-1) !== 'finished') fail(`The cases failed on Node:\n${onNode.slice(-12).join('\n')}`);
const onHermes = linesOf(hermesTool(packageFolder('hermes-engine-cli'), 'hermes'), '-O', '-w', lowered);
const at = onNode.findIndex((line, index) => line !== onHermes[index]);
if (at >= 0) fail(`Node:\n${onNode[at]}\nHermes:\n${onHermes[at]}`);
console.log(`Hermes and Node agree on all ${onNode.length - 1} cases`);
