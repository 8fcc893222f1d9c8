import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { findSubsetWithSum } from './subsetSum';
import { assertProperty } from '../../dev/testing/assertProperty';

function findIndexes(amounts: number[], targetAmount: number): number[] | undefined {
  const items = amounts.map((amount, index) => ({ amount, index }));
  return findSubsetWithSum(items, targetAmount)?.map((item) => item.index);
}

test('finds items that are not consecutive', () => {
  expect(findIndexes([100, 250, 400, 30], 530)).toEqual([0, 2, 3]);
});

test('prefers the earliest of equal items', () => {
  expect(findIndexes(Array(15).fill(100), 300)).toEqual([0, 1, 2]);
});

test('finds nothing when no subset has the sum', () => {
  expect(findIndexes([100, 250], 200)).toBeUndefined();
});

test('finds consecutive items after the first 20', () => {
  expect(findIndexes([...Array(30).fill(100), 7, 8], 115)).toEqual([29, 30, 31]);
});

test('finishes on 20,000 items that have no solution', () => {
  expect(findIndexes(range(2, 40_002, 2), 1_000_001)).toBeUndefined();
});

test('reaches the sum of any subset of up to 20 items', () => {
  const itemLists = fc.array(
    fc.record({ amount: fc.integer({ min: 1, max: 5_000_000 }), isIncluded: fc.boolean() }),
    {
      maxLength: 20,
      size: 'max',
    },
  );

  assertProperty(
    fc.property(itemLists, (items) => {
      const targetAmount = sumBy(items, (item) => (item.isIncluded ? item.amount : 0));

      expect(sumBy(findSubsetWithSum(items, targetAmount) ?? [], (item) => item.amount)).toBe(targetAmount);
    }),
  );
});
