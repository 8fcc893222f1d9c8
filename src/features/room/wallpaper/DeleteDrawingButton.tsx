import Trash from 'lucide-react-native/icons/trash';

import { deleteWallpaperDrawing } from '../../../database/commands/roomPreferences';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { IconButton } from '../../../ui/IconButton';
import { useDestructiveConfirmation } from '../../../ui/useDestructiveConfirmation';

export function DeleteDrawingButton({ drawingId, onDeleted }: { drawingId: string; onDeleted: () => void }) {
  const { t } = useLocalization();
  const confirmAction = useDestructiveConfirmation();
  const executeCommand = useExecuteCommand();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('room.wallpaper.deleteTitle'),
      message: t('room.wallpaper.deleteMessage'),
      actionLabel: t('common.delete'),
    });
    if (isConfirmed && executeCommand(deleteWallpaperDrawing, drawingId).isCommitted) onDeleted();
  }

  return <IconButton label={t('room.wallpaper.delete')} icon={Trash} size={22} onPress={confirmDeletion} />;
}
