import { useLocalization } from '../../i18n/useLocalization';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';

export function CalendarScreen() {
  const { t } = useLocalization();
  return (
    <Screen>
      <TabHeader title={t('shell.tabs.calendar')} />
    </Screen>
  );
}
