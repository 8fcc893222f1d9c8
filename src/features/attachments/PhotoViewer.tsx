import { clamp } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAttachmentActions } from './useAttachmentActions';
import { ZoomablePhoto } from './ZoomablePhoto';
import { getAttachmentName, type Attachment } from '../../domain/attachment';
import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { ColorSchemeContext } from '../../ui/theme/useColors';
import { ToastHost } from '../../ui/toast/ToastHost';

interface PhotoViewerProps {
  photos: Attachment[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen viewer, dark in either colour scheme. It is its own window, with its own gesture root and toasts. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useLocalization();
  const { sharePhoto } = useAttachmentActions();
  const insets = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const photo = photos[photoIndex];
  if (!photo) return null;

  const stepPhoto = (step: number) => setPhotoIndex(clamp(photoIndex + step, 0, lastIndex));

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView>
          <Screen style={{ paddingBottom: insets.bottom }}>
            <View style={styles.toolbar}>
              <IconButton label={t('common.close')} icon={X} onPress={onClose} />
              <Text role="heading" weight="semibold" align="center" numberOfLines={1} style={styles.title}>
                {getAttachmentName(photo)}
              </Text>
              <IconButton
                label={t('attachments.viewer.share')}
                icon={Share}
                size={22}
                onPress={() => sharePhoto(photo)}
              />
            </View>
            <ZoomablePhoto key={photo.id} photo={photo} onStep={stepPhoto} onDismiss={onClose} />
            <View style={styles.toolbar}>
              {photos.length > 1 && (
                <>
                  <IconButton
                    label={t('attachments.viewer.previous')}
                    icon={ChevronLeft}
                    isDisabled={photoIndex === 0}
                    onPress={() => stepPhoto(-1)}
                  />
                  <Text aria-live="polite" color="secondary" align="center" isTabular style={styles.title}>
                    {t('attachments.viewer.position', { number: photoIndex + 1, total: photos.length })}
                  </Text>
                  <IconButton
                    label={t('attachments.viewer.next')}
                    icon={ChevronRight}
                    isDisabled={photoIndex === lastIndex}
                    onPress={() => stepPhoto(1)}
                  />
                </>
              )}
            </View>
          </Screen>
          <ToastHost topOffset={insets.top + 8} />
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1 },
});
