import { getAttachmentName, type Attachment } from '../../domain/attachment';
import { sanitizeFileName } from '../../domain/fileName';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { showToast } from '../../ui/toast/showToast';

/** Hands attachments to other apps, and shows a toast when that fails. */
export function useAttachmentActions() {
  const { fileStorage, sharing, system } = useServices();
  const { t } = useLocalization();
  const reportError = () => showToast({ message: t('attachments.errors.openFailed'), tone: 'error' });

  /** The other app gets a copy, so it shows the original name and cannot change the stored file. */
  async function createNamedCopy(attachment: Attachment): Promise<string> {
    const uri = fileStorage.getFileUri('temporary', sanitizeFileName(getAttachmentName(attachment)));
    await fileStorage.copyFile(fileStorage.getFileUri('attachments', attachment.uri), uri);
    return uri;
  }

  async function openAttachment(attachment: Attachment): Promise<void> {
    if (attachment.kind === 'link') await system.openUrl(attachment.uri);
    else await sharing.previewFile(await createNamedCopy(attachment));
  }

  async function sharePhoto(photo: Attachment): Promise<void> {
    await sharing.shareFile({ uri: await createNamedCopy(photo), mimeType: 'image/*' });
  }

  return {
    openAttachment: (attachment: Attachment) => openAttachment(attachment).catch(reportError),
    sharePhoto: (photo: Attachment) => sharePhoto(photo).catch(reportError),
  };
}
