import { router } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import { StyleSheet, View } from 'react-native';

import { WallpaperImage } from './WallpaperImage';
import { updateRoomPreferences } from '../../../database/commands/roomPreferences';
import { listWallpaperDrawings } from '../../../database/queries/room';
import { isWallpaperPatternId, WALLPAPER_PATTERNS } from '../../../domain/room/wallpaperPatterns';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useQuery } from '../../../store/useQuery';
import { Button } from '../../../ui/Button';
import { RADII } from '../../../ui/theme/tokens';
import { PANEL_FOOTER_HEIGHT, PanelFooter } from '../PanelFooter';
import { Tile } from '../Tile';
import { STRIP_TILE_SIZE, TileStrip } from '../TileStrip';

/** Choosing a wallpaper never changes a drawing, so the user can switch freely. */
export function WallpaperPanel({ wallpaperId, height }: { wallpaperId: string; height: number }) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();
  const drawings = useQuery(listWallpaperDrawings)
    .map((drawing, index) => ({ ...drawing, name: t('room.wallpaper.drawingName', { number: index + 1 }) }))
    .reverse();
  const patterns = Object.keys(WALLPAPER_PATTERNS)
    .filter(isWallpaperPatternId)
    .map((id) => ({ id, pixels: WALLPAPER_PATTERNS[id], name: t(`room.wallpaper.patterns.${id}`) }));

  return (
    <View style={styles.panel}>
      {/* The key scrolls the strip back to its start, where a new drawing appears. */}
      <TileStrip key={drawings.length} maxHeight={height - PANEL_FOOTER_HEIGHT}>
        {[...drawings, ...patterns].map(({ id, pixels, name }) => (
          <Tile
            key={id}
            role="radio"
            label={name}
            aria-checked={id === wallpaperId}
            title={name}
            image={
              <View style={styles.thumbnail}>
                <WallpaperImage pixels={pixels} size={56} />
              </View>
            }
            isSelected={id === wallpaperId}
            style={STRIP_TILE_SIZE}
            onPress={() => executeCommand(updateRoomPreferences, { wallpaperId: id })}
          />
        ))}
      </TileStrip>
      <PanelFooter>
        <Button
          label={t(
            isWallpaperPatternId(wallpaperId) ? 'room.wallpaper.paintCopy' : 'room.wallpaper.editDrawing',
          )}
          icon={Brush}
          onPress={() => router.navigate('/room/wallpaper')}
        />
      </PanelFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingTop: 6 },
  thumbnail: { borderRadius: RADII.badge, overflow: 'hidden' },
});
