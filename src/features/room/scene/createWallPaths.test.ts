import { mapValues, sum } from 'es-toolkit';

import { createWallPaths } from './createWallPaths';

function countPixels(path: string): number {
  return sum([...path.matchAll(/v(\d+)/g)].map(([, rowCount]) => Number(rowCount)));
}

test('repeats a cell 6 × 4 times on each wall and covers the rest with the other colour', () => {
  const paths = createWallPaths('1'.padEnd(256, '0'));

  expect(mapValues(paths, countPixels)).toEqual({ '#ffffff': 48, '#fff4df': 12_240 });
});
