import { formatFileSize } from './formatFileSize';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1_048_000, '1 MB'],
  [2_500_000, '2.4 MB'],
  [52_428_800, '50 MB'],
  [21_474_836_480, '20 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
