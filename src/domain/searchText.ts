import { disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';
import { range, uniq } from 'es-toolkit';

/** An inclusive range of Unicode code points. */
export interface CodePointRange {
  first: number;
  last: number;
}

/** The code points that one character of the searched text can have. */
export type CharacterClass = CodePointRange[];

/** Matches consecutive characters of NFC text from which white space has been removed. */
export type SearchPattern = CharacterClass[];

/** In the order of Unicode's Hangul syllable block. */
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;
/** 고 has the most completions: 4 vowels (ㅗ, ㅘ, ㅙ, ㅚ) with 28 finals each. */
const MAX_COMPLETION_COUNT = 112;
/** Keeps a pattern below SQLite's limit on the length of a GLOB pattern. */
const MAX_QUERY_LENGTH = 200;

/** The dots that a Cheonjiin keypad shows while it composes a vowel. */
const VOWEL_DOT_PATTERN = /\u318d|\u119e|\u11a2/g;

/** Returns `text` in NFC and lower case, without white space. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

/** Returns true when `text` contains `query`, by the rules of `listSearchPatterns`. An empty `query` matches. */
export function matchesSearch(text: string, query: string): boolean {
  const codePoints = [...normalizeSearchText(text)].map(getCodePoint);
  return listSearchPatterns(query).some((pattern) =>
    range(codePoints.length - pattern.length + 1).some((startIndex) =>
      pattern.every((characterClass, offset) => isInClass(codePoints[startIndex + offset], characterClass)),
    ),
  );
}

/**
 * Returns the alternative patterns for `query`. Case and spacing are ignored, a consonant matches every
 * syllable that starts with it, and the last syllable can still be in composition.
 */
export function listSearchPatterns(query: string): SearchPattern[] {
  const characters = splitQuery(query);
  const lastCharacter = characters.at(-1) ?? '';
  if (!/[가-힣]/.test(lastCharacter)) return [characters.map(getCharacterClass)];

  const prefix = characters.slice(0, -1).map(getCharacterClass);
  const patterns = [[...prefix, [getCompletionRange(lastCharacter)]]];
  if (hasBatchim(lastCharacter)) {
    // The final consonant can belong to the next syllable: a keyboard shows 록 before 로고.
    const splitCharacters = [removeLastCharacter(lastCharacter), disassemble(lastCharacter).slice(-1)];
    patterns.push([...prefix, ...splitCharacters.map(getCharacterClass)]);
  }
  return patterns;
}

function splitQuery(query: string): string[] {
  const text = normalizeSearchText(query)
    .replace(VOWEL_DOT_PATTERN, '')
    // A keyboard joins the initial consonants ㅂ and ㅅ into ㅄ.
    .replace(/[ㄱ-ㅎ]/g, (consonant) => disassemble(consonant));
  return [...text].slice(0, MAX_QUERY_LENGTH);
}

function getCharacterClass(character: string): CharacterClass {
  const caseVariants = uniq([character, character.toUpperCase()].map(getCodePoint));
  const ranges = caseVariants.map((codePoint) => ({ first: codePoint, last: codePoint }));
  const initialIndex = INITIAL_CONSONANTS.indexOf(character);
  if (initialIndex === -1) return ranges;

  const first = FIRST_SYLLABLE + initialIndex * SYLLABLES_PER_INITIAL;
  return [...ranges, { first, last: first + SYLLABLES_PER_INITIAL - 1 }];
}

/** Returns the syllables that further keystrokes can turn `syllable` into. They follow it in Unicode. */
function getCompletionRange(syllable: string): CodePointRange {
  const first = getCodePoint(syllable);
  const keystrokes = disassemble(syllable);
  const last = range(first, first + MAX_COMPLETION_COUNT).findLast((codePoint) =>
    disassemble(String.fromCodePoint(codePoint)).startsWith(keystrokes),
  );
  return { first, last: last ?? first };
}

function isInClass(codePoint: number | undefined, characterClass: CharacterClass): boolean {
  if (codePoint === undefined) return false;
  return characterClass.some(({ first, last }) => first <= codePoint && codePoint <= last);
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}
