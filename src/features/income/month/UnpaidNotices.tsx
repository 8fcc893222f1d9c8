import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { MonthTotals } from '../../../domain/monthTotals';
import { useLocalization } from '../../../i18n/useLocalization';
import { Notice } from '../../../ui/Notice';

const NOTICES = [
  {
    totalName: 'earlierOverdueAmount',
    labelKey: 'common.money.earlierOverdue',
    icon: CircleAlert,
    tone: 'overdue',
  },
  { totalName: 'undatedAmount', labelKey: 'common.money.noPayday', icon: CalendarOff, tone: 'expected' },
] as const;

/** Money that is owed outside the selected month. Each notice opens the Unpaid list. */
export function UnpaidNotices({ totals }: { totals: MonthTotals }) {
  const { t, formatAmount } = useLocalization();
  return NOTICES.filter(({ totalName }) => totals[totalName] > 0).map(
    ({ totalName, labelKey, icon, tone }) => (
      <Notice
        key={totalName}
        icon={icon}
        tone={tone}
        message={t(labelKey)}
        value={formatAmount(totals[totalName])}
        onPress={() => router.navigate('/jobs?filter=unpaid')}
      />
    ),
  );
}
