import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { isWallItem, type PlacedProp } from '../../../domain/room/placement';
import { findMovedPlacement, findRotatedPlacement } from '../../../domain/room/placementSearch';
import { useLocalization } from '../../../i18n/useLocalization';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

const MOVES = [
  { direction: 'upLeft', icon: ArrowUpLeft, step: { x: -1, y: 0 } },
  { direction: 'downLeft', icon: ArrowDownLeft, step: { x: 0, y: 1 } },
  { direction: 'upRight', icon: ArrowUpRight, step: { x: 0, y: -1 } },
  { direction: 'downRight', icon: ArrowDownRight, step: { x: 1, y: 0 } },
] as const;

interface PlacementToolbarProps {
  placedProps: PlacedProp[];
  selectedProp: PlacedProp;
  onPlace: (placedProp: PlacedProp | undefined) => void;
  onStore: () => void;
}

/** Moves, rotates and puts away the selected prop without dragging. */
export function PlacementToolbar({ placedProps, selectedProp, onPlace, onStore }: PlacementToolbarProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  const isOnWall = isWallItem(selectedProp.propId);
  return (
    <View role="toolbar" style={styles.toolbar}>
      <View style={[styles.group, styles.moves]}>
        {MOVES.map(({ direction, icon, step }) => {
          const movedProp = findMovedPlacement(placedProps, selectedProp, step);
          return (
            <IconButton
              key={direction}
              label={t(`room.arrange.moves.${direction}`)}
              icon={icon}
              size={22}
              isDisabled={!movedProp}
              onPress={() => onPlace(movedProp)}
            />
          );
        })}
      </View>
      <ToolbarButton
        label={t(isOnWall ? 'room.arrange.switchWall' : 'room.arrange.rotate')}
        icon={isOnWall ? ArrowLeftRight : RotateCw}
        onPress={() => onPlace(findRotatedPlacement(placedProps, selectedProp))}
      />
      <ToolbarButton label={t('room.arrange.putAway')} icon={Archive} onPress={onStore} />
    </View>
  );
}

function ToolbarButton({ label, icon, onPress }: { label: string; icon: LucideIcon; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.group, styles.button]} onPress={onPress}>
      <Icon icon={icon} size={18} />
      <Text variant="chip" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', gap: 6 },
  group: { borderRadius: RADII.field, backgroundColor: colors.fill },
  moves: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
