import { rightIf, type Verdict } from '../answers/setting.ts';
import { evaluate, signBetween } from '../maths/evaluate.ts';
import { parseExpression } from '../maths/parse.ts';
import { printNumber } from '../maths/print.ts';
import { giveUp } from '../maths/undecidable.ts';
import { rationalOf, type Value } from '../maths/value.ts';
import type { Check } from '../problem.ts';
import type { Fact, Topic } from './fact.ts';

const UNIT = '(?:[毫厘分]?米|[mcd]?m)';
export const LENGTH = `\\d{1,4}(?:\\.\\d{1,2})?${UNIT}?`;
const DEGREES = '(\\d{1,3}(?:\\.5)?)[°度]';
const SO = '(?:如果|已知|若|那么|则)?';
const TRIANGLE = '(?:在?一个|在)?(直角|等腰)?三角形[中的]?';
const ANGLE = '(?:其中|它的)?(?:另?一个|第三个|[另其]?中?两个|每个)?(顶|底|锐|内)?角(?:的度数)?(?:分别|(都))?[是为]';

const worthOf = (formula: string): Value => evaluate(parseExpression(formula));

const compare = (a: string, b: string): string => signBetween(worthOf(a), worthOf(b));

/** Three lengths make a triangle if the shorter two together exceed the longest. */
export function checkLengths(lengths: readonly string[], isDenied: boolean): Check {
  const [short, middle, long] = [...lengths].sort((a, b) => '<=>'.indexOf(compare(a, b)) - 1);
  const sign = compare(`${short}+${middle}`, long!);
  return { isTrue: (sign === '>') !== isDenied, steps: [`${short}+${middle}${sign}${long}`] };
}

/** All three angles, with the one that was found last at the end. */
function anglesOf({ triangle }: Topic): number[] {
  const [first, second, ...others] = triangle?.angles ?? [];
  const third = 180 - first! - second!;
  return others.length === 0 && third > 0 ? [first!, second!, third] : giveUp('not one triangle');
}

const sumOf = ([first, second, third]: readonly number[]): string => `180°-${first}°-${second}°=${third}°`;

/** Two sides bound the third, and the angles make 180°. */
export const TRIANGLES: Fact[] = [
  [
    `${SO}(?:一个)?三角形[中的]?(?:其中)?两条?边的?(?:长度?)?分别[长是为](${LENGTH})[和、与](${LENGTH})`,
    ([first, second], topic) => {
      topic.sides = [first!, second!];
      return { entries: [] };
    },
  ],
  [
    `${SO}(?:它的|这个三角形的?)?第三条?边的?(?:长度?)?(不)?可[能以][是为]□(${UNIT})?`,
    ([denial, asked], { sides = giveUp('no sides') }, say) => {
      const unit = asked ?? sides[0].replace(/[\d.]/g, '');
      const [short, long] = sides
        .map((side) => rationalOf(worthOf(`(${side})÷(1${unit})`)))
        .sort((a, b) => a.compare(b));
      const [least, most] = [long!.sub(short!), long!.add(short!)].map((bound) => printNumber(bound) + unit);
      const judge = (given: string): Verdict =>
        rightIf(checkLengths([...sides, /\d$/.test(given) ? given + unit : given], !!denial).isTrue);
      return {
        entries: [printNumber(denial ? long!.add(short!) : long!) + (asked ? '' : unit)],
        step: say(
          `第三边大于两边之差 ${least}，小于两边之和 ${most}。`,
          `The third side is longer than the difference of the others, ${least}, and shorter than their sum, ${most}.`,
        ),
        judge,
      };
    },
  ],
  [
    `${SO}(${TRIANGLE})?(?:${ANGLE}${DEGREES}(?:[和、与]${DEGREES})?)?`,
    ([opens, kind, role, both, ...stated], topic) => {
      if (opens) topic.triangle = { kind, angles: kind === '直角' ? [90] : [] };
      const { triangle } = topic;
      if (!triangle) return null;
      const angles = stated.filter(Boolean).map(Number);
      if (triangle.kind !== '等腰') triangle.angles.push(...angles, ...(both ? angles : []));
      else if (angles.length === 1 && role === '底') triangle.angles.push(angles[0]!, angles[0]!);
      else if (angles.length === 1 && role === '顶') triangle.angles.push(angles[0]!, 90 - angles[0]! / 2);
      // Any other angle of an isosceles triangle may be at its apex or at its base.
      else if (angles.length > 0) return null;
      return { entries: [] };
    },
  ],
  [
    `${SO}(?:它的)?(?:(?:一个|每个)?([顶底])|另一个(?:(锐)|内)?|第三个内?)角(?:的度数)?[是为]□[°度]?`,
    ([role, acute], topic) => {
      const angles = anglesOf(topic);
      if (Boolean(role) !== (topic.triangle!.kind === '等腰')) return null;
      const entry = role === '顶' ? 180 - 2 * angles[1]! : angles[role ? 1 : 2]!;
      if (acute && entry >= 90) return null;
      const judge = (given: string): Verdict =>
        /^[\d.]+[°度]?$/.test(given) ? rightIf(Number.parseFloat(given) === entry) : 'unsure';
      return { entries: [entry], step: sumOf(angles), judge };
    },
  ],
  [
    `${SO}(按角分)?(?:它|这个三角形|这)(?:一定)?是(?:一个)?□(?:三角形)?`,
    ([byAngles], topic) => {
      const angles = anglesOf(topic);
      // Equal angles give a triangle another name, unless it already goes by it.
      if (!byAngles && new Set(angles).size < (topic.triangle!.kind === '等腰' ? 2 : 3)) return null;
      const kind = ['锐角', '直角', '钝角'][Math.sign(Math.max(...angles) - 90) + 1]!;
      const judge = (given: string): Verdict =>
        /^[锐直钝]角(?:三角形)?$/.test(given) ? rightIf(given.startsWith(kind)) : 'unsure';
      return { entries: [kind], step: sumOf(angles), judge };
    },
  ],
];
