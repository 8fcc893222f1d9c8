import { createStoredFileName, isStoredFileName, sanitizeFileName } from './fileName';

test.each([
  ['[최종] 계약서 100% #2.pdf', '[최종] 계약서 100% #2.pdf'],
  ['../../payday-cat.db', '_.._payday-cat.db'],
  ['A/B: "test"?.CSV', 'A_B_ _test__.csv'],
  ['line\nbreak', 'line_break'],
  ['..', 'file'],
  ['.pdf', 'file.pdf'],
  ['계약서.hwp'.normalize('NFD'), '계약서.hwp'],
  [`${'📷'.repeat(100)}.jpg`, `${'📷'.repeat(60)}.jpg`],
])('sanitizeFileName converts %j to %j', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});

test.each([
  ['계약서.DOCX', 'id-1.docx'],
  ['README', 'id-1'],
  ['a.b/../c', 'id-1'],
  ['시안.최종', 'id-1'],
])('createStoredFileName stores %j as %j', (originalFileName, expected) => {
  expect(createStoredFileName('id-1', originalFileName)).toBe(expected);
});

test.each(['', '..', '.hidden', 'a/b.jpg', 'a\\b.jpg', '%2e%2e', 'a.jpg\n'])(
  '%j is not a stored file name',
  (text) => {
    expect(isStoredFileName(text)).toBe(false);
  },
);
