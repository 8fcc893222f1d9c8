import { uniq } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import type { ClockTime, IsoDate } from '../../domain/dates';
import type { DeviceEvent } from '../../domain/deviceEvent';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { StackScreen } from '../../ui/screen/StackScreen';
import { Text } from '../../ui/Text';

export function ReadOnlyEvent({ event }: { event: DeviceEvent }) {
  const { t, formatDateWithWeekday, formatTime } = useLocalization();
  const { currentDate } = useStoreState();

  function formatDateTime(date: IsoDate, time: ClockTime | null) {
    const dateText = formatDateWithWeekday(date, currentDate);
    return time ? `${dateText} ${formatTime(time)}` : dateText;
  }

  const interval = uniq([
    formatDateTime(event.startDate, event.startTime),
    formatDateTime(event.endDate, event.endTime),
  ]).join(' – ');
  const details = [
    { icon: Clock, text: joinDetails(interval, event.startTime === null && t('deviceCalendar.allDay')) },
    { icon: MapPin, text: event.location },
    { icon: CalendarDays, text: joinDetails(event.calendar.title, event.calendar.accountName) },
  ].filter(({ text }) => text !== '');

  return (
    <StackScreen title={t('deviceCalendar.personalEvent')} dismissKind="close">
      <Text selectable role="heading" variant="title" style={styles.title}>
        {event.title || t('deviceCalendar.untitled')}
      </Text>
      <Card style={styles.card}>
        {details.map(({ icon, text }) => (
          <View key={text} style={styles.detail}>
            <Icon icon={icon} color="secondary" />
            <Text selectable style={styles.detailText}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <Notice icon={Lock} tone="neutral" message={t('deviceCalendar.editor.readOnly')} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  title: { padding: 4 },
  card: { gap: 16 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  detailText: { flex: 1 },
});
