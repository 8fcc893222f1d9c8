import fc from 'fast-check';

import { fillRegion, getWallCell, listLineCells, paintCells } from './wallpaper';
import { WALLPAPER_PATTERNS } from './wallpaperPatterns';
import { assertProperty } from '../../../dev/testing/assertProperty';

const BLANK_PIXELS = '0'.repeat(256);

test.each(Object.entries(WALLPAPER_PATTERNS))('the %s pattern has 256 hexadecimal digits', (_id, pixels) => {
  expect(pixels).toMatch(/^[0-9a-f]{256}$/);
});

test('paints a cell in row-major order', () => {
  expect(paintCells(BLANK_PIXELS, [{ column: 2, row: 1 }], 15)).toBe(`${'0'.repeat(18)}f${'0'.repeat(237)}`);
});

test('fills the whole of a blank grid', () => {
  expect(fillRegion(BLANK_PIXELS, { column: 8, row: 8 }, 10)).toBe('a'.repeat(256));
});

test('stops a fill at another colour without wrapping around the edge', () => {
  expect(fillRegion('0010000000000000'.repeat(16), { column: 0, row: 5 }, 10)).toBe(
    'aa10000000000000'.repeat(16),
  );
});

test('changes nothing when the fill has the colour of the region', () => {
  expect(fillRegion(BLANK_PIXELS, { column: 0, row: 0 }, 0)).toBe(BLANK_PIXELS);
});

test('joins any two cells with no gap', () => {
  const cellArbitrary = fc.record({ column: fc.nat(15), row: fc.nat(15) });
  assertProperty(
    fc.property(cellArbitrary, cellArbitrary, (startCell, endCell) => {
      const cells = [...listLineCells(startCell, endCell), endCell];
      const stepLengths = cells.map(({ column, row }, index) => {
        const previousCell = cells[index - 1] ?? startCell;
        return Math.max(Math.abs(column - previousCell.column), Math.abs(row - previousCell.row));
      });

      expect(Math.max(...stepLengths)).toBeLessThanOrEqual(1);
    }),
  );
});

test('clips a line that leaves the grid', () => {
  expect(listLineCells({ column: 15, row: 3 }, { column: 20, row: 3 })).toEqual([{ column: 15, row: 3 }]);
});

test('continues the tile across the corner without mirroring it', () => {
  const cells = [getWallCell('left', 1, 0), getWallCell('left', 0, 0), getWallCell('right', 0, 0)];

  expect(cells.map(({ column }) => column)).toEqual([14, 15, 0]);
});
