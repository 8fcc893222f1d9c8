import { Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeleteDrawingButton } from './DeleteDrawingButton';
import { PaintCanvas } from './PaintCanvas';
import { PaintPalette } from './PaintPalette';
import { PaintToolbar } from './PaintToolbar';
import { useWallpaperPainter } from './useWallpaperPainter';
import { WallpaperPreview } from './WallpaperPreview';
import { getRoom } from '../../../database/queries/room';
import { WALLPAPER_SIZE } from '../../../domain/room/wallpaper';
import { isWallpaperPatternId } from '../../../domain/room/wallpaperPatterns';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { useDiscardConfirmation } from '../../../ui/screen/useDiscardConfirmation';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { BottomPanel } from '../BottomPanel';

/** The header, the toolbar, the palette and the gaps between them. */
const CONTROLS_HEIGHT = 210;
const MIN_PREVIEW_HEIGHT = 108;

export function WallpaperScreen() {
  const styles = useStyles();
  const { t } = useLocalization();
  const { wallpaper, placedProps } = useQuery(getRoom);
  const painter = useWallpaperPainter(wallpaper);
  const closeWithoutConfirmation = useDiscardConfirmation(!painter.isSaved);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sharedHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const cellSize = Math.floor(
    Math.min(width - 2 * SCREEN_MARGIN, sharedHeight - MIN_PREVIEW_HEIGHT) / WALLPAPER_SIZE,
  );

  return (
    <Screen style={styles.screen}>
      {/* On iOS, a stroke to the right would otherwise start the back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StackHeader
        title={t('room.wallpaper.title')}
        accessory={
          !isWallpaperPatternId(wallpaper.id) && (
            <DeleteDrawingButton drawingId={wallpaper.id} onDeleted={closeWithoutConfirmation} />
          )
        }
      />
      <View style={styles.preview}>
        <WallpaperPreview
          pixels={painter.pixels}
          placedProps={placedProps}
          width={width}
          height={sharedHeight - cellSize * WALLPAPER_SIZE}
        />
        {!painter.isSaved && (
          <View style={styles.notice}>
            <Notice
              icon={CircleAlert}
              tone="overdue"
              message={t('room.wallpaper.unsaved')}
              value={t('common.retry')}
              onPress={painter.saveDrawing}
            />
          </View>
        )}
      </View>
      <BottomPanel style={[styles.panel, { paddingBottom: 6 + insets.bottom }]}>
        <PaintToolbar painter={painter} />
        <PaintCanvas painter={painter} cellSize={cellSize} />
        <PaintPalette selectedIndex={painter.colorIndex} onChange={painter.setColorIndex} />
      </BottomPanel>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.roomBackground },
  preview: { flex: 1 },
  notice: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: 8 },
  panel: { alignItems: 'center', gap: 6, paddingTop: 8 },
}));
