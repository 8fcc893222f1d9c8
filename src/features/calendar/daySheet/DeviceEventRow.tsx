import { AgendaRow } from './AgendaRow';
import { setEventDone } from '../../../database/commands/personalEvents';
import { isEventDone } from '../../../database/queries/doneEventKeys';
import type { IsoDate } from '../../../domain/dates';
import { getOccupiedRange, type DeviceEvent } from '../../../domain/deviceEvent';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useQuery } from '../../../store/useQuery';

interface DeviceEventRowProps {
  event: DeviceEvent;
  date: IsoDate;
  onOpenEvent: (eventKey: string) => void;
}

export function DeviceEventRow({ event, date, onOpenEvent }: DeviceEventRowProps) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();

  return (
    <AgendaRow
      title={event.title || t('deviceCalendar.untitled')}
      details={joinDetails(t('deviceCalendar.personalEvent'), event.location || event.calendar.title)}
      timing={{ ...event, ...getOccupiedRange(event) }}
      date={date}
      tone="neutral"
      isDone={useQuery(isEventDone, event.key)}
      onDoneChange={(isDone) => executeCommand(setEventDone, { eventKey: event.key, isDone })}
      onPress={() => onOpenEvent(event.key)}
    />
  );
}
