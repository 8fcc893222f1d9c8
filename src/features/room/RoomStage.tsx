import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatEffects } from './cat/CatEffects';
import { CatSprite } from './cat/CatSprite';
import { useRoomCat } from './cat/useRoomCat';
import { RoomTouchSurface } from './RoomTouchSurface';
import { Anchor } from './scene/Anchor';
import { FloorGrid } from './scene/FloorGrid';
import { Particles } from './scene/Particles';
import { PlacementOutline } from './scene/PlacementOutline';
import { findPropAt, getCellAt, getSpriteCenter, listOccludingProps } from './scene/propGeometry';
import { RoomScene } from './scene/RoomScene';
import { SelectionPointer } from './scene/SelectionPointer';
import type { RoomEditor } from './useRoomEditor';
import type { PropId } from '../../domain/room/propCatalog';
import type { Point } from '../../domain/room/roomGeometry';

/** The interactive room. `children` are drawn in front of it, in its coordinates. */
export function RoomStage({ editor, children }: PropsWithChildren<{ editor: RoomEditor }>) {
  const { room, viewport, visibleProps, highlightedProp, dragController } = editor;
  const { scale } = viewport;
  const isArranging = editor.tab === 'arrange';
  const cat = useRoomCat(visibleProps, isArranging);

  function handleTap(point: Point): void {
    if (isArranging) editor.selectProp(findPropAt(visibleProps, point)?.propId ?? null);
    else cat.walkTo(getCellAt(point));
  }

  return (
    <View testID="room" style={[styles.stage, { marginVertical: viewport.roomMargin }]}>
      <RoomTouchSurface
        scale={scale}
        dragController={dragController}
        isDragEnabled={isArranging}
        onTap={handleTap}
      />
      <RoomScene
        pixels={room.wallpaper.pixels}
        placedProps={visibleProps}
        scale={scale}
        dimmedPropIds={listDimmedPropIds(editor)}
        catArea={cat.area}
        cat={<CatSprite cat={cat} catName={room.catName} scale={scale} isTouchable={!isArranging} />}
        floorOverlay={
          <>
            {isArranging && <FloorGrid scale={scale} />}
            {highlightedProp && (
              <PlacementOutline placedProp={highlightedProp} status="selected" scale={scale} />
            )}
          </>
        }
      />
      {highlightedProp && <SelectionPointer placedProp={highlightedProp} scale={scale} />}
      {highlightedProp && editor.isSelectionJustPurchased && (
        <Anchor point={getSpriteCenter(highlightedProp)} scale={scale}>
          <Particles effect="sparkle" scale={scale} />
        </Anchor>
      )}
      <CatEffects cat={cat} scale={scale} />
      {children}
    </View>
  );
}

/** Lists the prop that is being dragged, or the props that would hide the highlighted one. */
function listDimmedPropIds({ dragController, visibleProps, highlightedProp }: RoomEditor): PropId[] {
  if (dragController.drag) return [dragController.drag.propId];
  return highlightedProp ? listOccludingProps(visibleProps, highlightedProp).map(({ propId }) => propId) : [];
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center' },
});
