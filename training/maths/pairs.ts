// Counts which characters follow which in school questions, for proofreading print.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { kindOf, nameOf } from '../../packages/vision/src/read/print/alphabet.ts';
import { publishedQuestions, syllabusTopics, writtenQuestions } from '../classifier/questions.ts';
import { charactersOf, parse } from './latex.ts';

const FILE = new URL('../../packages/vision/models/character-pairs.json.gz', import.meta.url);

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npx tsx maths/pairs.ts FOLDER_OF_JSONL');
  process.exit(2);
}

// All the English would make a letter seem out of place in Chinese, where it is a point or an unknown.
const texts = [...publishedQuestions(folder), ...writtenQuestions(), ...syllabusTopics()]
  .map(({ text }) => charactersOf(parse(text)))
  .filter((text, at) => at % 50 === 0 || !/[a-z]{12}/.test(text));

const followers = new Map<string, Map<string, number>>();
const counts = new Map<string, number>();
function count(among: Map<string, number>, keys: string[]): void {
  for (const key of new Set(keys)) among.set(key, (among.get(key) ?? 0) + 1);
}
const followersOf = (key: string): Map<string, number> => followers.get(key) ?? followers.set(key, new Map()).get(key)!;

for (const text of texts) {
  const names = [...text].filter(({ length }) => length === 1).map(nameOf);
  for (const [at, first] of names.entries()) {
    const second = names[at + 1] ?? '。';
    count(counts, ['', first, kindOf(first)]);
    count(followersOf(first), [second]);
    if (kindOf(first) + kindOf(second) !== first + second) count(followersOf(kindOf(first)), [kindOf(second)]);
  }
}

const rows = [...counts].map(([key, total]) => {
  const after = [...followersOf(key)].sort(([, a], [, b]) => b - a);
  return [key, [total, after.map(([name]) => name).join(''), after.map(([, times]) => times)]];
});
writeFileSync(FILE, gzipSync(JSON.stringify(Object.fromEntries(rows)), { level: 9 }));
