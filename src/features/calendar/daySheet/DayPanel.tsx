import type { Href } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { StyleSheet } from 'react-native';

import { DayActions } from './DayActions';
import { DayPaymentSections } from './DayPaymentSections';
import { DeviceEventRow } from './DeviceEventRow';
import { WorkItemRow } from './WorkItemRow';
import { getCalendarRecords } from '../../../database/queries/calendarRecords';
import { listAgendaEntries } from '../../../domain/calendarEntries';
import { isDateInRange, type IsoDate } from '../../../domain/dates';
import { listDayPayments } from '../../../domain/dayPayments';
import { getHolidays } from '../../../domain/holidays';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { CatImage } from '../../../ui/CatImage';
import { ListCard } from '../../../ui/ListCard';
import { Notice } from '../../../ui/Notice';
import { SheetPanel } from '../../../ui/sheet/SheetPanel';
import { Text } from '../../../ui/Text';
import { CalendarAccessNotice } from '../../deviceCalendar/CalendarAccessNotice';
import type { CalendarAccess } from '../../deviceCalendar/useDeviceCalendar';

interface DayPanelProps {
  date: IsoDate;
  calendarAccess: CalendarAccess;
  onAddItem: () => void;
  onOpenPayment: (paymentId: string) => void;
  onOpenRoute: (href: Href) => void;
}

export function DayPanel({ date, calendarAccess, onAddItem, onOpenPayment, onOpenRoute }: DayPanelProps) {
  const { t, language, formatLongDate } = useLocalization();
  const { currentDate } = useStoreState();
  const { workItems, payments } = useQuery(getCalendarRecords, { startDate: date, endDate: date });
  const entries = listAgendaEntries(workItems, calendarAccess.events).filter((entry) =>
    isDateInRange(date, entry),
  );
  const dayPayments = listDayPayments(payments, date);
  const holidayNames = getHolidays(date).map((holiday) => holiday.name[language]);

  const openJob = (jobId: string) => onOpenRoute(`/job/${jobId}?date=${date}`);
  const openEvent = (eventKey: string) => onOpenRoute({ pathname: '/event', params: { date, eventKey } });

  return (
    <SheetPanel
      title={formatLongDate(date, currentDate)}
      accessory={date === currentDate && <Badge label={t('dates.today')} />}
      footer={
        <DayActions
          canAddEvent={calendarAccess.status !== 'denied'}
          onAddEvent={() => onOpenRoute({ pathname: '/event', params: { date } })}
          onAddItem={onAddItem}
        />
      }
    >
      {holidayNames.length > 0 && (
        <Text weight="semibold" color="overdue" style={styles.holidays}>
          {joinDetails(...holidayNames)}
        </Text>
      )}
      {entries.length > 0 && (
        <ListCard>
          {entries.map((entry) =>
            entry.kind === 'workItem' ? (
              <WorkItemRow key={entry.key} item={entry.item} date={date} onOpenJob={openJob} />
            ) : (
              <DeviceEventRow key={entry.key} event={entry.event} date={date} onOpenEvent={openEvent} />
            ),
          )}
        </ListCard>
      )}
      <DayPaymentSections dayPayments={dayPayments} onOpenPayment={onOpenPayment} />
      {entries.length + dayPayments.length === 0 && (
        <Card style={styles.emptyCard}>
          <CatImage scale={2} />
          <Text color="secondary" style={styles.emptyMessage}>
            {t('calendar.day.empty')}
          </Text>
        </Card>
      )}
      <CalendarAccessNotice access={calendarAccess} />
      {calendarAccess.status === 'undetermined' && (
        <Notice
          icon={CalendarPlus}
          tone="neutral"
          message={t('calendar.day.connectCalendars')}
          onPress={() => onOpenRoute('/settings/calendars')}
        />
      )}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  holidays: { marginTop: -8, paddingHorizontal: 4 },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  emptyMessage: { flex: 1 },
});
