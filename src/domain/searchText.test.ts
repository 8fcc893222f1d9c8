import { assemble, disassemble } from 'es-hangul';

import { matchesSearch } from './searchText';
import { SEARCH_CASES } from '../../dev/testing/fixtures/searchCases';

test.each(SEARCH_CASES)('matchesSearch(%j, %j) is %s', (text, query, expected) => {
  expect(matchesSearch(text, query)).toBe(expected);
});

test.each(['본식촬영', '로고리뉴얼', '웨딩화보', '닭갈비광고', '회의자료'])(
  'matches %s after every keystroke that types it',
  (title) => {
    const keystrokes = [...disassemble(title)];
    const queries = keystrokes.map((_, index) => assemble(keystrokes.slice(0, index + 1)));

    expect(queries.filter((query) => !matchesSearch(title, query))).toEqual([]);
  },
);
