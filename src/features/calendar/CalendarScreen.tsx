import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CalendarHeader } from './CalendarHeader';
import { CalendarSheetContent } from './CalendarSheetContent';
import { FirstJobPrompt } from './FirstJobPrompt';
import { MonthPage } from './MonthPage';
import { MonthPager } from './MonthPager';
import { MonthTotalsBar } from './MonthTotalsBar';
import { TODAY_BUTTON_INSET, TodayButton } from './TodayButton';
import { useCalendarSelection } from './useCalendarSelection';
import { hasAnyJob } from '../../database/queries/jobs';
import { addMonths, createDate, getMonthGridRange } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { WeekdayHeader } from '../../ui/calendar/WeekdayHeader';
import { FLOATING_BUTTON_INSET, FloatingAddButton } from '../../ui/FloatingAddButton';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { CalendarAccessNotice } from '../deviceCalendar/CalendarAccessNotice';
import { useDeviceCalendar } from '../deviceCalendar/useDeviceCalendar';

export function CalendarScreen() {
  const { t } = useLocalization();
  const { firstWeekday } = useStoreState().settings;
  const hasJobs = useQuery(hasAnyJob);
  const { currentMonth, visibleMonth, sheet, showMonth, openDay, openMonthPicker, closeSheet } =
    useCalendarSelection();
  // The range includes both neighbouring months, so that their events are there when a swipe starts.
  const calendarAccess = useDeviceCalendar({
    startDate: getMonthGridRange(addMonths(visibleMonth, -1), firstWeekday).startDate,
    endDate: getMonthGridRange(addMonths(visibleMonth, 1), firstWeekday).endDate,
  });

  function openNewJob() {
    router.navigate(
      visibleMonth === currentMonth ? '/job/new' : `/job/new?date=${createDate(visibleMonth, 1)}`,
    );
  }

  return (
    <Screen>
      <CalendarHeader yearMonth={visibleMonth} onMonthChange={showMonth} onPressMonth={openMonthPicker} />
      <MonthTotalsBar yearMonth={visibleMonth} />
      <CalendarAccessNotice access={calendarAccess} style={styles.notice} />
      <View style={styles.grid}>
        <WeekdayHeader firstWeekday={firstWeekday} />
        <MonthPager
          yearMonth={visibleMonth}
          renderPage={(yearMonth, size, isSwiping) => (
            <MonthPage
              {...size}
              {...getCoveredCorner({ hasAddButton: hasJobs, hasTodayButton: yearMonth !== currentMonth })}
              yearMonth={yearMonth}
              deviceEvents={calendarAccess.events}
              onSelectDate={isSwiping ? noop : openDay}
            />
          )}
          onMonthChange={showMonth}
        />
        {visibleMonth !== currentMonth && (
          <TodayButton isBesideAddButton={hasJobs} onPress={() => showMonth(currentMonth)} />
        )}
      </View>
      {!hasJobs && <FirstJobPrompt onPress={openNewJob} />}
      <FloatingAddButton label={t('common.addJob')} onPress={openNewJob} />
      <Sheet onClose={closeSheet}>
        {sheet && (
          <CalendarSheetContent
            sheet={sheet}
            visibleMonth={visibleMonth}
            calendarAccess={calendarAccess}
            onMonthChange={showMonth}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </Screen>
  );
}

/** Returns the corner of the grid that lies under its floating buttons. */
function getCoveredCorner({
  hasAddButton,
  hasTodayButton,
}: {
  hasAddButton: boolean;
  hasTodayButton: boolean;
}) {
  return {
    coveredWidth: hasTodayButton ? TODAY_BUTTON_INSET : FLOATING_BUTTON_INSET,
    coveredHeight: hasAddButton || hasTodayButton ? FLOATING_BUTTON_INSET : 0,
  };
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginBottom: 4 },
  grid: { flex: 1 },
});
