import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../domain/attachment';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';

interface AttachmentImageProps {
  photo: Attachment;
  /** A `thumbnail` is cropped and downscaled. A `full` image keeps its resolution, for zooming. */
  variant: 'thumbnail' | 'full';
}

/** Fills its parent with `photo`, or with an icon when the file cannot be decoded. */
export function AttachmentImage({ photo, variant }: AttachmentImageProps) {
  const { fileStorage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isThumbnail = variant === 'thumbnail';

  if (hasFailed) {
    return (
      <View style={styles.placeholder}>
        <Icon icon={ImageOff} size={isThumbnail ? 24 : 48} color="secondary" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri: fileStorage.getImageUri(fileStorage.getFileUri('attachments', photo.uri)) }}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      allowDownscaling={isThumbnail}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="none"
      style={styles.image}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
