import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { JellyProgress } from './jelly/JellyProgress';
import { JellyBalance } from './JellyBalance';
import { ROOM_HEADER_HEIGHT } from './useRoomViewport';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { IconButton } from '../../ui/IconButton';
import { closeScreen } from '../../ui/screen/closeScreen';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

export function RoomHeader({ catName, onRename }: { catName: string | null; onRename: () => void }) {
  const { t } = useLocalization();
  const { balance } = useStoreState().jelly;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <IconButton label={t('common.back')} icon={ChevronLeft} onPress={closeScreen} />
        <Text
          role="heading"
          variant="subheading"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {catName === null ? t('room.title') : t('room.namedTitle', { name: catName })}
        </Text>
        <IconButton
          label={t('room.cat.rename')}
          icon={Pencil}
          size={16}
          color="secondary"
          onPress={onRename}
        />
        <Touchable
          label={t('room.jelly.open', { balance })}
          style={styles.balance}
          onPress={() => router.navigate('/room/jelly')}
        >
          <JellyBalance balance={balance} />
        </Touchable>
      </View>
      <JellyProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: ROOM_HEADER_HEIGHT, paddingHorizontal: SCREEN_MARGIN + 4 },
  titleRow: { height: 52, flexDirection: 'row', alignItems: 'center', marginLeft: -12, marginRight: -4 },
  title: { flexShrink: 1, marginRight: -6 },
  balance: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginLeft: 'auto' },
});
