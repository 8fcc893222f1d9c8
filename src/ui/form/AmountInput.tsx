import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { regroupTypedAmount } from './regroupTypedAmount';
import { TextInput, type TextInputProps } from './TextInput';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme/tokens';

interface AmountInputProps extends Pick<
  TextInputProps,
  'ref' | 'label' | 'variant' | 'autoFocus' | 'selectTextOnFocus' | 'onBlur'
> {
  /** The text as typed. `validateAmount` or `amountTextSchema` converts it to won. */
  value: string;
  error?: string | null;
  onChangeText: (text: string) => void;
}

/** A large amount with the number pad, the currency unit and its error. */
export function AmountInput({
  value,
  error,
  variant = 'amount',
  onChangeText,
  ...inputProps
}: AmountInputProps) {
  const { t } = useLocalization();
  const isPlainNumber = /^[\d,]*$/.test(value);
  const [prefix, suffix] = isPlainNumber ? t('common.money.amount', { digits: '|' }).split('|') : [];
  const textProps = {
    variant,
    color: value ? 'primary' : 'secondary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    'aria-hidden': true,
  } as const;

  return (
    <View>
      <View style={styles.row}>
        <Text {...textProps}>{prefix}</Text>
        <View style={[styles.row, styles.inputArea]}>
          {/* An invisible copy of `value` moves the suffix to the end of the digits. */}
          <Text {...textProps} numberOfLines={1} style={styles.spacer}>
            {value || '0'}
          </Text>
          <Text {...textProps}>{suffix}</Text>
          <TextInput
            {...inputProps}
            variant={variant}
            value={value}
            placeholder="0"
            inputMode="numeric"
            returnKeyType="done"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.input}
            onChangeText={(text) => onChangeText(regroupTypedAmount(value, text))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  inputArea: { flex: 1 },
  spacer: { flexShrink: 1, marginRight: 2, opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%' },
});
