import { parseArgs } from 'node:util';
import { answerOf, isLegible } from '../../packages/vision/src/assemble/answers/answer.ts';
import type { Answer } from '../../packages/vision/src/assemble/types.ts';
import { cheapest, sum } from '../../packages/vision/src/lists.ts';
import { value } from '../../packages/vision/src/read/writing/forms.ts';
import { openSymbolReader, shapesOf, transcripts } from '../../packages/vision/src/read/writing/symbol-reader.ts';
import { areAlike, shakinessOf } from '../../packages/vision/src/use/evidence.ts';
import { leaningTo, samplesIn } from '../../packages/vision/src/use/own-hand.ts';
import { times } from '../synth/random.ts';
import { loadScannedDigits } from '../synth/scanned-digits.ts';
import { synthesiseLine } from './line.ts';
import { MIDDLE_PX } from './slate.ts';
import { type Desk, write } from './writers.ts';

// Pages of whole numbers, by the writers that training leaves out, calibrate the evidence for a verdict.

const PAGES = 400;
const LINES_A_PAGE = 15;
const BANDS = [0, 0.6, 0.9, 0.99, 0.999];

interface Result {
  truth: string;
  answer: Answer;
}

const { values } = parseArgs({ options: { data: { type: 'string' } } });
if (!values.data) {
  console.error('Usage: tsx reader/validate.ts --data FOLDER');
  process.exit(2);
}
const [writers, reader] = [loadScannedDigits(values.data, 'left-out'), await openSymbolReader(1)];

/** A page's lines share a seed, and so a writer and a pen. */
async function readLine(page: number, line: number): Promise<Result[]> {
  let truth = '';
  const scene = ({ slate, pen, random }: Desk): void => {
    truth = String(times(100 * line + 1, () => Math.floor(10 ** random.between(0, 4))).at(-1));
    write(slate, pen, truth, [60, MIDDLE_PX], random);
  };
  const strip = synthesiseLine(page, writers, [[1, scene]])?.strip;
  if (!strip) return [];
  const tracks = await reader(strip);
  const seen = transcripts(tracks);
  const written = {
    ...{ left: 0, top: 0, right: strip.width, bottom: strip.height },
    ...{ readings: [], words: null, characters: [], symbols: [], space: undefined },
    looks: [{ transcripts: seen, weight: 1, isUnsplit: true }],
    shapes: shapesOf(seen[0]!, tracks[0]!),
  };
  return [{ truth, answer: answerOf(written, value('1+1=')) }];
}

const pages: Result[][] = [];
for (let page = 0; page < PAGES; page++)
  pages.push((await Promise.all(times(LINES_A_PAGE, (line) => readLine(page, line)))).flat());
const results = pages.flat();

const summaryOf = (some: readonly Result[]): Record<string, number | string> => ({
  lines: some.length,
  claimed: (sum(some, ({ answer }) => answer.probability) / some.length).toFixed(3),
  right: (some.filter(({ answer, truth }) => answer.text === truth).length / some.length).toFixed(3),
});
const bandOf = ({ answer }: Result): number | undefined => BANDS.findLast((least) => answer.probability >= least);
const bands = BANDS.map((least) => [`from ${least}`, summaryOf(results.filter((each) => bandOf(each) === least))]);
console.table({ ...Object.fromEntries(bands), all: summaryOf(results) });

const inOwnHand = pages.flatMap((page) => {
  const hand = page.flatMap(({ answer, truth }) => samplesIn(answer, truth));
  return page.filter(({ answer, truth }) => {
    const readings = [answer, ...answer.alternatives];
    return cheapest(readings, ({ text, probability }) => -probability * leaningTo(text, answer, hand))?.text === truth;
  });
});
console.log(`Right with the page's other answers as samples: ${(inOwnHand.length / results.length).toFixed(3)}`);

/** The likeliest rate, by expectation-maximisation, at which a digit is another beyond what the reader allows for. */
function faultRate(isAlike: boolean): number {
  const rivals = results
    .filter(({ answer }) => isLegible(answer))
    .flatMap(({ answer, truth }) =>
      [...answer.text].flatMap((seen, at) =>
        [...'0123456789']
          .filter((meant) => meant !== seen && areAlike([seen, meant]) === isAlike)
          .map((meant) => ({
            isTrue: [...answer.text].with(at, meant).join('') === truth,
            allowed: answer.alternatives.find(({ text }) => text === truth)?.probability ?? 0,
            shakiness: shakinessOf(answer),
          })),
      ),
    );
  const [misread, exposure] = [rivals.filter(({ isTrue }) => isTrue), sum(rivals, ({ shakiness }) => shakiness)];
  let rate = 0.001;
  for (let round = 0; round < 50; round++)
    rate = sum(misread, ({ allowed, shakiness }) => 1 / (1 + allowed / (rate * shakiness))) / exposure;
  return rate;
}
console.log(`Faults: alike ${faultRate(true).toExponential(1)}, unlike ${faultRate(false).toExponential(1)}`);
