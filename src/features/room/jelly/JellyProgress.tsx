import { View } from 'react-native';

import { DAILY_JELLY_CAP } from '../../../domain/jelly';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../../ui/theme/tokens';

/** Today's progress towards `DAILY_JELLY_CAP`. */
export function JellyProgress() {
  const styles = useStyles();
  const { t } = useLocalization();
  const { earnedToday } = useStoreState().jelly;
  const progressText = t('room.jelly.progress', { earned: earnedToday, cap: DAILY_JELLY_CAP });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('room.jelly.earnedToday')}
      aria-valuetext={progressText}
      style={styles.row}
    >
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('room.jelly.earnedToday')}
      </Text>
      <View style={styles.bar}>
        <View style={[styles.fill, styles.track]} />
        <View style={[styles.fill, { width: `${(100 * earnedToday) / DAILY_JELLY_CAP}%` }]} />
      </View>
      <Text variant="caption" weight="semibold" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {progressText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bar: { flex: 1, height: 8 },
  fill: { position: 'absolute', height: '100%', borderRadius: RADII.pill, backgroundColor: colors.jellyBar },
  track: { width: '100%', opacity: 0.2 },
}));
