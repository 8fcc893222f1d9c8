/** Heights in points at a font scale of 1. */
export const DAY_HEADER_HEIGHT = 28;
export const LANE_HEIGHT = 18;
export const CHIP_HEIGHT = 16;

const NARROW_CHARACTER_WIDTH = 5.8;
const WIDE_CHARACTER_WIDTH = 9.6;
const WIDE_CHARACTER_PATTERN = /[\u1100-\uffff]/g;

/** Estimates from average advances in Pretendard at the `chip` size, because measuring needs a second layout pass. */
export function estimateChipTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * NARROW_CHARACTER_WIDTH;
}
