import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Percent from 'lucide-react-native/icons/percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoicePanel } from './ChoicePanel';
import type { ChoiceKey } from './settingChoices';
import { ChoiceRow, LinkRow, WidgetAmountsRow } from './settingRows';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { ListCard } from '../../ui/ListCard';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/sheet/Sheet';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';
import { useBackupStatus } from '../backup/useBackupStatus';

export function SettingsScreen() {
  const { t, formatDate } = useLocalization();
  const { currentDate } = useStoreState();
  const { lastBackupDate, isBackupSuggested } = useBackupStatus();
  const [choiceKey, setChoiceKey] = useState<ChoiceKey | null>(null);
  const closeSheet = () => setChoiceKey(null);
  const backupSubtitle = lastBackupDate
    ? t('settings.backup.lastBackup', { date: formatDate(lastBackupDate, currentDate) })
    : t('settings.backup.noBackup');

  return (
    <Screen>
      <TabHeader title={t('shell.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        {isBackupSuggested && (
          <Notice
            icon={Archive}
            tone="expected"
            message={t('settings.backup.suggestion')}
            value={t('settings.backup.suggestionAction')}
            onPress={() => router.navigate('/settings/backup')}
          />
        )}
        <RowGroup title={t('settings.sections.jobs')}>
          <LinkRow
            icon={ListChecks}
            tone="orange"
            title={t('settings.scheduleTypes.title')}
            href="/settings/schedule-types"
          />
          <LinkRow icon={TagIcon} tone="orange" title={t('settings.tags.title')} href="/settings/tags" />
          <ChoiceRow icon={Percent} tone="orange" choiceKey="defaultWithholdingRate" onOpen={setChoiceKey} />
          <LinkRow
            icon={FileText}
            tone="orange"
            title={t('invoices.sender.title')}
            href="/settings/invoice-sender"
          />
        </RowGroup>
        <RowGroup title={t('settings.sections.schedule')}>
          <LinkRow
            icon={CalendarSync}
            tone="sky"
            title={t('settings.calendars')}
            href="/settings/calendars"
          />
          <ChoiceRow icon={CalendarDays} tone="sky" choiceKey="firstWeekday" onOpen={setChoiceKey} />
          <LinkRow icon={Bell} tone="sky" title={t('settings.reminders')} href="/settings/reminders" />
        </RowGroup>
        <RowGroup title={t('settings.sections.display')}>
          <ChoiceRow icon={Languages} tone="violet" choiceKey="language" onOpen={setChoiceKey} />
          <ChoiceRow icon={SunMoon} tone="violet" choiceKey="colorScheme" onOpen={setChoiceKey} />
          <WidgetAmountsRow />
        </RowGroup>
        <RowGroup title={t('settings.sections.data')}>
          <LinkRow
            icon={Archive}
            tone="teal"
            title={t('settings.backup.title')}
            subtitle={backupSubtitle}
            href="/settings/backup"
          />
          <LinkRow
            icon={ShieldCheck}
            tone="teal"
            title={t('settings.privacy.title')}
            href="/settings/privacy"
          />
        </RowGroup>
      </ScrollView>
      <Sheet onClose={closeSheet}>
        {choiceKey && <ChoicePanel choiceKey={choiceKey} onClose={closeSheet} />}
      </Sheet>
    </Screen>
  );
}

function RowGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title}>
      <ListCard>{children}</ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
