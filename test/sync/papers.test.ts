import { randomUUID } from 'node:crypto';
import { mediaKeysOf, WHOLE_FRAME } from '@notebook/domain';
import { expect, test } from 'vitest';
import { draftsOf, eventually, first, JPEG, newCapture, reaches, scan, syncAll } from './support/actions.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

test('a paper exists at once, and takes in its restored pages upright and as they were arranged meanwhile', async () => {
  const phone = await world.phone(await world.user());
  const { papers, captures } = phone.data;
  phone.setOnline(false);
  const request = newCapture(phone, 'paper', { photos: 3 });
  request.photos[1]!.crop.rotation = 90;
  const { paperId, photos } = await captures.submit(request);
  const [one, two, three] = photos.map(({ id }) => id);
  expect(papers.all.value).toMatchObject([
    { title: '', pages: photos.map(({ id }) => ({ id, restoredPageKey: null })) },
  ]);
  await papers.movePage(paperId!, two!, 0);
  await papers.editPage(paperId!, two!, { rotation: 180 });
  await papers.removePage(paperId!, three!);

  phone.setOnline(true);

  const [paper] = await first(papers.all, ([each]) => each!.pages.every((page) => page.restoredPageKey));
  expect(paper).toMatchObject({
    title: '数学单元测试',
    subject: 'math',
    pages: [{ id: two, rotation: 0 }, { id: one }],
  });
});

test('a stored PDF lasts until an edit, and is not stored for a paper that has changed', async () => {
  const phone = await world.phone();
  const { papers, media } = phone.data;
  const { paperId, photos } = await scan(phone, 'paper');
  const printed = papers.all.value[0]!;
  const key = await papers.storePdf(printed, phone.disk.temporary(Buffer.from('%PDF-1.4')));
  await papers.edit(paperId!, { subject: 'physics' });
  expect(papers.all.value[0]!.pdfKey).toBe(key);
  expect(await media.dataUri(key)).toBe('data:application/pdf;base64,JVBERi0xLjQ=');

  await papers.editPage(paperId!, photos[0]!.id, { split: true });
  await papers.storePdf(printed, phone.disk.temporary(Buffer.from('%PDF-1.4')));

  expect(papers.all.value[0]!.pdfKey).toBeNull();
  await eventually(() => expect(phone.keys).not.toContain(key));
});

test.each(['rename', 'scan'])(
  'pages scanned on one phone survive a rename on another, the %s being later',
  async (later) => {
    const userId = await world.user();
    const [renaming, scanning] = [await world.phone(userId), await world.phone(userId)];
    const { paperId } = await reaches(scanning, await scan(scanning, 'paper'), 'done');
    await syncAll(scanning, renaming);
    for (const phone of [renaming, scanning]) phone.setOnline(false);
    world.aheadMs += 60_000;
    (later === 'rename' ? scanning : renaming).skewMs = -30_000;
    await renaming.data.papers.edit(paperId!, { title: 'Renamed' });
    const added = await scanning.data.captures.submit({ ...newCapture(scanning, 'paper'), paperId: paperId! });

    scanning.setOnline(true);
    await reaches(scanning, added, 'done');
    renaming.setOnline(true);
    await syncAll(scanning, renaming);

    expect(renaming.data.papers.all.value[0]!.pages).toHaveLength(2);
    expect(renaming.data.papers.all.value[0]!.title).toBe('Renamed');
    expect(scanning.data.papers.all.value).toEqual(renaming.data.papers.all.value);
  },
);

test('scanned pages survive a rename on a phone that has not heard of them', async () => {
  const userId = await world.user();
  const [renaming, scanning] = [await world.phone(userId), await world.phone(userId)];
  const { paperId } = await reaches(scanning, await scan(scanning, 'paper'), 'done');
  await syncAll(scanning, renaming);
  renaming.fault = (request) => (request === 'GET /v1/sync/revision' ? 'lose-request' : undefined);
  await renaming.restart();
  const added = await scanning.data.captures.submit({ ...newCapture(scanning, 'paper'), paperId: paperId! });
  await reaches(scanning, added, 'done');
  await syncAll(scanning);

  world.aheadMs += 60_000;
  await renaming.data.papers.edit(paperId!, { title: 'Renamed' });
  await syncAll(renaming, scanning);

  expect(scanning.data.papers.all.value).toMatchObject([{ title: 'Renamed', pages: [{}, {}] }]);
});

