import { StyleSheet } from 'react-native';

import type { WorkItemForm } from './useWorkItemForm';
import { useLocalization } from '../../../i18n/useLocalization';
import { Card } from '../../../ui/Card';
import { AmountInput } from '../../../ui/form/AmountInput';
import { Text } from '../../../ui/Text';

export function OccurrenceFeeField({ form }: { form: WorkItemForm }) {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      <AmountInput
        label={t('jobEditor.repeat.amounts.occurrence')}
        autoFocus
        selectTextOnFocus
        value={form.feeText}
        error={form.feeError}
        onChangeText={form.setFeeText}
      />
      <Text variant="caption" color="secondary">
        {t('jobEditor.item.feeHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 10 },
});
