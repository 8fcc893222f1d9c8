import { StyleSheet, View } from 'react-native';

import { SaleCountdown } from './SaleCountdown';
import { ShopGrid } from './ShopGrid';
import { ROOM_PROPS, type PropId } from '../../../domain/room/propCatalog';
import { isSaleOpen, type Sale } from '../../../domain/room/sales';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../ui/theme/tokens';

export function SaleSection({ sale, onSelect }: { sale: Sale; onSelect: (propId: PropId) => void }) {
  const { t, formatDate } = useLocalization();
  const { koreaDate } = useStoreState();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          role="heading"
          weight="bold"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {t(`room.shop.seasons.${sale.season}`)}
        </Text>
        {isSaleOpen(sale, koreaDate) ? (
          <SaleCountdown endDate={sale.endDate} />
        ) : (
          <Badge label={t('room.shop.opensOn', { date: formatDate(sale.startDate, koreaDate) })} />
        )}
      </View>
      <ShopGrid
        columnCount={4}
        roomProps={ROOM_PROPS.filter(({ season }) => season === sale.season)}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingBottom: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  title: { flex: 1 },
});
