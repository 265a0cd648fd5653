/**
 * The value of printed school mathematics by JavaScript's own arithmetic. It shares nothing with the package,
 * so it can check the package's answers.
 */
export function numerically(maths: string, letters: Record<string, number> = {}): number {
  let code = maths
    .replace(/\$|\\left|\\right/g, '')
    .replace(/(\d+)\\frac\{(\d+)\}\{(\d+)\}|(\d+) (\d+)\/(\d+)/g, '($1$4+$2$5/$3$6)')
    .replace(/\\times|×/g, '*')
    .replace(/(?:\\div|÷) ?(\d*[a-z])/g, '/($1)')
    .replace(/(\d+)\/(\d+)/g, '($1/$2)')
    .replace(/\\div|÷|:/g, '/')
    .replace(/([\d.]+)\\?%/g, '($1/100)')
    .replace(/[⁰¹²³⁴-⁹]+/g, (power) => `**${power.normalize('NFKC')}`)
    .replace(/\^\{([^{}]*)\}/g, '**($1)')
    .replace(/\\sqrt\{([^{}]*)\}|√(\d+)/g, '(($1$2)**0.5)')
    .replace(/\|([^|]*)\|/g, '((($1)**2)**0.5)')
    .replaceAll(' ', '');
  while (/\\frac\{[^{}]*\}\{[^{}]*\}/.test(code)) code = code.replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))');
  code = code
    .replace(/[a-z]/g, (letter) => `(${letters[letter]})`)
    .replace(/([\d)])\(/g, '$1*(')
    .replace(/(^|\()-/g, '$10-');
  return new Function(`return ${code}`)();
}

export const isClose = (a: number, b: number): boolean => Math.abs(a - b) <= 1e-9 * Math.max(1, Math.abs(a));

const SIZES = {
  平方分米: 0.01,
  平方米: 1,
  厘米: 0.01,
  米: 1,
  km: 1000,
  mL: 0.001,
  L: 1,
  'dm³': 1,
  'm³': 1000,
  m: 1,
  千克: 1000,
  克: 1,
  吨: 1e6,
  时: 60,
  分: 1,
  秒: '1/60',
  元: 100,
  角: 10,
  万: 1e4,
};
const MEASURE = new RegExp(`([\\d.]+)(${Object.keys(SIZES).join('|')})`, 'g');

export function inBaseUnits(text: string): string {
  const amounts = text.replace(MEASURE, (_, amount, unit: keyof typeof SIZES) => `[${amount}*${SIZES[unit]}]`);
  return amounts.replaceAll('][', '+').replaceAll('[', '(').replaceAll(']', ')');
}

export function isTrue(statement: string, letters: Record<string, number> = {}): boolean {
  const pieces = inBaseUnits(statement)
    .replace(/\\le(?!ft)/g, '≤')
    .replace(/\\ge/g, '≥')
    .split(/([=<>≤≥])/);
  if (pieces.length < 3) throw new Error(`Not a statement: ${statement}`);
  return pieces.every((sign, index) => {
    if (index % 2 === 0) return true;
    const [left, right] = [numerically(pieces[index - 1]!, letters), numerically(pieces[index + 1]!, letters)];
    return (isClose(left, right) ? '=≤≥' : left < right ? '<≤' : '>≥').includes(sign);
  });
}
