import { router } from 'expo-router';

import { useLocalization } from '../../i18n/useLocalization';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/screen/StackScreen';

export function MissingJobScreen() {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('jobEditor.editTitle')} dismissKind="close">
      <EmptyState
        title={t('jobEditor.missing.title')}
        message={t('jobEditor.missing.message')}
        action={{ label: t('jobEditor.missing.action'), onPress: () => router.dismissTo('/jobs') }}
      />
    </StackScreen>
  );
}
