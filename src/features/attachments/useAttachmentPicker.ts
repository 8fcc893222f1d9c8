import { useLayoutEffect, useRef, useState } from 'react';

import { attemptCleanup } from './attemptCleanup';
import { DraftClosedError, FileTooLargeError, useDraftFiles } from './useDraftFiles';
import { MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachment';
import { formatFileSize } from '../../i18n/formatFileSize';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { showToast } from '../../ui/toast/showToast';

/** Adds the photos or files that the user picks to `attachments`. One file's failure does not stop the others. */
export function useAttachmentPicker(
  attachments: Attachment[],
  onChange: (attachments: Attachment[]) => void,
) {
  const { filePickers, fileStorage } = useServices();
  const { t } = useLocalization();
  const storeFile = useDraftFiles(attachments);
  const [isAttaching, setIsAttaching] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The user can edit the draft while files are copied.
  const latestProps = useRef({ attachments, onChange });
  useLayoutEffect(() => {
    latestProps.current = { attachments, onChange };
  });

  async function attachPickedFiles(kind: 'photo' | 'file'): Promise<void> {
    const files = await (kind === 'photo'
      ? filePickers.pickPhotos()
      : filePickers.pickFiles({ allowsMultiple: true }));
    const addedAttachments: Attachment[] = [];
    let oversizedCount = 0;
    for (const file of files) {
      try {
        addedAttachments.push(await storeFile(kind, file));
      } catch (error) {
        if (error instanceof FileTooLargeError) oversizedCount += 1;
        reportError(error, file.fileName, oversizedCount);
      }
    }
    if (addedAttachments.length > 0) {
      latestProps.current.onChange([...latestProps.current.attachments, ...addedAttachments]);
    }
    for (const file of files) attemptCleanup(() => fileStorage.deleteFile(file.uri));
  }

  function reportError(error: unknown, name: string, oversizedCount: number): void {
    if (error instanceof FileTooLargeError) {
      const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
      const messageKey = oversizedCount === 1 ? 'tooLarge' : 'severalTooLarge';
      setErrorMessage(t(`attachments.errors.${messageKey}`, { name, limit, oversizedCount }));
    } else if (error instanceof DraftClosedError) {
      showToast({ message: t('attachments.errors.draftClosed'), tone: 'error' });
    } else {
      setErrorMessage(t('attachments.errors.attachFailed'));
    }
  }

  async function pickAttachments(kind: 'photo' | 'file'): Promise<void> {
    setErrorMessage(null);
    setIsAttaching(true);
    await attachPickedFiles(kind).catch(() => setErrorMessage(t('attachments.errors.attachFailed')));
    setIsAttaching(false);
  }

  return { isAttaching, errorMessage, pickAttachments };
}
