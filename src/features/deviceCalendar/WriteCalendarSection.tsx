import Info from 'lucide-react-native/icons/info';

import { updateSettings } from '../../database/commands/settings';
import { findWriteCalendar, type EventCalendar } from '../../domain/deviceEvent';
import { useLocalization } from '../../i18n/useLocalization';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';
import { ListCard } from '../../ui/ListCard';
import { Notice } from '../../ui/Notice';
import { RadioRow } from '../../ui/RadioRow';
import { Section } from '../../ui/Section';

export function WriteCalendarSection({ calendars }: { calendars: EventCalendar[] }) {
  const { t } = useLocalization();
  const executeCommand = useExecuteCommand();
  const { writeCalendarId } = useStoreState().settings;
  const writeCalendar = findWriteCalendar(calendars, writeCalendarId);

  if (!writeCalendar) {
    return <Notice icon={Info} tone="expected" message={t('deviceCalendar.noWritableCalendar.title')} />;
  }
  return (
    <Section title={t('deviceCalendar.settings.writeSection')}>
      {writeCalendarId !== null && writeCalendarId !== writeCalendar.id && (
        <Notice
          icon={Info}
          tone="expected"
          message={t('deviceCalendar.settings.writeCalendarRemoved', { title: writeCalendar.title })}
        />
      )}
      <ListCard>
        {calendars
          .filter((calendar) => calendar.isWritable)
          .map(({ id, title, accountName }) => (
            <RadioRow
              key={id}
              title={title}
              subtitle={accountName}
              isSelected={id === writeCalendar.id}
              onPress={() => executeCommand(updateSettings, { writeCalendarId: id })}
            />
          ))}
      </ListCard>
    </Section>
  );
}
