import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../i18n/useLocalization';
import { Icon } from '../../../ui/Icon';
import { JellyIcon } from '../../../ui/JellyIcon';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/tokens';

export function PriceTag({ price, isOwned }: { price: number; isOwned: boolean }) {
  const { t } = useLocalization();
  return (
    <View style={styles.tag}>
      {isOwned ? <Icon icon={Check} size={13} color="received" /> : <JellyIcon size={13} />}
      <Text
        variant="caption"
        weight="bold"
        color={isOwned ? 'received' : 'jelly'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {isOwned ? t('room.shop.owned') : price}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
