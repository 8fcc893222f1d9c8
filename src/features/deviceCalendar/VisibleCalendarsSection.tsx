import { xor } from 'es-toolkit';

import { updateSettings } from '../../database/commands/settings';
import { listVisibleCalendars, type EventCalendar } from '../../domain/deviceEvent';
import { useLocalization } from '../../i18n/useLocalization';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

export function VisibleCalendarsSection({ calendars }: { calendars: EventCalendar[] }) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();
  const { visibleCalendarIds } = useStoreState().settings;
  const visibleIds = listVisibleCalendars(calendars, visibleCalendarIds).map(({ id }) => id);

  function toggleCalendar(calendarId: string) {
    const nextIds = xor(visibleIds, [calendarId]);
    // `null` also shows the calendars that the user adds later.
    executeCommand(updateSettings, {
      visibleCalendarIds: nextIds.length === calendars.length ? null : nextIds,
    });
  }

  return (
    <Section title={t('deviceCalendar.settings.visibleSection')}>
      <ListCard>
        {calendars.map(({ id, title, accountName }) => (
          <SwitchRow
            key={id}
            title={title}
            subtitle={accountName}
            isOn={visibleIds.includes(id)}
            onChange={() => toggleCalendar(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
