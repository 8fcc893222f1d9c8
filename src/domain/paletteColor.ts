/** Tags, jobs and schedule types store a palette name, which each theme maps to its own hex values. */
export const PALETTE_COLORS = [
  'rose',
  'sky',
  'violet',
  'teal',
  'orange',
  'lime',
  'indigo',
  'magenta',
  'cyan',
  'brown',
] as const;
export type PaletteColor = (typeof PALETTE_COLORS)[number];
