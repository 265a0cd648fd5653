// All of a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { developmentSources, missingBuiltIns, type SourceMap } from './bundle-contents.mts';
import { APP, fail, hermesTool, packageFolder } from './tools.mts';

const REPOSITORY = path.resolve(APP, '../..');

const { values: options } = parseArgs({
  options: {
    platform: { type: 'string', multiple: true, default: ['ios', 'android'] },
    'max-workers': { type: 'string', default: '2' },
  },
});

/** Quiet unless the tool fails. */
function run(tool: string, args: string[]): void {
  try {
    execFileSync(tool, args, { cwd: APP, stdio: 'pipe', maxBuffer: 2 ** 28 });
  } catch (error) {
    const { stdout, message } = error as Error & { stdout?: Buffer };
    fail(`${stdout ?? ''}\n${message}`);
  }
}

function reactNative(command: string, flags: Record<string, string>): void {
  const args = Object.entries(flags).flatMap(([name, value]) => [`--${name}`, value]);
  run(process.execPath, [path.join(packageFolder('react-native'), 'cli.js'), command, ...args]);
}

for (const platform of options.platform) {
  if (platform !== 'ios' && platform !== 'android') fail(`--platform is ios or android, not ${platform}`);
  console.log(`${platform}: bundling…`);
  const output = path.join(APP, 'build', platform);
  const bundle = path.join(output, 'index.bundle');
  rmSync(output, { recursive: true, force: true });
  mkdirSync(output, { recursive: true });

  reactNative('bundle', {
    platform,
    dev: 'false',
    // As in the phone projects' own builds: Hermes needs no minifier.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': output,
    'max-workers': options['max-workers'],
  });

  const sourceMap = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as SourceMap;
  const { sources } = sourceMap;
  if (!sources.includes(path.join(APP, 'index.js'))) fail(`The ${platform} source map does not name the entry point`);
  const strays = developmentSources(sources, REPOSITORY);
  if (strays.length > 0) fail(`The ${platform} release holds development code:\n${strays.join('\n')}`);
  const gaps = missingBuiltIns(sourceMap);
  if (gaps.length > 0) fail(`These built-ins are missing on a phone:\n${gaps.join('\n')}`);

  run(hermesTool(path.join(packageFolder('hermes-compiler'), 'hermesc'), 'hermesc'), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  reactNative('codegen', { platform, outputPath: path.join(output, 'codegen') });

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, none for development; ${megabytes} MB of Hermes bytecode`);
}
