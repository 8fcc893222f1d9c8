import { splitGraphemes } from 'unicode-segmenter/grapheme';

// A widget cannot measure text, so these estimate the system fonts. Widths are in hundredths of an em.
const NARROW_WIDTH = 30;
const LOWERCASE_WIDTH = 57;
const UPPERCASE_WIDTH = 67;
const FULL_WIDTH = 90;

/** Four Hangul syllables and a space, which fill the narrowest chip. */
const MAX_TITLE_WIDTH = 4 * FULL_WIDTH + NARROW_WIDTH;

/** Returns the leading whole characters of `title` that fit a chip, with no ellipsis. */
export function clipChipTitle(title: string): string {
  let clippedTitle = '';
  let width = 0;
  for (const grapheme of splitGraphemes(title)) {
    width += estimateWidth(grapheme);
    if (width > MAX_TITLE_WIDTH) break;
    clippedTitle += grapheme;
  }
  return clippedTitle.trimEnd();
}

function estimateWidth(grapheme: string): number {
  if (/^[ fijlrtI.,:;'!()[\]]$/.test(grapheme)) return NARROW_WIDTH;
  if (/[mwMW]|[^ -~]/.test(grapheme)) return FULL_WIDTH;
  return /[A-Z]/.test(grapheme) ? UPPERCASE_WIDTH : LOWERCASE_WIDTH;
}
