import { StyleSheet, View } from 'react-native';

import { PercentInput } from './PercentInput';
import { AMOUNT_UNITS, type InstalmentAmount } from './useInstalmentAmount';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { Card } from '../../../ui/Card';
import { AmountInput } from '../../../ui/form/AmountInput';
import { FieldError } from '../../../ui/form/FieldError';
import type { TextInputProps } from '../../../ui/form/TextInput';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';

interface InstalmentFieldProps {
  field: InstalmentAmount;
  /** True when the job has no fee yet, so that the field asks for it. */
  isWholeFee: boolean;
  autoFocus: boolean;
  summary: string;
  error: string | null;
  inputRef: TextInputProps['ref'];
}

export function InstalmentField({
  field,
  isWholeFee,
  autoFocus,
  summary,
  error,
  inputRef,
}: InstalmentFieldProps) {
  const { t, formatAmount } = useLocalization();
  const label = t(isWholeFee ? 'jobEditor.fee.label' : 'jobEditor.payday.amount');
  const isPercent = field.unit === 'percent';
  const inputProps = {
    label,
    variant: 'heading',
    value: field.text,
    selectTextOnFocus: true,
    onChangeText: field.changeText,
  } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.input}>
          <Text variant="caption" color="secondary" style={styles.label}>
            {joinDetails(label, isPercent && formatAmount(field.amount))}
          </Text>
          {isPercent ? (
            <PercentInput {...inputProps} ref={inputRef} autoFocus />
          ) : (
            <AmountInput {...inputProps} ref={inputRef} autoFocus={autoFocus} />
          )}
        </View>
        {!isWholeFee && (
          <SegmentedControl
            label={t('jobEditor.payday.unit')}
            options={AMOUNT_UNITS.map((value) => ({ value, label: t(`jobEditor.payday.units.${value}`) }))}
            value={field.unit}
            style={styles.units}
            onChange={field.changeUnit}
          />
        )}
      </View>
      {summary ? (
        <Text variant="caption" color="secondary" aria-live="polite">
          {summary}
        </Text>
      ) : null}
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  input: { flexGrow: 1, flexBasis: 170 },
  label: { marginBottom: -6 },
  units: { width: 104 },
});
