import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import type { RecordCounts } from '../../database/queries/backups';
import { groupDigits } from '../../domain/amount';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { Text } from '../../ui/Text';

const RECORD_KINDS = ['jobs', 'scheduleItems', 'receipts', 'attachments'] as const;
const ARROW_SIZE = 14;

interface RecordCountTableProps {
  currentCounts: RecordCounts;
  importedCounts: RecordCounts;
}

export function RecordCountTable({ currentCounts, importedCounts }: RecordCountTableProps) {
  const { t } = useLocalization();
  return (
    <ListCard>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {(['current', 'imported'] as const).map((column) => (
          <Text
            key={column}
            variant="caption"
            weight="semibold"
            color="secondary"
            align="center"
            style={styles.count}
          >
            {t(`backup.import.${column}`)}
          </Text>
        ))}
      </View>
      {RECORD_KINDS.map((kind) => {
        const name = t(`backup.import.counts.${kind}`);
        const current = groupDigits(currentCounts[kind]);
        const imported = groupDigits(importedCounts[kind]);
        const isDecreasing = importedCounts[kind] < currentCounts[kind];
        return (
          <View
            key={kind}
            accessible
            aria-label={t('backup.import.countLabel', { name, current, imported })}
            style={styles.row}
          >
            <Text weight="semibold" style={styles.name}>
              {name}
            </Text>
            <Text color="secondary" align="center" isTabular style={styles.count}>
              {current}
            </Text>
            <Icon icon={ArrowRight} size={ARROW_SIZE} color="secondary" />
            <Text
              weight="bold"
              color={isDecreasing ? 'overdue' : 'primary'}
              align="center"
              isTabular
              style={styles.count}
            >
              {imported}
            </Text>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  headerRow: { justifyContent: 'flex-end', gap: ARROW_SIZE },
  name: { flex: 1 },
  count: { minWidth: 68 },
});
