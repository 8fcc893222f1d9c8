import { getGridFontScale } from './gridMetrics';

test.each([
  [0.85, 390, 0.85],
  [2, 320, 1],
  [2, 390, 1.16],
  [2, 440, 1.25],
])('a system font scale of %d on a grid %i points wide becomes %d', (systemFontScale, width, expected) => {
  expect(getGridFontScale(systemFontScale, width)).toBeCloseTo(expected);
});
