import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathOf, safeFileName, uriOf } from '../../src/adapters/files/addresses.ts';

test.each([
  ['期中试卷（二） #3 100%.pdf', '期中试卷（二） #3 100%.pdf'],
  ['3/4 的练习.pdf', '3_4 的练习.pdf'],
  ['../../notebook.pdf', '_.._notebook.pdf'],
  ['.pdf', '_.pdf'],
  [`${'卷'.repeat(100)}.pdf`, `${'卷'.repeat(60)}.pdf`],
])('%s is shared as %s', (name, shared) => {
  expect(safeFileName(name)).toBe(shared);
});

test('any title gives one storable file name, which survives the trip through an address', () => {
  const titles = fc.string({ unit: fc.constantFrom(...'a./\\%#? \n\0卷𠮷', '\ud83d'), maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(titles, (title) => {
      const name = safeFileName(`${title}.pdf`);
      expect(name).toMatch(/^[^./][^/\\\n\0]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(pathOf(new URL(uriOf(`/cache/${name}`)).href)).toBe(`/cache/${name}`);
    }),
    { seed: 3 },
  );
});
