import { clamp } from 'es-toolkit';

import { DAYS_PER_WEEK } from '../../../domain/dates';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/tokens';

/** Heights in points at a font scale of 1. */
export const DAY_HEADER_HEIGHT = 28;
export const LANE_HEIGHT = 18;
export const CHIP_HEIGHT = 16;

/** The margins, borders and padding on both sides of a banner's text. */
export const BANNER_TEXT_INSET = 16;

/** The width, at a font scale of 1, that a money chip needs to show its whole amount. */
const MIN_COLUMN_WIDTH = 48;

const NARROW_CHARACTER_WIDTH = 5.8;
const WIDE_CHARACTER_WIDTH = 9.6;
const WIDE_CHARACTER_PATTERN = /[\u1100-\uffff]/g;

/** Follows the system's text size only as far as the columns of `gridWidth` allow. */
export function getGridFontScale(systemFontScale: number, gridWidth: number): number {
  const maxFontScale = clamp(gridWidth / DAYS_PER_WEEK / MIN_COLUMN_WIDTH, 1, MAX_COMPACT_FONT_SCALE);
  return Math.min(systemFontScale, maxFontScale);
}

/** Estimates from average advances in Pretendard at the `chip` size, because measuring needs a second layout pass. */
export function estimateChipTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * NARROW_CHARACTER_WIDTH;
}
