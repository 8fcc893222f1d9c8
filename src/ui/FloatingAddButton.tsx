import Plus from 'lucide-react-native/icons/plus';

import { Icon } from './Icon';
import { createThemedStyles } from './theme/createThemedStyles';
import { RADII, SCREEN_MARGIN, SHADOWS } from './theme/tokens';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 54;

/** The height that the button covers at the bottom of its parent. */
export const FLOATING_BUTTON_INSET = BUTTON_SIZE + SCREEN_MARGIN;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <Icon icon={Plus} size={26} color="inverse" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
}));
