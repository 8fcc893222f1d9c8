import Check from 'lucide-react-native/icons/check';
import { GestureDetector } from 'react-native-gesture-handler';

import { describePlacement } from './describePlacement';
import type { DragController } from './useDragController';
import { useDragGesture } from './useDragGesture';
import type { PlacedProp } from '../../../domain/room/placement';
import { getProp, type PropId } from '../../../domain/room/propCatalog';
import { useLocalization } from '../../../i18n/useLocalization';
import { getPropSprite } from '../sprites/sprites';
import { SpriteThumbnail } from '../SpriteThumbnail';
import { Tile } from '../Tile';
import { STRIP_TILE_SIZE } from '../TileStrip';

interface InventoryTileProps {
  propId: PropId;
  placedProp: PlacedProp | undefined;
  isSelected: boolean;
  dragController: DragController;
  onPress: () => void;
}

/** An upward drag lifts the prop, and a sideways drag scrolls the inventory. */
export function InventoryTile({
  propId,
  placedProp,
  isSelected,
  dragController,
  onPress,
}: InventoryTileProps) {
  const { t, language } = useLocalization();
  const name = getProp(propId).name[language];
  const { gesture, hasTouchDragged } = useDragGesture(
    dragController,
    () => dragController.startInventoryDrag(propId),
    {
      activeOffsetY: -6,
      failOffsetX: [-24, 24],
    },
  );

  /** The release that ends a drag is not a press. */
  function handlePress(): void {
    if (hasTouchDragged.get()) hasTouchDragged.set(false);
    else onPress();
  }

  return (
    <GestureDetector gesture={gesture}>
      <Tile
        label={`${name}, ${describePlacement(t, placedProp)}`}
        accessibilityHint={placedProp ? undefined : t('room.arrange.placeHint')}
        aria-selected={isSelected}
        title={name}
        image={<SpriteThumbnail sprite={getPropSprite(propId, 0)} width={68} height={50} />}
        cornerIcon={placedProp && Check}
        isSelected={isSelected}
        style={STRIP_TILE_SIZE}
        onPress={handlePress}
      />
    </GestureDetector>
  );
}
