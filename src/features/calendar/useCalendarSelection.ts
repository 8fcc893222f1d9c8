import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { getYearMonth, isIsoDate, isYearMonth, type IsoDate, type YearMonth } from '../../domain/dates';
import { useStoreState } from '../../store/useStore';

export type CalendarSheet = { kind: 'day'; date: IsoDate } | { kind: 'monthPicker' };

/** Holds the visible month and the open sheet. A link sets them with `?month=` or `?date=`. */
export function useCalendarSelection() {
  const currentMonth = getYearMonth(useStoreState().currentDate);
  // `null` follows the current month, including across midnight.
  const [selectedMonth, setSelectedMonth] = useState<YearMonth | null>(null);
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);

  const showMonth = (yearMonth: YearMonth) => setSelectedMonth(yearMonth === currentMonth ? null : yearMonth);
  const openDay = useCallback((date: IsoDate) => setSheet({ kind: 'day', date }), []);

  const linkTarget = useLinkTarget();
  const [appliedLinkTarget, setAppliedLinkTarget] = useState<string | null>(null);
  if (linkTarget !== appliedLinkTarget) {
    setAppliedLinkTarget(linkTarget);
    if (linkTarget !== null) {
      showMonth(getYearMonth(linkTarget));
      setSheet(isIsoDate(linkTarget) ? { kind: 'day', date: linkTarget } : null);
    }
  }

  return {
    currentMonth,
    visibleMonth: selectedMonth ?? currentMonth,
    sheet,
    showMonth,
    openDay,
    openMonthPicker: () => setSheet({ kind: 'monthPicker' }),
    closeSheet: () => setSheet(null),
  };
}

/** Returns the valid `date` or `month` parameter, then clears it, so that the same link works a second time. */
function useLinkTarget(): IsoDate | YearMonth | null {
  const navigation = useNavigation<{ setParams(parameters: object): void }>();
  const { date, month } = useLocalSearchParams();

  useEffect(() => {
    if (date || month) navigation.setParams({ date: undefined, month: undefined });
  }, [navigation, date, month]);

  if (isIsoDate(date)) return date;
  return isYearMonth(month) ? month : null;
}
