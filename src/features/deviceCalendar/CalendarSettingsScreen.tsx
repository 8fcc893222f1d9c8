import { CalendarAccessPrompt } from './CalendarAccessPrompt';
import { useDeviceCalendar } from './useDeviceCalendar';
import { VisibleCalendarsSection } from './VisibleCalendarsSection';
import { WriteCalendarSection } from './WriteCalendarSection';
import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/screen/StackScreen';

export function CalendarSettingsScreen() {
  const { t } = useLocalization();
  const access = useDeviceCalendar();
  const { status, calendars } = access;

  return (
    <StackScreen title={t('deviceCalendar.settings.title')}>
      <CalendarAccessPrompt access={access} />
      {status === 'granted' && calendars.length === 0 && (
        <EmptyState
          title={t('deviceCalendar.settings.noCalendars')}
          message={t('deviceCalendar.noWritableCalendar.message')}
        />
      )}
      {calendars.length > 0 && (
        <>
          <VisibleCalendarsSection calendars={calendars} />
          <WriteCalendarSection calendars={calendars} />
        </>
      )}
    </StackScreen>
  );
}
