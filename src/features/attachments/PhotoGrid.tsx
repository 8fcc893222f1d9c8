import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AttachmentImage } from './AttachmentImage';
import { getAttachmentName, type Attachment } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const CELL_PADDING = 4;

interface PhotoGridProps {
  photos: Attachment[];
  onOpen: (photoIndex: number) => void;
  onRemove: (photo: Attachment) => void;
}

export function PhotoGrid({ photos, onOpen, onRemove }: PhotoGridProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View style={styles.grid}>
      {photos.map((photo, photoIndex) => {
        const name = getAttachmentName(photo);
        return (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              label={t('attachments.open', { name })}
              style={styles.thumbnail}
              onPress={() => onOpen(photoIndex)}
            >
              <AttachmentImage photo={photo} variant="thumbnail" />
            </Touchable>
            <Touchable
              label={t('attachments.remove', { name })}
              style={styles.removeButton}
              onPress={() => onRemove(photo)}
            >
              <View style={styles.removeIcon}>
                <Icon icon={X} size={14} />
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING, paddingVertical: 8 },
  cell: { width: '33.33%', aspectRatio: 1, padding: CELL_PADDING },
  thumbnail: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
}));
