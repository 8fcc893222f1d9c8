import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import { useBackupStatus } from './useBackupStatus';
import { countDaysBetween } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Card } from '../../ui/Card';
import { CatImage } from '../../ui/CatImage';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const FACTS = [
  { name: 'onlyCopy', icon: Smartphone },
  { name: 'contents', icon: Archive },
  { name: 'privacy', icon: LockOpen },
] as const;

export function BackupStatusCard() {
  const { t, formatDateWithYear } = useLocalization();
  const { currentDate } = useStoreState();
  const { lastBackupDate, isBackupSuggested } = useBackupStatus();

  function formatHeadline(): string {
    if (lastBackupDate === null) return t('backup.status.none');
    const count = countDaysBetween(lastBackupDate, currentDate);
    return count > 0 ? t('backup.status.daysAgo', { count }) : t('backup.status.today');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="secondary">
            {t('backup.status.lastBackup')}
          </Text>
          <Text role="heading" variant="title">
            {formatHeadline()}
          </Text>
          {lastBackupDate !== null && (
            <Text variant="caption" weight="semibold" color={isBackupSuggested ? 'expected' : 'received'}>
              {formatDateWithYear(lastBackupDate)}
            </Text>
          )}
        </View>
        <CatImage scale={3} />
      </View>
      {isBackupSuggested ? (
        <Notice icon={ShieldAlert} tone="expected" message={t('backup.status.suggestion')} />
      ) : (
        <Divider />
      )}
      {FACTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} size={18} color="secondary" />
          <Text color="secondary" style={styles.texts}>
            {t(`backup.facts.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
