import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AttachmentImage } from './AttachmentImage';
import { usePhotoGestures, type PhotoGestureHandlers } from './usePhotoGestures';
import { getAttachmentName, type Attachment } from '../../domain/attachment';

export function ZoomablePhoto({ photo, ...handlers }: PhotoGestureHandlers & { photo: Attachment }) {
  const { gesture, animatedStyle } = usePhotoGestures(handlers);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={getAttachmentName(photo)} style={styles.viewport}>
        <Animated.View style={[styles.photo, animatedStyle]}>
          <AttachmentImage photo={photo} variant="full" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});
