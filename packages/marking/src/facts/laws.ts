import type { Fact } from './fact.ts';

const numbersIn = (side: string): string[] => side.match(/[\d.]+/g) ?? [];

/** The one law of arithmetic that turns the first side into the second. Null where it takes two, or none will do. */
function lawBetween(from: string, to: string): [name: string, zh: string, en: string] | null {
  const shapes = [from, to]
    .map((side) => side.replace(/[\d.]+/g, 'n').replace('-', '+'))
    .sort()
    .join('=');
  if (/^(?:\(n\+n\)×n|n×\(n\+n\))=n×n\+n×n$/.test(shapes)) {
    return [
      '乘法分配律',
      '括号里的两个数分别与同一个数相乘。',
      'Each number in the brackets is multiplied by the same number.',
    ];
  }
  if (/^\(n×n\)×n=n×n$|^n×n=n×n×n$/.test(shapes) && numbersIn(from)[0] === numbersIn(to)[0]) {
    return [
      '乘法结合律',
      '把一个因数拆成两个，再先算前两个数。',
      'One factor is split in two, and the first pair is worked out first.',
    ];
  }
  const [sign, ...otherSigns] = new Set((from + to).match(/[-+×÷]/g));
  const [before, after] = [numbersIn(from), numbersIn(to)];
  const isMoved = before.join() !== after.join();
  if (otherSigns.length > 0 || !/[+×]/.test(sign ?? '') || before.sort().join() !== after.sort().join()) return null;
  const isRegrouped = /.\(/.test(from) !== /.\(/.test(to);
  const operation = sign === '+' ? '加法' : '乘法';
  if (isMoved === isRegrouped) return null;
  return isMoved
    ? [`${operation}交换律`, '数的位置变了。', 'The numbers change places.']
    : [
        `${operation}结合律`,
        '数的位置没变，先算的两个数变了。',
        'The numbers keep their order, and another pair is worked out first.',
      ];
}

export const LAWS: Fact[] = [
  [
    '([-+×÷().\\d]+)=([-+×÷().\\d]+)(?:=[\\d.]+)?(?:这里?)?[运应]用[了的]是?□',
    ([from, to], _, say) => {
      const law = lawBetween(from!, to!);
      return law && { entries: [law[0]], step: say(law[1], law[2]) };
    },
  ],
];
