import { View } from 'react-native';

import { WALLPAPER_PALETTE } from '../../../domain/room/wallpaper';
import { useLocalization } from '../../../i18n/useLocalization';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

interface PaintPaletteProps {
  selectedIndex: number;
  onChange: (colorIndex: number) => void;
}

export function PaintPalette({ selectedIndex, onChange }: PaintPaletteProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.palette}>
      {WALLPAPER_PALETTE.map(({ name, color }, colorIndex) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`room.wallpaper.colors.${name}`)}
          aria-checked={colorIndex === selectedIndex}
          style={styles.touchTarget}
          onPress={() => onChange(colorIndex)}
        >
          <View style={[styles.ring, colorIndex === selectedIndex && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  palette: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4 },
  touchTarget: { width: '12.5%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 32, height: 32, borderWidth: 1, borderColor: colors.border, borderRadius: RADII.pill },
}));
