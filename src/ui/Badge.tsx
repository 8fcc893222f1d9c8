import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ToneName } from './theme/colors';
import { RADII } from './theme/tokens';
import { useColors } from './theme/useColors';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: ToneName }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tones[tone].fill }]}>
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 2, paddingHorizontal: 8, borderRadius: RADII.badge },
});
