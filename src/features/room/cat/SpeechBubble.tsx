import { View } from 'react-native';

import { ROOM_HEIGHT, ROOM_WIDTH, type Point } from '../../../domain/room/roomGeometry';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII, SHADOWS } from '../../../ui/theme/tokens';

const TAIL_SIZE = 10;

/** Its tail is at `point`. The spacers share the free width in proportion, which keeps it inside the room. */
export function SpeechBubble({ text, point, scale }: { text: string; point: Point; scale: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { bottom: (ROOM_HEIGHT - point.y) * scale }]}>
      <View style={{ flex: point.x }} />
      <View style={styles.bubble}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {text}
        </Text>
      </View>
      <View style={{ flex: ROOM_WIDTH - point.x }} />
      <View style={[styles.tail, { left: point.x * scale - TAIL_SIZE / 2 }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', pointerEvents: 'none' },
  bubble: {
    flexShrink: 1,
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tail: {
    position: 'absolute',
    bottom: 1 - TAIL_SIZE / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
