import type { TextStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
/** The space kept visible below the focused field, enough for its error. */
export const FOCUSED_FIELD_MARGIN = 40;

export const RADII = { badge: 8, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SHADOWS = {
  raised: '0 1px 3px rgba(38, 33, 28, 0.14)',
  floating: '0 6px 16px rgba(38, 33, 28, 0.22)',
} as const;

export const FONT_FAMILY = 'Pretendard';
export const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

/** The largest multiple of its size that text reaches with the system's large-text setting. */
export const MAX_FONT_SCALE = 1.6;
/** `MAX_FONT_SCALE` for text in a grid or bar whose size is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700', letterSpacing: -0.6 },
  amount: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  chip: { fontSize: 11, lineHeight: 15, fontWeight: '600', letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;
