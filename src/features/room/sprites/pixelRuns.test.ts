import { decodePixelRuns, encodePixelRuns } from './pixelRuns';

test('writes a length only before a repeated index', () => {
  expect(encodePixelRuns([0, 0, 0, 1, 2, 2])).toBe('3.a2b');
});

test('decodes a length of several digits', () => {
  expect([...decodePixelRuns('11a.b')]).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 2]);
});

test('rejects an index that has no symbol', () => {
  expect(() => encodePixelRuns([200])).toThrow(RangeError);
});
