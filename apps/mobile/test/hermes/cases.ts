// Runs unchanged on Node and on Hermes, and prints a line for each case. `scripts/hermes.mts` compares the two.
import './old-hermes.ts';
import { concatBytes } from '@noble/hashes/utils.js';
import { addDays, attemptSchema, dayIn, foldProgress, toInstant } from '@notebook/domain';
import { findPage } from '@notebook/domain/page-finder';
import { isSameQuestion, judge, mark, parseAnswerKey, similarQuestions, solve, topicsOf } from '@notebook/marking';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { ALL_EXAMPLES } from '../../../../packages/marking/test/examples.ts';
import { crc32 } from '../../src/data/archive/crc32.ts';
import { listZip, readEntry, writeZip } from '../../src/data/archive/zip.ts';
import { paragraphsOf } from '../../src/typeset/paragraphs.ts';

const say = (name, result) => console.log(JSON.stringify([name, result]));

function domain() {
  const attempts = Array.from({ length: 9 }, (_, n) => {
    const timeMs = Date.UTC(2028, 1, 25 + n, 16);
    const id = `00000000-0000-4000-8000-00000000000${n}`;
    const when = { answeredAt: toInstant(timeMs), answeredOn: dayIn('GMT+08:00', timeMs) };
    return { id, questionId: id, ...when, correct: n !== 2, typedAnswer: '𠮷' };
  });
  for (const [n, attempt] of attempts.entries()) {
    say('schedule', foldProgress(addDays(attempt.answeredOn, -30), attempts.slice(0, n).reverse()));
    const given = { ...attempt, [Object.keys(attempt)[n]]: '2028-02-30' };
    say('schema', attemptSchema.safeParse(given).error?.issues.map(({ code, path }) => [code, path]) ?? 'valid');
  }
  const data = Uint8Array.from({ length: 144 * 192 }, (_, at) => {
    const [x, y] = [at % 144, Math.floor(at / 144)];
    return x > 20 + y / 20 && x < 125 && y > 25 - x / 20 && y < 170 ? 230 : 60;
  });
  say(
    'page',
    findPage({ data, width: 144, height: 192 }).map(({ x, y }) => [x.toFixed(6), y.toFixed(6)]),
  );
}

function marking() {
  for (const [seed, { question, answer }] of ALL_EXAMPLES.entries()) {
    const language = seed % 2 ? 'zh' : 'en';
    const solution = solve(question, language);
    say(`solve ${question}`, [solution, topicsOf(question, language), isSameQuestion(question, `3. ${question}`)]);
    say(`similar ${question}`, similarQuestions(question, { count: 2, seed, language }));
    for (const given of [answer, `答：${answer}。`, '１又1/2']) {
      const marked = mark({ question, answer: given, language });
      say(`mark ${question} ${given}`, [marked, judge({ question, expected: answer, given })]);
    }
    say(`typeset ${question}`, paragraphsOf(`${question}\n${solution.explanation}`));
  }
  say('key', parseAnswerKey('一、选择\n1-5 ABCDA\n６．3/4\n7. (1) 12  (2) 30'));
}

async function archive() {
  const files = {
    'questions.jsonl': strToU8(JSON.stringify(ALL_EXAMPLES)),
    'files/a/b.jpg': Uint8Array.from({ length: 100_001 }, (_, at) => (at * at) >> 5),
  };
  const chunks = [];
  await writeZip(
    async (chunk) => void chunks.push(chunk),
    async (add) => {
      for (const [name, bytes] of Object.entries(files)) await add(name, (append) => append(bytes));
    },
  );
  const written = concatBytes(...chunks);
  for (const zip of [written, zipSync(files), written.map((byte, at) => (at === 500 ? ~byte : byte))]) {
    const file = { bytes: zip.length, read: async (start, end) => zip.subarray(start, end) };
    for (const entry of await listZip(file)) {
      const shown = (bytes) => (entry.name.endsWith('.jpg') ? crc32(bytes) : strFromU8(bytes));
      say('zip', [entry, await readEntry(file, entry).then(shown, ({ fault }) => fault)]);
    }
  }
}

Promise.resolve()
  .then(domain)
  .then(marking)
  .then(archive)
  .then(
    () => console.log('finished'),
    (error) => console.log(error.stack),
  );
