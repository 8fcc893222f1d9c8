import { router } from 'expo-router';

import { useLocalization } from '../../i18n/useLocalization';
import { FloatingAddButton } from '../../ui/FloatingAddButton';

export function openNewJob(): void {
  router.navigate('/job/new');
}

export function AddJobButton() {
  const { t } = useLocalization();
  return <FloatingAddButton label={t('common.addJob')} onPress={openNewJob} />;
}
