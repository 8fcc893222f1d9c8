import type { PaletteColor } from '../../domain/paletteColor';
import type { ColorScheme } from '../../domain/settings';

/** `text` has a contrast ratio of at least 4.5 on `fill`, `surface` and `background`. */
export interface Tone {
  text: string;
  fill: string;
}

export type ToneName = PaletteColor | 'received' | 'expected' | 'overdue' | 'jelly' | 'neutral';

export interface Colors {
  background: string;
  surface: string;
  /** A surface on top of `fill`, such as the selected segment. */
  raisedSurface: string;
  fill: string;
  border: string;
  text: string;
  secondaryText: string;
  disabledText: string;
  saturday: string;
  receivedBar: string;
  expectedBar: string;
  jellyBar: string;
  roomBackground: string;
  switchThumb: string;
  tones: Record<ToneName, Tone>;
}

const LIGHT_COLORS: Colors = {
  background: '#fbf9f5',
  surface: '#ffffff',
  raisedSurface: '#ffffff',
  fill: '#f2eee7',
  border: '#ebe6dd',
  text: '#26211c',
  secondaryText: '#6f675d',
  disabledText: '#b9b1a5',
  saturday: '#2f66d0',
  receivedBar: '#1fa878',
  expectedBar: '#ffd67e',
  jellyBar: '#f0719a',
  roomBackground: '#fdeedf',
  switchThumb: '#ffffff',
  tones: {
    received: { text: '#0c7a55', fill: '#ddf3e8' },
    expected: { text: '#8f5a00', fill: '#fff1d0' },
    overdue: { text: '#c42b27', fill: '#fde7e4' },
    jelly: { text: '#c2346a', fill: '#ffe8ef' },
    neutral: { text: '#665f56', fill: '#eeebe6' },
    rose: { text: '#a82f57', fill: '#fddfe7' },
    sky: { text: '#1d5c9e', fill: '#dbebfc' },
    violet: { text: '#6240ad', fill: '#e9e0fb' },
    teal: { text: '#0f6a6a', fill: '#d3f0ed' },
    orange: { text: '#a3440c', fill: '#ffe3cf' },
    lime: { text: '#4b6a0c', fill: '#e6f2c8' },
    indigo: { text: '#3b46b0', fill: '#dfe2fc' },
    magenta: { text: '#962c94', fill: '#f8ddf6' },
    cyan: { text: '#0a6482', fill: '#d0f0fb' },
    brown: { text: '#75492a', fill: '#efdfd0' },
  },
};

const DARK_COLORS: Colors = {
  background: '#161412',
  surface: '#221f1c',
  raisedSurface: '#48423b',
  fill: '#2d2925',
  border: '#2f2b27',
  text: '#f5f0e8',
  secondaryText: '#a9a094',
  disabledText: '#5e574f',
  saturday: '#86b1ff',
  receivedBar: '#3cc290',
  expectedBar: '#a87f2c',
  jellyBar: '#f0719a',
  roomBackground: '#2a2230',
  switchThumb: '#ffffff',
  tones: {
    received: { text: '#5fd6a6', fill: '#15362a' },
    expected: { text: '#f5c463', fill: '#3a2d11' },
    overdue: { text: '#ff8a80', fill: '#431f1c' },
    jelly: { text: '#ff9dbd', fill: '#3f202b' },
    neutral: { text: '#b5ada2', fill: '#2b2825' },
    rose: { text: '#ffb8cd', fill: '#4d2432' },
    sky: { text: '#aed4ff', fill: '#1d3651' },
    violet: { text: '#d2c0ff', fill: '#372a58' },
    teal: { text: '#98e5dd', fill: '#15403e' },
    orange: { text: '#ffc299', fill: '#4f2c14' },
    lime: { text: '#c9e58a', fill: '#303d14' },
    indigo: { text: '#bfc6ff', fill: '#292e5e' },
    magenta: { text: '#f3b5f0', fill: '#492347' },
    cyan: { text: '#9de0f7', fill: '#123c4b' },
    brown: { text: '#e3c3a6', fill: '#403024' },
  },
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
