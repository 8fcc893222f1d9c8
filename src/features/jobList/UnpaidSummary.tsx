import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

interface UnpaidSummaryProps {
  totalAmount: number;
  canStartSelection: boolean;
  onStartSelection: () => void;
}

export function UnpaidSummary({ totalAmount, canStartSelection, onStartSelection }: UnpaidSummaryProps) {
  const { t, formatAmount } = useLocalization();
  const label = t('jobList.totalOwed');
  const amountText = formatAmount(totalAmount);
  return (
    <View style={styles.row}>
      <View accessible aria-label={`${label}, ${amountText}`}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="title">{amountText}</Text>
      </View>
      {canStartSelection && (
        <Chip label={t('jobList.selection.start')} icon={ListChecks} onPress={onStartSelection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingTop: 4,
    paddingLeft: 4,
  },
});
