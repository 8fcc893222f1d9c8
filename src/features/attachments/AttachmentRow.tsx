import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useAttachmentActions } from './useAttachmentActions';
import { getAttachmentName, splitLinkUrl, type Attachment } from '../../domain/attachment';
import { getFileExtension } from '../../domain/fileName';
import { formatFileSize } from '../../i18n/formatFileSize';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface AttachmentRowProps {
  attachment: Attachment;
  isAvailable: boolean;
  onRemove: () => void;
}

export function AttachmentRow({ attachment, isAvailable, onRemove }: AttachmentRowProps) {
  const { t } = useLocalization();
  const { openAttachment } = useAttachmentActions();
  const name = getAttachmentName(attachment);
  const details = isAvailable ? formatDetails(attachment) : t('attachments.unavailable');
  const titles = (
    <View style={styles.titles}>
      <Text weight="semibold" color={isAvailable ? 'primary' : 'secondary'} numberOfLines={2}>
        {name}
      </Text>
      {details ? (
        <Text variant="caption" color={isAvailable ? 'secondary' : 'overdue'} numberOfLines={1}>
          {details}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={styles.row}>
      {isAvailable ? (
        <Touchable
          label={t('attachments.open', { name })}
          accessibilityHint={details}
          style={styles.content}
          onPress={() => openAttachment(attachment)}
        >
          {attachment.kind === 'link' ? (
            <Avatar content={Link} tone="violet" />
          ) : (
            <Avatar content={FileText} tone="sky" />
          )}
          {titles}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <Avatar content={FileX} tone="neutral" />
          {titles}
        </View>
      )}
      <IconButton
        label={t('attachments.remove', { name })}
        icon={X}
        size={18}
        color="secondary"
        onPress={onRemove}
      />
    </View>
  );
}

/** A link's path, or a file's type and size: `PDF · 2.4 MB`. */
function formatDetails({ kind, uri, sizeBytes }: Attachment): string {
  if (kind === 'link') return splitLinkUrl(uri).path;
  return joinDetails(
    getFileExtension(uri).slice(1).toUpperCase(),
    sizeBytes !== null && formatFileSize(sizeBytes),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  titles: { flex: 1, gap: 1 },
});
