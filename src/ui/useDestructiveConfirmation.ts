import { useLocalization } from '../i18n/useLocalization';
import { useServices } from '../services/services';

interface ConfirmationOptions {
  title: string;
  message: string;
  actionLabel: string;
}

/** Returns a function that offers Cancel and one destructive action, and resolves to `true` for the action. */
export function useDestructiveConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useLocalization();

  return async function confirmAction({ title, message, actionLabel }) {
    const actionId = await dialogs.showDialog({
      title,
      message,
      actions: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'confirm', label: actionLabel, style: 'destructive' },
      ],
    });
    return actionId === 'confirm';
  };
}
