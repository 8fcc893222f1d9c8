import Brush from 'lucide-react-native/icons/brush';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import type { WallpaperPainter } from './useWallpaperPainter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';

const TOOLS = [
  { tool: 'brush', icon: Brush },
  { tool: 'fill', icon: PaintBucket },
] as const;

export function PaintToolbar({ painter }: { painter: WallpaperPainter }) {
  const { t } = useLocalization();
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('room.wallpaper.tools.label')} style={styles.tools}>
        {TOOLS.map(({ tool, icon }) => (
          <Chip
            key={tool}
            role="radio"
            label={t(`room.wallpaper.tools.${tool}`)}
            icon={icon}
            isSelected={painter.tool === tool}
            onPress={() => painter.setTool(tool)}
          />
        ))}
      </View>
      <IconButton
        label={t('common.undo')}
        icon={Undo2}
        isDisabled={!painter.canUndo}
        onPress={painter.undoStep}
      />
      <IconButton
        label={t('room.wallpaper.redo')}
        icon={Redo2}
        isDisabled={!painter.canRedo}
        onPress={painter.redoStep}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignSelf: 'stretch', flexDirection: 'row', paddingLeft: SCREEN_MARGIN, paddingRight: 8 },
  tools: { flex: 1, flexDirection: 'row', gap: 6 },
});
