import { DaySheetContent } from './daySheet/DaySheetContent';
import type { CalendarSheet } from './useCalendarSelection';
import type { YearMonth } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { MonthPicker } from '../../ui/calendar/MonthPicker';
import { SheetPanel } from '../../ui/sheet/SheetPanel';
import type { CalendarAccess } from '../deviceCalendar/useDeviceCalendar';

interface CalendarSheetContentProps {
  sheet: CalendarSheet;
  visibleMonth: YearMonth;
  calendarAccess: CalendarAccess;
  onMonthChange: (yearMonth: YearMonth) => void;
  onClose: () => void;
}

export function CalendarSheetContent({
  sheet,
  visibleMonth,
  calendarAccess,
  onMonthChange,
  onClose,
}: CalendarSheetContentProps) {
  const { t } = useLocalization();

  function selectMonth(yearMonth: YearMonth) {
    onMonthChange(yearMonth);
    onClose();
  }

  switch (sheet.kind) {
    case 'day':
      return (
        <DaySheetContent
          key={sheet.date}
          date={sheet.date}
          calendarAccess={calendarAccess}
          onClose={onClose}
        />
      );
    case 'monthPicker':
      return (
        <SheetPanel title={t('dates.chooseMonth')}>
          <MonthPicker selectedMonth={visibleMonth} onSelect={selectMonth} />
        </SheetPanel>
      );
  }
}
