import Trash from 'lucide-react-native/icons/trash';

import { deleteWallpaperDrawing } from '../../../database/commands/roomPreferences';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { IconButton } from '../../../ui/IconButton';

export function DeleteDrawingButton({ drawingId, onDeleted }: { drawingId: string; onDeleted: () => void }) {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const executeCommand = useExecuteCommand();

  async function confirmDeletion() {
    const actionId = await dialogs.showDialog({
      title: t('room.wallpaper.deleteTitle'),
      message: t('room.wallpaper.deleteMessage'),
      actions: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'delete', label: t('common.delete'), style: 'destructive' },
      ],
    });
    if (actionId === 'delete' && executeCommand(deleteWallpaperDrawing, drawingId).isCommitted) onDeleted();
  }

  return <IconButton label={t('room.wallpaper.delete')} icon={Trash} size={22} onPress={confirmDeletion} />;
}
