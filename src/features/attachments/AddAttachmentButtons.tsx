import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ATTACHMENT_KINDS, type AttachmentKind } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/useColors';

const ICONS = { photo: ImageIcon, file: Paperclip, link: Link };

interface AddAttachmentButtonsProps {
  isAttaching: boolean;
  onAdd: (kind: AttachmentKind) => void;
}

export function AddAttachmentButtons({ isAttaching, onAdd }: AddAttachmentButtonsProps) {
  const { t } = useLocalization();
  const colors = useColors();

  if (isAttaching) {
    return (
      <View aria-live="polite" style={styles.row}>
        <ActivityIndicator color={colors.secondaryText} />
        <Text color="secondary">{t('attachments.adding')}</Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {ATTACHMENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`attachments.kinds.${kind}`)}
          accessibilityLabel={t(`attachments.add.${kind}`)}
          icon={ICONS[kind]}
          onPress={() => onAdd(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
});
