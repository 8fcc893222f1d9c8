import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../ui/theme/tokens';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface TileProps extends TouchableProps {
  title: string;
  image: ReactNode;
  footer?: ReactNode;
  cornerIcon?: LucideIcon;
  isSelected?: boolean;
}

/** A card for one prop or wallpaper. */
export function Tile({ title, image, footer, cornerIcon, isSelected, style, ...touchableProps }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.tile, isSelected && styles.selectedTile, style]}>
      {image}
      <Text
        variant="chip"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {footer}
      {cornerIcon && (
        <View style={styles.cornerIcon}>
          <Icon icon={cornerIcon} size={12} color="secondary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.jellyBar, backgroundColor: colors.tones.jelly.fill },
  title: { marginVertical: 3 },
  cornerIcon: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));
