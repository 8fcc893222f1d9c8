import { sortBy } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { PriceTag } from './PriceTag';
import { useOffer } from './useOffer';
import type { PropId, RoomProp } from '../../../domain/room/propCatalog';
import { useLocalization } from '../../../i18n/useLocalization';
import { getPropSprite } from '../sprites/sprites';
import { SpriteThumbnail } from '../SpriteThumbnail';
import { Tile } from '../Tile';

const CELL_PADDING = 4;

interface ShopGridProps {
  roomProps: RoomProp[];
  onSelect: (propId: PropId) => void;
}

/** Cheapest first, with the free starters last. */
export function ShopGrid({ roomProps, onSelect }: ShopGridProps) {
  return (
    <View style={styles.grid}>
      {sortBy(roomProps, ['isStarter', 'price']).map((prop) => (
        <View key={prop.id} style={styles.cell}>
          <ShopTile prop={prop} onPress={() => onSelect(prop.id)} />
        </View>
      ))}
    </View>
  );
}

function ShopTile({ prop, onPress }: { prop: RoomProp; onPress: () => void }) {
  const { t, language } = useLocalization();
  const { kind } = useOffer(prop);
  const status =
    kind === 'owned' || kind === 'notOnSale'
      ? t(`room.shop.${kind}`)
      : t('common.jellyAmount', { amount: prop.price });
  return (
    <Tile
      label={`${prop.name[language]}, ${status}`}
      title={prop.name[language]}
      image={<SpriteThumbnail sprite={getPropSprite(prop.id, 0)} width={80} height={58} />}
      footer={<PriceTag price={prop.price} isOwned={kind === 'owned'} />}
      cornerIcon={kind === 'notOnSale' ? Lock : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
});
