import { StyleSheet, View } from 'react-native';

import { findCatCell } from '../../../domain/room/cat';
import { getCellArea, type PlacedProp } from '../../../domain/room/placement';
import { projectCellCenter, ROOM_WIDTH } from '../../../domain/room/roomGeometry';
import type { WallpaperPixels } from '../../../domain/room/wallpaper';
import { useLocalization } from '../../../i18n/useLocalization';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { fitRoomScale } from '../scene/fitRoomScale';
import { RoomScene } from '../scene/RoomScene';
import { SpriteImage } from '../scene/SpriteImage';
import { getCatFrames } from '../sprites/sprites';

/** The art pixels from the top of the room to the bottom of its walls. The floor below them is cropped. */
const VISIBLE_ROOM_HEIGHT = 124;

interface WallpaperPreviewProps {
  pixels: WallpaperPixels;
  placedProps: PlacedProp[];
  width: number;
  height: number;
}

export function WallpaperPreview({ pixels, placedProps, width, height }: WallpaperPreviewProps) {
  const { t } = useLocalization();
  const scale = fitRoomScale(Math.min((width - SCREEN_MARGIN) / ROOM_WIDTH, height / VISIBLE_ROOM_HEIGHT));
  const catCell = findCatCell(placedProps, { x: 2, y: 2 });
  return (
    <View accessible role="img" aria-label={t('room.wallpaper.preview')} style={styles.preview}>
      <RoomScene
        pixels={pixels}
        placedProps={placedProps}
        scale={scale}
        catArea={getCellArea(catCell)}
        cat={
          <SpriteImage sprite={getCatFrames('sit')[0]} scale={scale} anchor={projectCellCenter(catCell)} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center' },
});
