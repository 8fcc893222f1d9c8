import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { HeaderCat } from './cat/HeaderCat';
import { JellyBalance } from './JellyBalance';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

/** The cat and the jelly balance in the calendar header. */
export function RoomButton() {
  const { t } = useLocalization();
  const { balance } = useStoreState().jelly;
  return (
    <Touchable
      label={t('room.openRoom', { balance })}
      style={styles.button}
      onPress={() => router.navigate('/room')}
    >
      <HeaderCat />
      <JellyBalance balance={balance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
