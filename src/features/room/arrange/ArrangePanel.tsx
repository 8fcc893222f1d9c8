import { partition } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InventoryTile } from './InventoryTile';
import { PlacementToolbar } from './PlacementToolbar';
import type { DragController } from './useDragController';
import type { PlacementActions } from './usePlacementActions';
import type { PropId } from '../../../domain/room/propCatalog';
import { findPlacedProp, type Room } from '../../../domain/room/room';
import { useLocalization } from '../../../i18n/useLocalization';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/tokens';
import { TileStrip } from '../TileStrip';

const TOOLBAR_HEIGHT = 60;

interface ArrangePanelProps {
  room: Room;
  selectedPropId: PropId | null;
  actions: PlacementActions;
  dragController: DragController;
  height: number;
}

export function ArrangePanel({ room, selectedPropId, actions, dragController, height }: ArrangePanelProps) {
  const { t } = useLocalization();
  // Stored props come first. The order is fixed at mount, so that no tile moves under the finger.
  const [propIds] = useState(() =>
    partition(room.ownedPropIds, (propId) => !findPlacedProp(room, propId)).flat(),
  );
  const selectedProp = findPlacedProp(room, selectedPropId);
  const isDraggingFromRoom = dragController.drag?.source === 'room';

  return (
    <>
      <View style={styles.toolbar}>
        {selectedProp && !dragController.drag ? (
          <PlacementToolbar
            placedProps={room.placedProps}
            selectedProp={selectedProp}
            onPlace={actions.savePlacement}
            onStore={() => actions.storeProp(selectedProp.propId)}
          />
        ) : (
          <Text
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(isDraggingFromRoom ? 'room.arrange.dropHint' : 'room.arrange.hint')}
          </Text>
        )}
      </View>
      <TileStrip maxHeight={height - TOOLBAR_HEIGHT}>
        {propIds.map((propId) => (
          <InventoryTile
            key={propId}
            propId={propId}
            placedProp={findPlacedProp(room, propId)}
            isSelected={propId === selectedPropId}
            dragController={dragController}
            onPress={() => actions.selectOrPlaceProp(propId)}
          />
        ))}
      </TileStrip>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: TOOLBAR_HEIGHT, justifyContent: 'center', paddingBottom: 4 },
});
