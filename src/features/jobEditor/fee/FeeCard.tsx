import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { TaxOptions } from './TaxOptions';
import { TaxTotals } from './TaxTotals';
import { sumTaxAmounts } from '../../../domain/tax';
import { useLocalization } from '../../../i18n/useLocalization';
import { Card } from '../../../ui/Card';
import { AmountInput } from '../../../ui/form/AmountInput';
import type { TextInputProps } from '../../../ui/form/TextInput';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { DraftController } from '../useJobDraft';

/** A longer amount does not fit a small phone at the largest text size. */
const MAX_LARGE_AMOUNT_LENGTH = 11;

interface FeeCardProps {
  draft: DraftController;
  error: string | null;
  inputRef: TextInputProps['ref'];
  onChooseEntryMode: () => void;
}

export function FeeCard({ draft, error, inputRef, onChooseEntryMode }: FeeCardProps) {
  const { t } = useLocalization();
  const { vatMode, payments } = draft.job;
  const isSeriesTotal = payments.some((payment) => payment.settlement !== null);
  const mode = t(vatMode === 'included' ? 'jobEditor.fee.vatIncluded' : 'jobEditor.fee.beforeTax');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text aria-hidden variant="caption" color="secondary" style={styles.label}>
          {t(isSeriesTotal ? 'jobEditor.fee.seriesTotal' : 'jobEditor.fee.label')}
        </Text>
        <Touchable
          label={t('jobEditor.fee.entryMode', { mode })}
          style={styles.modeButton}
          onPress={onChooseEntryMode}
        >
          <Text variant="caption" color="secondary">
            {mode}
          </Text>
          <Icon icon={ChevronDown} size={14} color="secondary" />
        </Touchable>
      </View>
      <AmountInput
        ref={inputRef}
        label={t('jobEditor.fee.label')}
        value={draft.feeText}
        variant={draft.feeText.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'amount'}
        error={error}
        onChangeText={draft.setFeeText}
      />
      <TaxOptions draft={draft} />
      {payments.length > 0 && <TaxTotals amounts={sumTaxAmounts(payments)} vatMode={vatMode} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: -10 },
  label: { flexShrink: 1 },
  modeButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 16,
  },
});
