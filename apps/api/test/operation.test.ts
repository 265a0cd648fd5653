import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { MAX } from '@notebook/domain';
import { BUNDLED_OCR_MODELS } from '@notebook/vision/dev';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createSignedInUser } from '../dev/accounts.ts';
import { ensureDatabase } from '../dev/database.ts';
import { forkVision } from '../src/adapters/fork-vision.ts';
import { openCore } from '../src/core.ts';
import { isConnectionError } from '../src/db/database.ts';
import { createLog } from '../src/operation/log.ts';
import { localServer } from './outside/local-server.ts';
import { bodyOrRefusal, captureRequest, createClient } from './support/client.ts';
import { freePorts } from './support/free-port.ts';
import { buildProduction, productionSettings, runEntry, scrape } from './support/production.ts';
import { aKey, aPage, aQuestion, PHOTO } from './support/records.ts';
import { startStickyProxy } from './support/sticky-proxy.ts';
import { createGate } from './support/test-api.ts';
import { openTestCore } from './support/test-core.ts';

const core = await openTestCore();
afterAll(core.close);
beforeAll(buildProduction);

describe('starting', () => {
  test('every missing or wrong setting is named, and no value shown', async () => {
    const run = runEntry('main', { SIGNING_SECRET: 'hunter2', PORT: 'eighty', S3_BUCKET: 'photos' });
    const { message } = await run.started.catch((error) => error);
    for (const fault of [
      'DATABASE_URL is not set',
      'SIGNING_SECRET: ',
      'PORT: ',
      'S3_ENDPOINT is not set',
      'PRIVACY_URL is not set',
      'TERMS_URL is not set',
      'sign in',
    ]) {
      expect(message).toContain(fault);
    }
    expect(message).not.toMatch(/hunter2|\.js/);
    expect(await run.exitCode).toBe(1);
  });

  test('with no PostgreSQL, development says what to do in one line', async () => {
    const url = `postgres://nobody@127.0.0.1:${(await freePorts(1))[0]}/notebook`;
    await expect(ensureDatabase(url)).rejects.toThrow(/^Cannot use PostgreSQL .*DATABASE_URL.*$/);
  });
});

describe('outages', () => {
  test('while the models cannot be had the API serves and the worker retries; killing their parent ends both', async () => {
    const hub = await localServer(() => [403, {}]);
    onTestFinished(hub.close);
    const settings = productionSettings(core.databaseUrl, core.mediaFolder);
    const run = runEntry('main', { ...settings, HF_ENDPOINT: hub.url, OCR_CACHE_DIR: join(core.mediaFolder, 'ocr') });
    onTestFinished(run.stop);
    const { url, metrics } = await run.started;
    for (let tries = 0; tries < 2; tries++) expect(await run.logs('Cannot load')).toMatch(/HF_ENDPOINT.*OCR_MODEL_DIR/);
    expect((await fetch(`${url}/readyz`)).status).toBe(200);
    const worker = await fetch(`${metrics.worker}/readyz`);
    expect([worker.status, await worker.json()]).toMatchObject([503, { models: false, queue: true }]);

    process.kill(run.pid, 'SIGKILL');
    await run.exitCode;
    for (const address of [url, metrics.worker]) await expect(fetch(`${address}/healthz`)).rejects.toThrow();
  });

  test('connections to the database that go silent are replaced', async () => {
    const proxy = await startStickyProxy(core.databaseUrl);
    const options = { databaseUrl: proxy.url, maxConnections: 1, runsJobs: true, silenceMs: 3000 };
    const worker = await openCore({ ...core, ...options, log: createLog('silent') });
    onTestFinished(() => Promise.all([proxy.close(), worker.close()]));
    const ask = () => worker.db.transaction().execute((db) => db.selectFrom('notes').selectAll().execute());
    const handled = createGate();
    await worker.jobs.work('forget-account', async () => handled.open());
    await ask();

    proxy.goSilent();
    await core.jobs.send(core.db, 'forget-account', [{ data: { userId: randomUUID() } }]);
    expect(await ask().catch(isConnectionError)).toBe(true);
    expect(await ask()).toEqual([]);
    await handled.passed;
  });
});

