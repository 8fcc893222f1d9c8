import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PropImage } from './PropImage';
import { RoomShell } from './RoomShell';
import { getRoomSize } from './RoomSvg';
import type { CellArea, PlacedProp } from '../../../domain/room/placement';
import type { PropId } from '../../../domain/room/propCatalog';
import { listFlatProps, listFloorObjects } from '../../../domain/room/roomLayout';
import type { WallpaperPixels } from '../../../domain/room/wallpaper';

interface RoomSceneProps {
  pixels: WallpaperPixels;
  placedProps: PlacedProp[];
  scale: number;
  cat: ReactNode;
  /** Decides the depth of `cat`. */
  catArea: CellArea;
  /** Drawn over the rugs and under the furniture. */
  floorOverlay?: ReactNode;
  dimmedPropIds?: PropId[];
}

export function RoomScene({
  pixels,
  placedProps,
  scale,
  cat,
  catArea,
  floorOverlay,
  dimmedPropIds = [],
}: RoomSceneProps) {
  const floorObjects = listFloorObjects(placedProps, catArea);
  const catZIndex = floorObjects.findIndex(({ kind }) => kind === 'cat');
  const floorProps = floorObjects.flatMap((object, zIndex) =>
    object.kind === 'prop' ? [{ ...object.placedProp, zIndex }] : [],
  );
  const renderProp = (placedProp: PlacedProp) => (
    <PropImage
      key={placedProp.propId}
      {...placedProp}
      scale={scale}
      isDimmed={dimmedPropIds.includes(placedProp.propId)}
    />
  );

  // Depth is a `zIndex` on children in a fixed order, so React never moves a view that is animating.
  return (
    <View style={[getRoomSize(scale), styles.scene]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <RoomShell pixels={pixels} scale={scale} />
        {listFlatProps(placedProps).map(renderProp)}
        {floorOverlay}
      </View>
      {sortBy(floorProps, ['propId']).map(renderProp)}
      <View style={[StyleSheet.absoluteFill, styles.catLayer, { zIndex: catZIndex }]}>{cat}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { isolation: 'isolate', pointerEvents: 'box-none' },
  backdrop: { pointerEvents: 'none' },
  catLayer: { pointerEvents: 'box-none' },
});
