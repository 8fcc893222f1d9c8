import { View } from 'react-native';

import { useGhostStatusText } from './useGhostStatusText';
import type { GhostStatus } from '../../../domain/room/ghostEvent';
import { useLocalization } from '../../../i18n/useLocalization';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { getGhostFrames } from '../sprites/sprites';
import { SpriteThumbnail } from '../SpriteThumbnail';

/** Sits in the empty corner below the left edge of the floor. */
export function GhostStatusButton({ status, onPress }: { status: GhostStatus; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const statusText = useGhostStatusText(status);
  const isVisiting = status.kind === 'visiting';
  return (
    <Touchable label={`${t('room.ghost.title')}, ${statusText}`} style={styles.touchTarget} onPress={onPress}>
      <View style={[styles.pill, isVisiting && styles.visitingPill]}>
        <SpriteThumbnail sprite={getGhostFrames('float')[0]} width={18} height={14} />
        <Text
          variant="chip"
          color={isVisiting ? 'violet' : 'secondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    position: 'absolute',
    left: 12,
    bottom: 0,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  visitingPill: { backgroundColor: colors.tones.violet.fill },
}));
