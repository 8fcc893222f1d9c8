import { or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  listSearchPatterns,
  normalizeSearchText,
  type CharacterClass,
  type CodePointRange,
} from '../../domain/searchText';

const WHITE_SPACE_CHARACTERS = [' ', '\n', '\r', '\t', '\u00a0', '\u3000'];

/** The SQL form of `matchesSearch`: true when any of `columns` contains `query`, and `undefined` for a blank `query`. */
export function createSearchCondition(columns: SQLiteColumn[], query: string): SQL | undefined {
  if (normalizeSearchText(query) === '') return undefined;
  const globs = listSearchPatterns(query).map((pattern) => `*${pattern.map(convertClassToGlob).join('')}*`);
  // The separator keeps a match from spanning two columns.
  const joinedText = sql.join(
    columns.map((column) => sql`coalesce(${column}, '')`),
    sql` || char(31) || `,
  );
  const searchedText = WHITE_SPACE_CHARACTERS.reduce(
    (text, character) => sql`replace(${text}, ${character}, '')`,
    joinedText,
  );
  return or(...globs.map((glob) => sql`${searchedText} glob ${glob}`));
}

/** Brackets make `*`, `?` and `[` literal. `^` and `]` are literal only outside brackets. */
function convertClassToGlob(characterClass: CharacterClass): string {
  const members = characterClass.map(convertRangeToGlob).join('');
  return members === '^' || members === ']' ? members : `[${members}]`;
}

function convertRangeToGlob({ first, last }: CodePointRange): string {
  const firstCharacter = String.fromCodePoint(first);
  return first === last ? firstCharacter : `${firstCharacter}-${String.fromCodePoint(last)}`;
}
