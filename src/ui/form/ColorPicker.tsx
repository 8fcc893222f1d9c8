import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { PALETTE_COLORS, type PaletteColor } from '../../domain/paletteColor';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../Icon';
import { RADII } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Touchable } from '../Touchable';

interface ColorPickerProps {
  value: PaletteColor | null;
  onChange: (color: PaletteColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { tones } = useColors();
  const { t } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
      {PALETTE_COLORS.map((color) => {
        const isSelected = color === value;
        const { text, fill } = tones[color];
        return (
          <Touchable
            key={color}
            role="radio"
            label={t(`common.colors.${color}`)}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onChange(color)}
          >
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: isSelected ? text : fill }]}>
              {isSelected ? (
                <Icon icon={Check} color={color} />
              ) : (
                <View style={[styles.dot, { backgroundColor: text }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '20%', height: 50, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  dot: { width: 12, height: 12, borderRadius: RADII.pill },
});
