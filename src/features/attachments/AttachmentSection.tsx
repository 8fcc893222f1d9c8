import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddAttachmentButtons } from './AddAttachmentButtons';
import { AttachmentRow } from './AttachmentRow';
import { LinkForm } from './LinkForm';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { useAttachmentPicker } from './useAttachmentPicker';
import { createLinkAttachment, type Attachment } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import type { FileStorage } from '../../services/files';
import { useServices } from '../../services/services';
import { FieldError } from '../../ui/form/FieldError';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface AttachmentSectionProps {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
}

/**
 * Edits the attachments of a draft. Keep it mounted for as long as the draft is open: when it unmounts,
 * after a save, a discard or the job's deletion, it deletes the draft's files that no row refers to.
 */
export function AttachmentSection({ attachments, onChange }: AttachmentSectionProps) {
  const { fileStorage, clock, generateId } = useServices();
  const { t } = useLocalization();
  const { isAttaching, errorMessage, pickAttachments } = useAttachmentPicker(attachments, onChange);
  const [editedLinkId, setEditedLinkId] = useState<string | null>(null);
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);

  const availableAttachments = useMemo(
    () => new Set(attachments.filter((attachment) => isAttachmentAvailable(fileStorage, attachment))),
    [attachments, fileStorage],
  );
  const listedAttachments = attachments.filter(({ id }) => id !== editedLinkId);
  const [photos, rowAttachments] = partition(
    listedAttachments,
    (attachment) => attachment.kind === 'photo' && availableAttachments.has(attachment),
  );

  function setLinkUrl(id: string, url: string | null): void {
    const links = url === null ? [] : [createLinkAttachment(id, url, clock.getNow().toMillis())];
    onChange([...listedAttachments, ...links]);
  }

  function removeAttachment({ id }: Attachment): void {
    onChange(attachments.filter((attachment) => attachment.id !== id));
  }

  return (
    <Section
      title={t('attachments.title')}
      value={attachments.length > 0 ? String(attachments.length) : undefined}
    >
      <ListCard>
        {photos.length > 0 && (
          <PhotoGrid photos={photos} onOpen={setOpenPhotoIndex} onRemove={removeAttachment} />
        )}
        {rowAttachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            isAvailable={availableAttachments.has(attachment)}
            onRemove={() => removeAttachment(attachment)}
          />
        ))}
        {editedLinkId !== null ? (
          <LinkForm onChange={(url) => setLinkUrl(editedLinkId, url)} onClose={() => setEditedLinkId(null)} />
        ) : (
          <View style={styles.footer}>
            {attachments.length === 0 && (
              <Text variant="caption" color="secondary" style={styles.hint}>
                {t('attachments.emptyHint')}
              </Text>
            )}
            <AddAttachmentButtons
              isAttaching={isAttaching}
              onAdd={(kind) => (kind === 'link' ? setEditedLinkId(generateId()) : pickAttachments(kind))}
            />
            <FieldError message={errorMessage} />
          </View>
        )}
      </ListCard>
      {openPhotoIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openPhotoIndex} onClose={() => setOpenPhotoIndex(null)} />
      )}
    </Section>
  );
}

function isAttachmentAvailable(fileStorage: FileStorage, { kind, uri }: Attachment): boolean {
  return kind === 'link' || fileStorage.getFileSize(fileStorage.getFileUri('attachments', uri)) !== null;
}

const styles = StyleSheet.create({
  footer: { gap: 6, paddingVertical: 8 },
  hint: { paddingTop: 4 },
});
