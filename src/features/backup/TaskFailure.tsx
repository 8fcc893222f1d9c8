import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { FailedTask } from './useBackupTask';
import { groupDigits } from '../../domain/amount';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';
import { MAX_ATTACHMENT_COUNT, MAX_DATABASE_BYTES, MAX_TOTAL_BYTES } from '../../domain/backupManifest';
import { formatFileSize } from '../../i18n/formatFileSize';
import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII } from '../../ui/theme/tokens';

const FORMATTED_LIMITS = {
  total: formatFileSize(MAX_TOTAL_BYTES),
  database: formatFileSize(MAX_DATABASE_BYTES),
  attachment: formatFileSize(MAX_ATTACHMENT_BYTES),
  fileCount: groupDigits(MAX_ATTACHMENT_COUNT),
};

export function TaskFailure({ task, onDismiss }: { task: FailedTask; onDismiss: () => void }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const title = t(`backup.failures.${task.name}`);
  const message = `${t(`backup.reasons.${task.reason}`, FORMATTED_LIMITS)} ${t('backup.failures.dataUnchanged')}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View style={styles.banner}>
      <View accessible role="alert" style={styles.texts}>
        <Text weight="bold" color="overdue">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <IconButton label={t('common.close')} icon={X} size={18} color="overdue" onPress={onDismiss} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.tones.overdue.fill },
  texts: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
}));
