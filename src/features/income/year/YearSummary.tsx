import { StyleSheet, View } from 'react-native';

import { ExportButton } from './ExportButton';
import { TaxTable } from './TaxTable';
import { getYearIncome } from '../../../database/queries/yearIncome';
import { getYear } from '../../../domain/dates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { Card } from '../../../ui/Card';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { Headline } from '../Headline';

interface YearSummaryProps {
  year: number;
  onSelectYear: (year: number) => void;
}

export function YearSummary({ year, onSelectYear }: YearSummaryProps) {
  const { t } = useLocalization();
  const { currentDate } = useStoreState();
  const income = useQuery(getYearIncome, year, currentDate);
  const currentYear = getYear(currentDate);
  const period = t('dates.year', { year });
  const resetAction = { label: t('income.year.current'), onPress: () => onSelectYear(currentYear) };

  return (
    <>
      <Headline
        label={t('income.receivedIn', { period })}
        amount={income.total.netAmount}
        resetAction={year === currentYear ? null : resetAction}
      />
      <Card style={styles.card}>
        <Stepper
          previousLabel={t('dates.previousYear')}
          nextLabel={t('dates.nextYear')}
          onStep={(step) => onSelectYear(year + step)}
        >
          <Text weight="semibold" aria-live="polite">
            {period}
          </Text>
        </Stepper>
        <View style={styles.content}>
          <TaxTable amounts={income.total} />
          <Text variant="caption" color="secondary">
            {t('income.year.disclaimer')}
          </Text>
          {income.months.length > 0 && <ExportButton year={year} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  content: { gap: 10, paddingHorizontal: 12, paddingBottom: 12 },
});
