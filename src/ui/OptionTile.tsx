import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from './theme/tokens';
import { Touchable } from './Touchable';

interface OptionTileProps {
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a row of tiles that share the row's width. */
export function OptionTile({
  title,
  subtitle,
  accessibilityLabel,
  isSelected,
  isDisabled,
  onPress,
}: OptionTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={() => onPress()}
    >
      <Text
        weight="semibold"
        color={isSelected ? 'inverse' : 'primary'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color={isSelected ? 'inverse' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.text },
  subtitle: { fontSize: 12 },
}));
