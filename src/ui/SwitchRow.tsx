import Animated from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { useServices } from '../services/services';
import { createThemedStyles } from './theme/createThemedStyles';
import { RADII, SHADOWS } from './theme/tokens';
import { useTransitionDuration } from './theme/useTransitionDuration';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const transitionDuration = useTransitionDuration();

  function toggleSwitch() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={
        <Animated.View
          style={[
            styles.track,
            isOn && styles.activeTrack,
            { transitionProperty: 'backgroundColor', transitionDuration },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: isOn ? 18 : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </Animated.View>
      }
      onPress={toggleSwitch}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.disabledText,
  },
  activeTrack: { backgroundColor: colors.receivedBar },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: SHADOWS.raised,
  },
}));
