interface Summand {
  /** Positive. */
  amount: number;
}

/** The exhaustive search covers twice this many items, and enumerates 2 × 2^10 subsets at most. */
const HALF_SIZE = 10;

/**
 * Returns items whose amounts add up to `targetAmount`, preferring earlier ones. It tries every subset of
 * the first 20 items and then every run of consecutive items, so its time is linear in `items.length`.
 */
export function findSubsetWithSum<Item extends Summand>(items: Item[], targetAmount: number): Item[] | null {
  return findAmongFirstItems(items, targetAmount) ?? findConsecutiveItems(items, targetAmount);
}

/** The meet-in-the-middle algorithm. */
function findAmongFirstItems<Item extends Summand>(items: Item[], targetAmount: number): Item[] | null {
  const earlierSubsets = indexSubsetsBySum(items.slice(0, HALF_SIZE), targetAmount);
  const laterSubsets = indexSubsetsBySum(items.slice(HALF_SIZE, 2 * HALF_SIZE), targetAmount);
  for (const [sum, laterSubset] of laterSubsets) {
    const earlierSubset = earlierSubsets.get(targetAmount - sum);
    if (earlierSubset) return [...earlierSubset, ...laterSubset];
  }
  return null;
}

/** Maps each sum up to `maxSum` to the subset of the earliest items that has it. */
function indexSubsetsBySum<Item extends Summand>(items: Item[], maxSum: number): Map<number, Item[]> {
  const subsetsBySum = new Map<number, Item[]>([[0, []]]);
  for (const item of items) {
    for (const [sum, subset] of [...subsetsBySum]) {
      const nextSum = sum + item.amount;
      if (nextSum <= maxSum && !subsetsBySum.has(nextSum)) subsetsBySum.set(nextSum, [...subset, item]);
    }
  }
  return subsetsBySum;
}

function findConsecutiveItems<Item extends Summand>(items: Item[], targetAmount: number): Item[] | null {
  const indexesByPrefixSum = new Map([[0, 0]]);
  let prefixSum = 0;
  for (const [index, item] of items.entries()) {
    prefixSum += item.amount;
    const startIndex = indexesByPrefixSum.get(prefixSum - targetAmount);
    if (startIndex !== undefined) return items.slice(startIndex, index + 1);
    indexesByPrefixSum.set(prefixSum, index + 1);
  }
  return null;
}
