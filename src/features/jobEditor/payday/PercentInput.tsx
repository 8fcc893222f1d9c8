import { StyleSheet, View } from 'react-native';

import { TextInput, type TextInputProps } from '../../../ui/form/TextInput';
import { Text } from '../../../ui/Text';

/** The percent sign is drawn behind the input, after a transparent copy of `value`. */
export function PercentInput({ value, variant, ...inputProps }: TextInputProps) {
  return (
    <View style={styles.container}>
      <Text aria-hidden variant={variant} numberOfLines={1} style={styles.suffix}>
        <Text variant={variant} style={styles.spacer}>
          {value || '0'}
        </Text>
        %
      </Text>
      <TextInput
        {...inputProps}
        value={value}
        variant={variant}
        placeholder="0"
        inputMode="decimal"
        returnKeyType="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  suffix: { position: 'absolute', left: 2, pointerEvents: 'none' },
  spacer: { color: 'transparent' },
});
