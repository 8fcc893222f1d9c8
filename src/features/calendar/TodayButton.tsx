import { useLocalization } from '../../i18n/useLocalization';
import { FLOATING_BUTTON_INSET } from '../../ui/FloatingAddButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SHADOWS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const BUTTON_WIDTH = 72;
const BUTTON_GAP = 8;

/** The width that this button and the add button cover at the right of their parent. */
export const TODAY_BUTTON_INSET = FLOATING_BUTTON_INSET + BUTTON_GAP + BUTTON_WIDTH;

interface TodayButtonProps {
  isBesideAddButton: boolean;
  onPress: () => void;
}

/** Floats in the bottom right corner of its parent. */
export function TodayButton({ isBesideAddButton, onPress }: TodayButtonProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable
      label={t('calendar.goToToday')}
      style={[styles.button, isBesideAddButton && styles.besideAddButton]}
      onPress={onPress}
    >
      <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('dates.today')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: (FLOATING_BUTTON_INSET + SCREEN_MARGIN - MIN_TOUCH_SIZE) / 2,
    width: BUTTON_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.raised,
  },
  besideAddButton: { right: FLOATING_BUTTON_INSET + BUTTON_GAP },
}));
