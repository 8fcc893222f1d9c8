import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  /** An amount or an action's name, shown at the end. */
  value?: string;
  tone: ToneName;
  onPress?: () => void;
}

/** A tinted one-sentence banner. With `onPress` it is a button. */
export function Notice({ icon, message, value, tone, onPress }: NoticeProps) {
  const style = [styles.notice, { backgroundColor: useColors().tones[tone].fill }];
  const content = (
    <>
      <Icon icon={icon} size={18} color={tone} />
      <Text variant="caption" weight="semibold" color={tone} style={styles.message}>
        {message}
      </Text>
      {value ? (
        <Text variant="caption" weight="bold" color={tone} isTabular>
          {value}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={value ? `${message}, ${value}` : message} style={style} onPress={() => onPress()}>
      {content}
      <Icon icon={ChevronRight} size={16} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  message: { flex: 1 },
});
