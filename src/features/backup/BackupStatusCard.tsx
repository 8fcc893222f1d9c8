import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';

import { useBackupStatus } from './useBackupStatus';
import { countDaysBetween } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { Card } from '../../ui/Card';
import { CatImage } from '../../ui/CatImage';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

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
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {formatHeadline()}
          </Text>
          {lastBackupDate !== null && (
            <Text weight="semibold" color={isBackupSuggested ? 'expected' : 'received'}>
              {formatDateWithYear(lastBackupDate)}
            </Text>
          )}
        </View>
        <CatImage scale={3} />
      </View>
      {isBackupSuggested && (
        <Notice icon={ShieldAlert} tone="expected" message={t('backup.status.suggestion')} />
      )}
      <Text>{t('backup.status.explanation')}</Text>
      <Text variant="caption" color="secondary">
        {t('backup.export.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
});
