import { createContext, use } from 'react';

import { COLORS_BY_SCHEME, type Colors } from './colors';
import type { ColorScheme } from '../../domain/settings';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}
