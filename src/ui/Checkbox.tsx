import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from './Icon';
import type { ToneName } from './theme/colors';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/useColors';
import { useTransitionDuration } from './theme/useTransitionDuration';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 24;
const TOUCH_PADDING = (MIN_TOUCH_SIZE - CIRCLE_SIZE) / 2;

interface CheckIndicatorProps {
  isChecked: boolean;
  tone: ToneName;
}

interface CheckboxProps extends CheckIndicatorProps {
  label: string;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** It takes 24 points in the layout and has a 44-point touch target. */
export function Checkbox({ label, isChecked, tone, isDisabled, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={styles.touchTarget}
      onPress={() => onChange(!isChecked)}
    >
      <CheckIndicator isChecked={isChecked} tone={tone} />
    </Touchable>
  );
}

/** The circle alone, for a row that is itself the checkbox. */
export function CheckIndicator({ isChecked, tone }: CheckIndicatorProps) {
  const color = useColors().tones[tone].text;
  const transitionDuration = useTransitionDuration();
  return (
    <View style={[styles.circle, styles.outline, { borderColor: color }]}>
      <Animated.View
        style={[
          styles.circle,
          {
            backgroundColor: color,
            opacity: isChecked ? 1 : 0,
            transform: [{ scale: isChecked ? 1 : 0.3 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration,
          },
        ]}
      >
        <Icon icon={Check} size={15} color="inverse" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: TOUCH_PADDING, margin: -TOUCH_PADDING },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: { borderWidth: 2 },
});
