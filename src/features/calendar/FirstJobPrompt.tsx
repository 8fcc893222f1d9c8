import { useLocalization } from '../../i18n/useLocalization';
import { CatImage } from '../../ui/CatImage';
import { FLOATING_BUTTON_INSET } from '../../ui/FloatingAddButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const CARD_MARGIN = SCREEN_MARGIN / 2;

/** A card below the grid. Its right end lies under the add button. */
export function FirstJobPrompt({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable label={t('calendar.emptyPrompt')} style={styles.card} onPress={onPress}>
      <CatImage scale={2} />
      <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.message}>
        {t('calendar.emptyPrompt')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: FLOATING_BUTTON_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: CARD_MARGIN,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: FLOATING_BUTTON_INSET,
    borderRadius: RADII.pill,
    backgroundColor: colors.roomBackground,
  },
  message: { flex: 1, maxWidth: 180 },
}));
