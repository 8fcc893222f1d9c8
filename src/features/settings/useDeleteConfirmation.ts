import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';

/** Returns a function that shows a Cancel or Delete dialog and resolves to `true` for Delete. */
export function useDeleteConfirmation(): (title: string, message: string) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useLocalization();

  return async function confirmDeletion(title, message) {
    const actionId = await dialogs.showDialog({
      title,
      message,
      actions: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'delete', label: t('common.delete'), style: 'destructive' },
      ],
    });
    return actionId === 'delete';
  };
}
