import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from './theme/tokens';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight="semibold"
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.fill },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.field - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: SHADOWS.raised },
  label: { fontSize: 14 },
}));
