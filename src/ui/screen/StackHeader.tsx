import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { closeScreen } from './closeScreen';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export interface StackHeaderProps {
  title: string;
  /** `close` shows a cross, for an editor; `back` shows a chevron. */
  dismissKind?: 'back' | 'close';
  accessory?: ReactNode;
}

export function StackHeader({ title, dismissKind = 'back', accessory }: StackHeaderProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(`common.${dismissKind}`)}
        icon={dismissKind === 'close' ? X : ChevronLeft}
        onPress={closeScreen}
      />
      <Text
        role="heading"
        variant="subheading"
        weight="bold"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
