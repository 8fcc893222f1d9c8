import { PALETTE, type ColorName } from '../palette';
import type { Vector } from './model';

/** Red, green and blue multipliers. Shadows lose green first, which keeps them warm rather than grey. */
const TONE_MULTIPLIERS = {
  highlight: [1.07, 1.08, 1.1],
  light: [1, 1, 1],
  middle: [0.95, 0.91, 0.9],
  dark: [0.84, 0.78, 0.8],
  contour: [0.68, 0.6, 0.62],
};

export type Tone = keyof typeof TONE_MULTIPLIERS;

/** The light is above and to the left: top faces are `light`, left faces `middle` and right faces `dark`. */
export function getSurfaceTone([x, y, z]: Vector): Tone {
  const illumination = 0.05 * x + 0.55 * y + 0.83 * z;
  if (illumination > 0.72) return 'light';
  return illumination > 0.3 ? 'middle' : 'dark';
}

export function shadeColor(color: ColorName, tone: Tone): string {
  const channels = Buffer.from(PALETTE[color].slice(1), 'hex');
  const shadedChannels = TONE_MULTIPLIERS[tone].map((multiplier, index) =>
    Math.min(255, Math.round(channels.readUInt8(index) * multiplier)),
  );
  return `#${Buffer.from(shadedChannels).toString('hex')}`;
}
