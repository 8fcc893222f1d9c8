import { mapValues } from 'es-toolkit';

import { CHIP_HEIGHT } from './gridMetrics';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { FONT_FAMILY, TYPOGRAPHY } from '../../../ui/theme/tokens';

const BANNER_BORDER_ALPHA_HEX = '80';

const TEXT_STYLE = { ...TYPOGRAPHY.chip, fontFamily: FONT_FAMILY, includeFontPadding: false } as const;
const BOX_STYLE = { position: 'absolute', marginHorizontal: 1, overflow: 'hidden' } as const;
const CHIP_BOX_STYLE = { ...BOX_STYLE, paddingLeft: 3, borderRadius: 4 } as const;

export const useChipStylesByTone = createThemedStyles((colors) =>
  mapValues(colors.tones, ({ text, fill }) => ({
    ...TEXT_STYLE,
    ...CHIP_BOX_STYLE,
    lineHeight: CHIP_HEIGHT,
    color: text,
    backgroundColor: fill,
    borderColor: text + BANNER_BORDER_ALPHA_HEX,
  })),
);

export const useChipStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: 2,
    paddingLeft: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CHIP_HEIGHT / 2,
    lineHeight: CHIP_HEIGHT - 2,
  },
  narrowBanner: { paddingLeft: 0, textAlign: 'center' },
  receipt: {
    ...CHIP_BOX_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    backgroundColor: colors.tones.received.fill,
  },
  receiptText: { ...TEXT_STYLE, flexShrink: 0, color: colors.tones.received.text },
  holiday: {
    ...TEXT_STYLE,
    ...BOX_STYLE,
    marginHorizontal: 0,
    textAlign: 'center',
    color: colors.tones.overdue.text,
  },
  overflowInLane: { ...TEXT_STYLE, ...CHIP_BOX_STYLE, color: colors.secondaryText },
  overflowInHeader: {
    ...TEXT_STYLE,
    ...BOX_STYLE,
    top: 7,
    fontSize: 9,
    textAlign: 'right',
    color: colors.secondaryText,
  },
}));
