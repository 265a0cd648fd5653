import { type ChildProcess, fork } from 'node:child_process';
import { stopAtStart } from './operation/read-settings.ts';
import { loadSettings } from './settings.ts';

function run(entry: string, env: NodeJS.ProcessEnv = {}): ChildProcess {
  return fork(new URL(entry, import.meta.url), { env: { ...process.env, ...env } });
}

/** The API and its workers on one machine. When one ends all do, for the service manager to start again. */
async function main(): Promise<void> {
  const { WORKERS, WORKER_METRICS_PORT: firstPort } = loadSettings(process.env);
  const ports = Array.from({ length: WORKERS }, (_, index) => String(firstPort && firstPort + index));
  const children = [run('./server.js'), ...ports.map((port) => run('./worker.js', { WORKER_METRICS_PORT: port }))];

  function stopAll(): void {
    for (const child of children) child.kill();
  }
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
  for (const child of children) {
    child.on('exit', (code) => {
      if (code !== 0) process.exitCode = 1;
      stopAll();
    });
  }
}

await main().catch(stopAtStart);
