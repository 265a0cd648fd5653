import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromColumns, toColumns } from '../../src/data/store/columns.ts';

test('any items come back from their stored columns, whichever empty values they mix', () => {
  const value = fc.constantFrom(null, 0, '', false, [], {}, 1, 'a', true, ['a'], { a: 0 });
  const mostlyEmpty = fc.oneof({ arbitrary: fc.constant([]), weight: 4 }, value);
  fc.assert(
    fc.property(fc.array(fc.record({ value, mostlyEmpty })), (items) => {
      expect(fromColumns(JSON.parse(JSON.stringify(toColumns(items))))).toEqual(items);
    }),
    { seed: 1, numRuns: 300 },
  );
});
