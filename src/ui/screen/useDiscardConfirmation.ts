import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { closeScreen } from './closeScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';

/**
 * Asks before the close button, a back gesture or Android back leaves a screen with `hasUnsavedChanges`.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { dialogs } = useServices();
  const { t } = useLocalization();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, async ({ repeat }) => {
    const actionId = await dialogs.showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [
        { id: 'keep', label: t('common.discard.keep'), style: 'cancel' },
        { id: 'discard', label: t('common.discard.confirm'), style: 'destructive' },
      ],
    });
    if (actionId !== 'discard') return;
    setIsLeaving(true);
    repeat();
  });

  return function closeWithoutConfirmation() {
    setIsLeaving(true);
    disablePrevention();
    closeScreen();
  };
}
