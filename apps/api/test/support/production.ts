import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const API_FOLDER = join(import.meta.dirname, '../..');

export async function buildProduction(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: API_FOLDER });
}

/** Sessions are made in the database, so the one way to sign in that the settings must name is never used. */
export function productionSettings(databaseUrl: string, mediaFolder: string) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaFolder,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    GOOGLE_SIGN_IN_CLIENT_IDS: 'unused',
    PRIVACY_URL: 'https://notebook.test/privacy',
    TERMS_URL: 'https://notebook.test/terms',
    PORT: '0',
    METRICS_PORT: '0',
    WORKER_METRICS_PORT: '0',
  };
}

/** Runs a built entry with these settings and no others. */
export function runEntry(entry: 'main' | 'server' | 'worker', settings: Record<string, string>) {
  const child = spawn(process.execPath, [join(API_FOLDER, `dist/${entry}.js`)], { env: settings });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let errors = '';
  child.stderr.on('data', (text) => {
    errors += text;
  });

  const lines = createInterface(child.stdout);
  const started = new Promise<{ url: string; metrics: Record<string, string> }>((resolve, reject) => {
    const found = { url: '', metrics: {} as Record<string, string> };
    lines.on('line', function read(line) {
      const { msg, role, metrics } = JSON.parse(line);
      found.url = msg.match(/listening at (\S+)/)?.[1] ?? found.url;
      if (msg === 'Started') found.metrics[role] = metrics;
      if (Object.keys(found.metrics).length < (entry === 'main' ? 2 : 1)) return;
      lines.off('line', read);
      resolve(found);
    });
    exitCode.then(() => reject(new Error(errors)));
  });
  return {
    started,
    exitCode,
    pid: child.pid!,
    /** The next line of the log that has this text. */
    async logs(text: string) {
      for await (const [line] of on(lines, 'line')) if (line.includes(text)) return line as string;
    },
    stop() {
      child.kill();
      return exitCode;
    },
  };
}

/** Each series of a metrics port, by its name and labels. */
export async function scrape(address: string): Promise<Map<string, number>> {
  const text = await (await fetch(`${address}/metrics`)).text();
  return new Map([...text.matchAll(/^(\w.*) (\S+)$/gm)].map(([, series, value]) => [series!, Number(value)]));
}
