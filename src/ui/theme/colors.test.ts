import { COLORS_BY_SCHEME } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(COLORS_BY_SCHEME))(
  'gives all %s text a contrast ratio of 4.5',
  (_scheme, colors) => {
    const textFills = [
      ...Object.values(colors.tones),
      { text: colors.text, fill: colors.raisedSurface },
      { text: colors.secondaryText, fill: colors.fill },
      { text: colors.saturday, fill: colors.fill },
    ];
    const pairs = textFills.flatMap(({ text, fill }) =>
      [fill, colors.surface, colors.background].map((background) => [text, background]),
    );

    expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
