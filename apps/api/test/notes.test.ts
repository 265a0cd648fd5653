import { DAY_MS, routes, SUBJECTS, toInstant } from '@notebook/domain';
import { afterAll, expect, test } from 'vitest';
import { createSignedInUser, makePremium } from '../dev/accounts.ts';
import { seedSampleNotes } from '../dev/sample-notes.ts';
import { sanitiseNote } from '../src/modules/notes/sanitise.ts';
import { openAccountsApi } from './support/accounts-api.ts';

const api = await openAccountsApi();
await seedSampleNotes(api);
afterAll(api.close);

const listed = async () => (await api.call(routes.notes)).notes;
const samples = await listed();
const read = ({ id }, user) => api.call(routes.note, { ...user, params: { id } });
const publish = (note) =>
  api.db
    .insertInto('notes')
    .values({ subject: 'math', title: 'Title', bodyHtml: '<p>The body</p>', ...note })
    .returning('id')
    .executeTakeFirst();

test('every subject has a sample that says it is one, and seeding again adds none', async () => {
  expect(new Set(samples.map(({ subject }) => subject))).toEqual(new Set(SUBJECTS));
  for (const { title } of samples) expect(title).toMatch(/示例|sample/);
  const before = await listed();
  await seedSampleNotes(api);
  expect(await listed()).toEqual(before);
});

test('a draft stays hidden, and a scheduled note until its time', async () => {
  const draft = await publish({ publishedAt: null });
  const scheduled = await publish({ publishedAt: toInstant(api.now() + DAY_MS) });
  const shown = async () => (await listed()).filter(({ id }) => id === draft.id || id === scheduled.id);
  expect(await shown()).toEqual([]);
  expect([(await read(draft)).code, (await read(scheduled)).code]).toEqual(['not-found', 'not-found']);
  api.clock.advance(DAY_MS);
  expect(await shown()).toMatchObject([scheduled]);
  expect((await read(scheduled)).bodyHtml).toBe('<p>The body</p>');
});

test('a premium body leaves only for a user who is premium now', async () => {
  const note = await publish({ premium: true });
  const user = await createSignedInUser(api);
  expect(JSON.stringify(await listed())).not.toContain('The body');
  expect([(await read(note)).code, (await read(note, user)).code]).toEqual(['premium-only', 'premium-only']);
  await makePremium(api, user.userId, 1);
  expect((await read(note, user)).bodyHtml).toBe('<p>The body</p>');
  api.clock.advance(DAY_MS);
  expect((await read(note, user)).code).toBe('premium-only');
});

test('a note is sanitised on its way out', async () => {
  const note = await publish({ bodyHtml: '<p onclick="go()" style="color:red">A<script>go()</script><b>B</b></p>' });
  expect((await read(note)).bodyHtml).toBe('<p>A<strong>B</strong></p>');
});

test.each([
  ['<a href="javascript:go()">link</a><iframe src="https://a.test"></iframe>', 'link'],
  ['<img src="http://a.test/a.png"><img src="/a.png"><img src="data:image/svg+xml;base64,AA">', ''],
  ['<img src="https://a.test/a.png" alt="图" onerror="go()">', '<img src="https://a.test/a.png" alt="图" />'],
  ['<p>$a<b$ and $$c<d$$ and \\(e<f\\)</p>', '<p>$a&lt;b$ and $$c&lt;d$$ and \\(e&lt;f\\)</p>'],
  ['<p>$5 or <em>$7</em></p><p>US$<u>a</u>$</p>', '<p>$5 or <em>$7</em></p><p>US$<u>a</u>$</p>'],
])('%s is sanitised to %j', (html, clean) => expect(sanitiseNote(html)).toBe(clean));

test.each([
  { subject: 'maths' },
  { title: ' ' },
  { id: '00000000-0000-0000-0000-000000000001' },
  { publishedAt: '-infinity' },
])("the table refuses an editor's %j, which would break the list", async (note) => {
  await expect(publish(note)).rejects.toThrow(/check constraint/);
});
