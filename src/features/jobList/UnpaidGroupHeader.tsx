import { StyleSheet, View } from 'react-native';

import { getYear, getYearMonth, type IsoDate } from '../../domain/dates';
import type { UnpaidGroup } from '../../domain/unpaidGroups';
import type { Localization } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { SectionHeader } from '../../ui/Section';

export function UnpaidGroupHeader({ group }: { group: UnpaidGroup }) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatGroupTitle(group, currentDate, localization)}
        value={localization.formatAmount(group.outstandingAmount)}
        color={group.key === 'overdue' ? 'overdue' : 'secondary'}
      />
    </View>
  );
}

function formatGroupTitle(
  { key }: UnpaidGroup,
  currentDate: IsoDate,
  { t, formatMonth, formatYearMonth }: Localization,
): string {
  if (key === 'overdue') return t('common.money.overdue');
  if (key === 'undated') return t('common.money.noPayday');
  if (key === getYearMonth(currentDate)) return t('jobList.laterInMonth', { month: formatMonth(key) });
  return getYear(key) === getYear(currentDate) ? formatMonth(key) : formatYearMonth(key);
}

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingBottom: 8 },
});
