import { router } from 'expo-router';

import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';

export function NotFoundScreen() {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        title={t('shell.notFound.title')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
