import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountCard } from './AmountCard';
import { ReceiptDateRow } from './ReceiptDateRow';
import type { ReceiptFormTarget } from './useReceiptForm';
import type { IsoDate } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { AmountInput } from '../../ui/form/AmountInput';
import { FieldError } from '../../ui/form/FieldError';

interface ReceiptFieldsProps {
  kind: ReceiptFormTarget['kind'];
  form: {
    amountText: string;
    amountError?: string;
    date: IsoDate;
    dateError?: string;
    setAmountText: (text: string) => void;
  };
  badge?: ReactNode;
  onPressDate: () => void;
}

export function ReceiptFields({ kind, form, badge, onPressDate }: ReceiptFieldsProps) {
  const { t } = useLocalization();
  const amountLabel = t(`payments.form.${kind}.amount`);
  return (
    <View style={styles.fields}>
      <AmountCard
        label={amountLabel}
        badge={badge}
        footer={
          <ReceiptDateRow label={t(`payments.form.${kind}.date`)} date={form.date} onPress={onPressDate} />
        }
      >
        <AmountInput
          label={amountLabel}
          value={form.amountText}
          error={form.amountError}
          onChangeText={form.setAmountText}
        />
      </AmountCard>
      <FieldError message={form.dateError} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
});
