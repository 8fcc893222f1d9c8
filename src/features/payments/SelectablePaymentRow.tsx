import { StyleSheet, View } from 'react-native';

import { AmountRow } from './AmountRow';
import { describePaymentRow } from './describePayment';
import { useIsRowNarrow } from './useIsRowNarrow';
import type { PaymentEntry } from '../../domain/entries';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { CheckIndicator } from '../../ui/Checkbox';

interface SelectablePaymentRowProps {
  payment: PaymentEntry;
  isSelected: boolean;
  onToggle: () => void;
}

/** A payment row that is itself a checkbox. */
export function SelectablePaymentRow({ payment, isSelected, onToggle }: SelectablePaymentRowProps) {
  const texts = describePaymentRow(payment, useStoreState().currentDate, useLocalization());
  const isRowNarrow = useIsRowNarrow();
  return (
    <AmountRow
      {...texts}
      role="checkbox"
      aria-checked={isSelected}
      job={payment.job}
      icon={
        <View style={!isRowNarrow && styles.indicator}>
          <CheckIndicator isChecked={isSelected} tone={payment.job.color} />
        </View>
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  // The width of the avatar that it replaces, so that the text stays in position.
  indicator: { width: 40, alignItems: 'center' },
});