describe('the built API and worker, each with a heap of 256 MB', () => {
  const settings = {
    ...productionSettings(core.databaseUrl, core.mediaFolder),
    OCR_MODEL_DIR: dirname(BUNDLED_OCR_MODELS.recognitionPath),
    VISION_THREADS: '1',
    NODE_OPTIONS: '--max-old-space-size=256',
  };
  let run: ReturnType<typeof runEntry>;
  beforeAll(async () => {
    run = runEntry('main', settings);
    await run.started;
    return run.stop;
  });

  async function newUser() {
    const { token } = await createSignedInUser({ ...core, secret: settings.SIGNING_SECRET });
    return createClient((await run.started).url, token);
  }

  test('restore a page with the real models, and report their health, stages and queues', async () => {
    const user = await newUser();
    const { pages } = await user.scan([PHOTO], { mode: 'paper' });
    expect((await sharp((await user.download(pages[0]!.restoredPageKey))!).metadata()).format).toBe('jpeg');

    const { url, metrics } = await run.started;
    for (const probe of [`${url}/healthz`, `${url}/readyz`, `${metrics.worker}/readyz`]) {
      expect((await fetch(probe)).status).toBe(200);
    }
    expect((await fetch(`${url}/metrics`)).status).toBe(404);
    expect((await fetch(`${url}/dev/inbox`)).status).toBe(404);
    const [ofApi, ofWorker] = [await scrape(metrics.api!), await scrape(metrics.worker!)];
    expect(ofApi.get('notebook_queue_jobs{queue="photo",state="waiting"}')).toBe(0);
    expect(ofApi.get('notebook_request_seconds_count{method="PUT",route="/v1/captures/:id",status="200"}')).toBe(1);
    expect(ofWorker.get('notebook_stage_seconds_count{mode="paper",stage="erasing"}')).toBe(1);
  });

  test('refuse what is past the limits, and live on', async () => {
    const user = await newUser();
    const refusalOf = (request: Promise<unknown>) => request.catch(({ code }) => code);

    const vast = await aPage().png().toBuffer();
    for (const side of [16, 20]) vast.writeUInt32BE(60_000, side);
    vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
    expect(await refusalOf(user.upload(aKey(), vast))).toBe('too-large');
    const ofUnstatedLength = {
      method: 'PUT',
      body: Readable.from(Array(12).fill(Buffer.alloc(2 ** 20))),
      duplex: 'half',
    };
    const response = await fetch(await user.signedUrl('uploadUrls', aKey()), ofUnstatedLength as never);
    expect(await refusalOf(bodyOrRefusal(response))).toBe('too-large');

    const submit = (photos: unknown[]) =>
      refusalOf(
        user.call('submitCapture', { params: { id: randomUUID() }, body: { ...captureRequest([]), photos } as never }),
      );
    expect(await submit(captureRequest(Array(MAX.pages + 1).fill(aKey())).photos)).toBe('invalid-request');
    expect(await submit(Array(600_000).fill({}))).toBe('invalid-request');

    const push = (documents: { id: string }[]) => refusalOf(user.call('pushQuestions', { body: { documents } }));
    expect(await push(Array(MAX.batch + 1).fill(aQuestion()))).toBe('invalid-request');
    expect(await push([aQuestion({ note: 'x'.repeat(MAX.pushBytes) })])).toBe('too-large');
    const offPage = aQuestion({
      strokes: [{ tool: 'erase', radius: 0.1, points: Array(500_000).fill({ x: 2, y: 2 }) }],
    });
    expect(await push([offPage])).toMatchObject({ refused: [{ code: 'invalid-request' }] });
    expect(await push([aQuestion()])).toMatchObject({ refused: [] });
  });

  test('when told to stop, answer the waiting phones and finish the photo in hand', async () => {
    const [user, waiter] = [await newUser(), await newUser()];
    const waiting = waiter.call('awaitChange', { query: { after: 0, waitSeconds: 25 } });
    const { id } = await user.until(
      await user.submit([PHOTO], { mode: 'paper' }),
      ({ status }) => status !== 'pending',
    );
    expect(await run.stop()).toBe(0);
    expect((await waiting).revision).toBe(0);
    expect(await core.db.selectFrom('captures').select('status').where('id', '=', id).execute()).toEqual([
      { status: 'done' },
    ]);
  });
});

test('a vision process that crashes or hangs costs one call, and is replaced', async () => {
  const vision = await forkVision(new URL('./support/unruly-vision.ts', import.meta.url), [], ['--import', 'tsx']);
  const order = (text: string, signal = new AbortController().signal) => vision.readText(Buffer.from(text), signal);
  try {
    await expect(order('refuse')).rejects.toMatchObject({ failure: 'truncated-image' });
    await expect(order('hang', AbortSignal.timeout(200))).rejects.toThrow('aborted');
    await expect(order('crash')).rejects.toThrow('The vision process ended');
    expect(await Promise.all([order('one'), order('two')])).toEqual(['one', 'two']);
  } finally {
    vision.close();
  }
});
