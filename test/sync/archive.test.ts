import { randomUUID } from 'node:crypto';
import { crc32 as referenceCrc32 } from 'node:zlib';
import fc from 'fast-check';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { crc32 } from '../../apps/mobile/src/data/archive/crc32.ts';
import { ArchiveError, type ArchiveProgress } from '../../apps/mobile/src/data/services/index.ts';
import { addQuestion, exported, imported, JPEG, notebookOf, redo, scan, syncAll } from './support/actions.ts';
import { Phone } from './support/phone.ts';

async function guest(): Promise<Phone> {
  const phone = new Phone('', 'sqlite', Date.now);
  await phone.start();
  onTestFinished(() => phone.stop());
  return phone;
}

async function smallNotebook(): Promise<Phone> {
  const phone = await guest();
  await redo(phone, (await addQuestion(phone, '解方程 $2x+3=11$ 𠮷\n"quoted"', { image: true })).id);
  return phone;
}

test('import brings a deleted question back once, with its history, and overwrites no later edit', async () => {
  const phone = await smallNotebook();
  const deleted = phone.data.questions.all.value[0]!;
  const { id } = await addQuestion(phone);
  const zip = await exported(phone);
  await phone.data.questions.edit(id, { note: 'later' });
  await phone.data.questions.remove([deleted.id]);
  await syncAll(phone);

  expect(await imported(phone, zip)).toMatchObject({ questions: 1 });
  expect(await imported(phone, zip)).toMatchObject({ questions: 0 });

  expect(phone.data.questions.all.value).toMatchObject([{ note: 'later' }, { text: deleted.text, streak: 1 }]);
  expect(phone.keys).toEqual([deleted.originalImageKey]);
});

test('export and import report from their start, and count each stage up to its end', async () => {
  const [source, target] = [await guest(), await guest()];
  for (let count = 0; count < 9; count++) await addQuestion(source, `${count}+1=`, { image: true });
  await scan(source, 'homework');
  const reports: string[] = [];
  function report({ stage, done, total }: ArchiveProgress): void {
    if (done > 0 && done < total) return;
    const shown = stage === 'files' ? `${done}/${total}` : `${stage} ${done && done / total}`;
    if (shown !== reports.at(-1)) reports.push(shown);
  }

  const exporting = source.data.archive.export(report);
  expect(reports).toEqual(['reading 0']);
  const zip = source.disk.bytesAt((await exporting).file.uri);
  expect(reports.splice(0)).toEqual([
    'reading 0',
    'reading 1',
    'captures 0',
    'captures 1',
    'writing 0',
    'writing 1',
    '0/10',
    '10/10',
  ]);

  await target.data.archive.import(target.disk.temporary(zip), report);
  expect(reports).toEqual(['reading 0', 'reading 1', '0/10', '10/10', 'writing 0', 'writing 1']);
  expect(target.keys.toSorted()).toEqual(source.keys.toSorted());
});

test('an export counts the images that it could not get', async () => {
  const phone = await smallNotebook();
  await addQuestion(phone);
  expect(await phone.data.archive.export()).toMatchObject({ questions: 2, missingFiles: 1 });
});

test('a file that holds zip signatures comes back whole', async () => {
  const source = await guest();
  const bytes = Buffer.concat([JPEG, Buffer.from('PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'), JPEG]);
  const { photos } = await scan(source, 'paper', { bytes });
  const target = await guest();
  await imported(target, await exported(source));
  expect(target.disk.bytesAt(await target.data.media.uri(photos[0]!.imageKey))).toEqual(bytes);
});

test('an archive that was unpacked and zipped again imports, and its stray files go nowhere', async () => {
  const source = await smallNotebook();
  const strays = {
    '.DS_Store': JPEG,
    'files/../../../phone/99.json': JPEG,
    [`files/${randomUUID()}/unused.jpg`]: JPEG,
  };
  const entries = Object.entries({ ...unzipSync(await exported(source)), ...strays }).reverse();
  const target = await guest();

  await imported(
    target,
    zipSync(Object.fromEntries(entries.map(([name, bytes]) => [`错题本/${name}`, bytes])), {
      extra: { 51966: new Uint8Array(150) },
    }),
  );

  await target.restart();
  expect(await notebookOf(target)).toEqual(await notebookOf(source));
  expect(target.keys).toEqual(source.keys);
});

const replaced = (name: string, from: string, to: string) => (files: Unzipped) =>
  zipSync({ ...files, [name]: strToU8(strFromU8(files[name]!).replace(from, to)) });

test.each<[string, string, (files: Unzipped, zip: Buffer) => Uint8Array]>([
  ['an empty file', 'not-an-archive', () => new Uint8Array()],
  ['a photo', 'not-an-archive', () => JPEG],
  ['another zip', 'not-an-archive', () => zipSync({ 'a.jpg': JPEG })],
  ["another app's manifest", 'not-an-archive', () => zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['a later version', 'newer-version', replaced('manifest.json', '"version": 2', '"version": 3')],
  ['half a download', 'damaged', (_, zip) => zip.subarray(0, zip.length >> 1)],
  ['an invalid record', 'damaged', replaced('questions.jsonl', '"other"', '"art"')],
  ['a bomb', 'too-large', (files) => zipSync({ ...files, [`files/${randomUUID()}/x.jpg`]: new Uint8Array(2 ** 22) })],
  ['a missing part', 'damaged', ({ 'attempts.jsonl': _, ...files }) => zipSync(files)],
])('%s is refused as %s, and adds nothing', async (_, fault, spoil) => {
  const zip = await exported(await smallNotebook());
  const phone = await guest();
  await expect(imported(phone, spoil(unzipSync(zip), zip))).rejects.toMatchObject({ fault });
  expect([phone.data.questions.all.value, phone.keys]).toEqual([[], []]);
});

test('a changed byte anywhere either does no harm or is refused', async () => {
  const source = await smallNotebook();
  const zip = await exported(source);
  const target = await guest();
  const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
    const spoiled = zip.map((byte, index) => (index === at ? byte ^ flip : byte));
    await imported(target, spoiled).then(
      async () => expect(await notebookOf(target)).toEqual(await notebookOf(source)),
      (error) => expect(error).toBeInstanceOf(ArchiveError),
    );
    for (const key of target.keys)
      expect(await target.data.media.dataUri(key)).toBe(await source.data.media.dataUri(key));
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

test("the checksum is zlib's, wherever the bytes are cut", () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, cut) => {
    expect(crc32(bytes.subarray(cut), crc32(bytes.subarray(0, cut)))).toBe(referenceCrc32(bytes));
  });
  fc.assert(property, { seed: 7 });
});
