import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export interface PaymentAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A row of secondary actions. It wraps when large text makes the labels too wide. */
export function PaymentActions({ actions }: { actions: PaymentAction[] }) {
  const styles = useStyles();
  if (actions.length === 0) return null;

  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          style={[styles.tile, actions.length <= 2 && styles.wideTile]}
          onPress={() => onPress()}
        >
          <Icon icon={icon} size={18} />
          <Text variant="caption" weight="semibold">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 58,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  wideTile: { minWidth: '40%', flexDirection: 'row', gap: 6, paddingVertical: 15 },
}));
