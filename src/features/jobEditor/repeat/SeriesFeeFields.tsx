import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import type { SeriesForm } from './useSeriesForm';
import type { Job } from '../../../domain/job';
import { FEE_BASES, getReplaceableFee } from '../../../domain/seriesOptions';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { AmountInput } from '../../../ui/form/AmountInput';
import type { TextInputProps } from '../../../ui/form/TextInput';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';

interface SeriesFeeFieldsProps {
  job: Job;
  form: SeriesForm;
  error: string | null;
  inputRef: TextInputProps['ref'];
  onChoosePayday: () => void;
}

export function SeriesFeeFields({ job, form, error, inputRef, onChoosePayday }: SeriesFeeFieldsProps) {
  const { t, formatAmount, formatMonth, formatPayday } = useLocalization();
  const { currentDate } = useStoreState();
  const { options, setOptions } = form;
  const replaceableFee = getReplaceableFee(job);

  return (
    <>
      <SegmentedControl
        label={t('jobEditor.repeat.feeBasis')}
        options={FEE_BASES.map((value) => ({ value, label: t(`jobEditor.repeat.feeBases.${value}`) }))}
        value={options.feeBasis}
        onChange={(feeBasis) => setOptions({ feeBasis })}
      />
      {options.feeBasis === 'job' ? (
        <Notice icon={Wallet} tone="neutral" message={t('jobEditor.repeat.jobFeeHint')} />
      ) : (
        <ListCard>
          <View style={styles.amount}>
            <Text aria-hidden variant="caption" color="secondary">
              {t(`jobEditor.repeat.amounts.${options.feeBasis}`)}
            </Text>
            <AmountInput
              ref={inputRef}
              label={t(`jobEditor.repeat.amounts.${options.feeBasis}`)}
              value={options.amountText}
              error={error}
              onChangeText={(amountText) => setOptions({ amountText })}
            />
          </View>
          <ListRow
            title={t('jobEditor.repeat.payday', { month: formatMonth(form.plan.item.startDate) })}
            subtitle={t('jobEditor.repeat.paydayHint')}
            value={formatPayday(options.payday, currentDate)}
            onPress={onChoosePayday}
          />
          {replaceableFee > 0 && (
            <SwitchRow
              title={t('jobEditor.repeat.replaceFee', { amount: formatAmount(replaceableFee) })}
              isOn={options.shouldReplaceFee}
              onChange={(shouldReplaceFee) => setOptions({ shouldReplaceFee })}
            />
          )}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingTop: 12, paddingBottom: 8 },
});