test('a removed page loses its files, and stays removed after a later rename on another phone, unless that was undone', async () => {
  const userId = await world.user();
  const [renaming, removing] = [await world.phone(userId), await world.phone(userId)];
  const { paperId, photos, pages } = await reaches(removing, await scan(removing, 'paper', { photos: 2 }), 'done');
  await syncAll(removing, renaming);
  renaming.setOnline(false);
  await (await removing.data.papers.removePage(paperId!, photos[0]!.id))();
  await removing.data.papers.removePage(paperId!, photos[1]!.id);
  await syncAll(removing);

  world.aheadMs += 60_000;
  await renaming.data.papers.edit(paperId!, { title: 'Renamed' });
  renaming.setOnline(true);
  await syncAll(renaming, removing);

  for (const { data } of [renaming, removing])
    expect(data.papers.all.value).toMatchObject([{ title: 'Renamed', pages: [{ id: photos[0]!.id }] }]);
  const stored = world.api.core.db.selectFrom('media').select('key').where('userId', '=', userId);
  await eventually(async () =>
    expect((await stored.execute()).map(({ key }) => key).sort()).toEqual(mediaKeysOf(pages[0]!).sort()),
  );
});

test('deleting a paper removes its files on phone and server, and spares only the cut-outs of a question boxed on it', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  const { papers, captures, questions, media, account } = phone.data;
  await scan(phone, 'paper');
  const [paper] = await first(papers.all, ([each]) => each!.pages[0]!.restoredPageKey);
  const { pageKey, restoredPageKey, size } = paper!.pages[0]!;
  await Promise.all([media.uri(pageKey), media.uri(restoredPageKey!)]);
  await papers.storePdf(paper!, phone.disk.temporary(Buffer.from('%PDF-1.4')));
  await phone.data.sync.now();
  phone.setOnline(false);
  const boxes = [{ id: randomUUID(), box: { x: 0, y: 0, width: 1, height: 0.5 } }];
  const photos = [{ pageKey, size, crop: { corners: WHOLE_FRAME, rotation: 0 as const, boxes } }];
  const boxed = await captures.submit({ id: randomUUID(), mode: 'mistake', language: 'en', photos });
  await questions.saveDraft(boxed.id, (await draftsOf(phone, boxed))[0]!);

  await papers.remove(paper!.id);
  await phone.restart();
  phone.setOnline(true);

  const [question] = await first(phone.data.questions.all, ([each]) => each?.blankImageKey);
  await syncAll(phone, phone);
  const cutOuts = [question!.originalImageKey, question!.blankImageKey, question!.thumbnailKey].sort();
  const stored = world.api.core.db.selectFrom('media').select('key').where('key', 'like', `${boxed.id}/%-original.jpg`);
  await eventually(() => expect(phone.keys.sort()).toEqual(cutOuts));
  await eventually(async () => expect(await stored.execute()).toEqual([{ key: question!.originalImageKey }]));
  expect(await first(phone.data.captures.observeRecent(9))).toEqual([]);
  await eventually(() => expect(phone.data.media.uri(restoredPageKey!)).rejects.toThrow());
  await phone.data.media.uri(question!.blankImageKey!);
  expect([account, phone.data.account].map(({ standing }) => standing.value.used.scans)).toEqual([1, 1]);
});

test('removing the last page that waits for a capture ends the capture, unless it is undone', async () => {
  const phone = await world.phone();
  const { papers, captures, account, sync } = phone.data;
  const { paperId } = await scan(phone, 'paper');
  const { photos } = await captures.submit({ ...newCapture(phone, 'paper'), paperId: paperId! });
  const undo = await papers.removePage(paperId!, photos[0]!.id);
  await undo();
  await sync.now({ endUndo: true });
  expect(account.standing.value.used.scans).toBe(2);

  await papers.removePage(paperId!, photos[0]!.id);
  await sync.now({ endUndo: true });

  expect(account.standing.value.used.scans).toBe(1);
});

test('Retry restores the other pages for one scan, once those with damaged photos are removed', async () => {
  const phone = await world.phone(await world.user({ premium: false }));
  const { papers, captures, account } = phone.data;
  const request = newCapture(phone, 'paper', { photos: 4 });
  request.photos[0]!.image.uri = phone.disk.temporary(JPEG.subarray(0, JPEG.length >> 1));
  request.photos[2]!.image.uri = phone.disk.temporary(Buffer.from('not an image'));
  const { id, paperId, photos } = await captures.submit(request);

  for (const damaged of [photos[0]!, photos[2]!]) {
    await first(captures.observe(id), ({ failedPhotoId }) => failedPhotoId === damaged.id);
    await papers.removePage(paperId!, damaged.id);
    await captures.retry(id);
  }

  const [paper] = await first(papers.all, ([each]) => each!.pages.every((page) => page.restoredPageKey));
  expect(paper).toMatchObject({ title: '数学单元测试', pages: [{ id: photos[1]!.id }, { id: photos[3]!.id }] });
  await reaches(phone, request, 'done');
  await phone.data.sync.now();
  expect(account.standing.value.used.scans).toBe(1);
});

test('deleting the only capture of a pending paper deletes the paper', async () => {
  const phone = await world.phone();
  await phone.data.captures.remove((await scan(phone, 'paper', { photos: 2 })).id);
  expect(phone.data.papers.all.value).toEqual([]);
  await eventually(() => expect(phone.keys).toEqual([]));
});
