import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ScrollView } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

interface FailureScreenProps {
  kind: 'startFailed' | 'newerDatabase' | 'unexpectedError';
  error: Error;
  onRetry: () => void;
}

export function FailureScreen({ kind, error, onRetry }: FailureScreenProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        title={t(`shell.failures.${kind}.title`)}
        message={t(`shell.failures.${kind}.message`)}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      />
      <Text selectable variant="caption" color="secondary" align="center" numberOfLines={4}>
        {error.message}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingVertical: 64, paddingHorizontal: SCREEN_MARGIN },
}));
