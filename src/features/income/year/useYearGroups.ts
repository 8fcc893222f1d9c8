import { getYearIncome } from '../../../database/queries/yearIncome';
import type { ClientIncome } from '../../../domain/income/clientIncome';
import type { IncomeGroup } from '../../../domain/income/incomeRecords';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import type { ToneName } from '../../../ui/theme/colors';

export const GROUPINGS = ['months', 'tags', 'clients'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** A month, tag or client, with what its row shows. */
export type YearGroup = { name: string; tone: ToneName } & (
  { grouping: 'months' | 'tags'; income: IncomeGroup } | { grouping: 'clients'; income: ClientIncome }
);

export function useYearGroups(year: number, grouping: Grouping): YearGroup[] {
  const { t, formatMonth } = useLocalization();
  const { tags, currentDate } = useStoreState();
  const yearIncome = useQuery(getYearIncome, year, currentDate);

  switch (grouping) {
    case 'months':
      return yearIncome.months.map((income) => ({
        grouping,
        income,
        name: formatMonth(income.key),
        tone: 'received',
      }));
    case 'tags':
      return yearIncome.tags.map((income) => {
        const tag = tags.find(({ id }) => id === income.key);
        return { grouping, income, name: tag?.name ?? t('income.year.noTag'), tone: tag?.color ?? 'neutral' };
      });
    case 'clients':
      return yearIncome.clients.map((income) => ({
        grouping,
        income,
        name: income.name || t('income.client.none'),
        tone: (income.name && income.color) || 'neutral',
      }));
  }
}
