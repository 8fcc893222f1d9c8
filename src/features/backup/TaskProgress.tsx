import { ActivityIndicator, View } from 'react-native';

import type { RunningTask } from './useBackupTask';
import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { BUTTON_HEIGHT, RADII } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/useColors';

/** Takes the main button's position and fills from the left as `task` advances. */
export function TaskProgress({ task }: { task: RunningTask }) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocalization();
  const label = t(`backup.progress.${task.name}`);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={task.percent ?? 0}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${task.percent ?? 0}%` }]} />
      <View style={styles.content}>
        <ActivityIndicator color={colors.text} />
        <Text weight="semibold" style={styles.label}>
          {label}
        </Text>
        {task.percent !== null && (
          <Text weight="bold" isTabular>
            {task.percent}%
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADII.button, backgroundColor: colors.fill },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.tones.received.fill },
  content: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingHorizontal: 16,
  },
  label: { flex: 1 },
}));
