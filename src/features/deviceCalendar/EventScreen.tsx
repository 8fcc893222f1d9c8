import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CalendarAccessPrompt } from './CalendarAccessPrompt';
import { EventEditor } from './EventEditor';
import { ReadOnlyEvent } from './ReadOnlyEvent';
import { useDeviceCalendar } from './useDeviceCalendar';
import { isIsoDate } from '../../domain/dates';
import { findWriteCalendar } from '../../domain/deviceEvent';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { EmptyState } from '../../ui/EmptyState';
import { closeScreen } from '../../ui/screen/closeScreen';
import { StackScreen } from '../../ui/screen/StackScreen';

/** `/event?date=…` creates an event on `date`. With `eventKey` it opens that event, which covers `date`. */
export function EventScreen() {
  const { t } = useLocalization();
  const { currentDate, settings } = useStoreState();
  const { date: dateParameter, eventKey } = useLocalSearchParams();
  const date = isIsoDate(dateParameter) ? dateParameter : currentDate;
  const access = useDeviceCalendar({ startDate: date, endDate: date });
  const event = useLastDefined(access.events.find(({ key }) => key === eventKey));
  const writeCalendar = useLastDefined(findWriteCalendar(access.calendars, settings.writeCalendarId));
  const calendar = eventKey ? event?.calendar : writeCalendar;

  if (calendar?.isWritable) return <EventEditor date={date} calendar={calendar} event={event} />;
  if (event) return <ReadOnlyEvent event={event} />;
  return (
    <StackScreen title={t('deviceCalendar.personalEvent')} dismissKind="close">
      <CalendarAccessPrompt access={access} />
      {access.status === 'granted' && (
        <EmptyState
          title={t(eventKey ? 'deviceCalendar.editor.missing' : 'deviceCalendar.noWritableCalendar.title')}
          message={eventKey ? undefined : t('deviceCalendar.noWritableCalendar.message')}
          action={{ label: t('common.back'), variant: 'secondary', onPress: closeScreen }}
        />
      )}
    </StackScreen>
  );
}

/** Keeps the editor and its draft mounted when a later read of the calendars no longer returns `value`. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
