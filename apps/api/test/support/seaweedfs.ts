import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import type { S3Options } from '../../src/adapters/s3-file-store.ts';
import { freePorts } from './free-port.ts';

export const hasSeaweedFs = spawnSync('weed', ['version']).status === 0;

/** A SeaweedFS of the test's own on loopback, with one empty bucket. */
export async function startSeaweedFs(folder: string): Promise<{ options: S3Options; stop(): Promise<unknown> }> {
  const credentials = { accessKeyId: 'notebook', secretAccessKey: randomUUID() };
  const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [{ name: 'notebook', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const flags = [
    ...portFlags.map((flag, index) => `${flag}=${ports[index]}`),
    ...['ip=127.0.0.1', 'ip.bind=127.0.0.1', 'dir=.', 'master.peers=none', 'master.telemetry=false'],
    ...['master.volumeSizeLimitMB=64', 'volume.max=20', 'volume.minFreeSpace=0', 'filer.localSocket=filer.sock'],
    ...['s3', 's3.config=s3.json', 's3.port.iceberg=0', 's3.localSocket=s3.sock'],
  ];
  const weed = spawn('weed', ['-logtostderr', 'server', ...flags.map((flag) => `-${flag}`)], {
    cwd: folder,
    stdio: 'ignore',
  });
  const ended = once(weed, 'exit');
  function stop() {
    weed.kill('SIGKILL');
    return ended;
  }

  const address = { endpoint: `http://127.0.0.1:${ports[0]}`, region: 'us-east-1' };
  const admin = new S3({ ...address, credentials, defaultsMode: 'standard', forcePathStyle: true, maxAttempts: 1 });
  try {
    await vi.waitFor(() => admin.createBucket({ Bucket: 'notebook' }), { timeout: 90_000, interval: 250 });
  } catch (error) {
    await stop();
    throw error;
  }
  return { options: { ...address, ...credentials, bucket: 'notebook', pathStyle: true }, stop };
}
