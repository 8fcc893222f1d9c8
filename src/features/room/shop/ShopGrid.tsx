import { chunk, sortBy } from 'es-toolkit';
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
  columnCount: number;
  onSelect: (propId: PropId) => void;
}

/** Cheapest first, with the free starters last. */
export function ShopGrid({ roomProps, columnCount, onSelect }: ShopGridProps) {
  return (
    <View style={styles.grid}>
      {chunk(sortBy(roomProps, ['isStarter', 'price']), columnCount).map((rowProps, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowProps.map((prop) => (
            <View key={prop.id} style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
              <ShopTile prop={prop} onPress={() => onSelect(prop.id)} />
            </View>
          ))}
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
      image={<SpriteThumbnail sprite={getPropSprite(prop.id, 0)} width={64} height={56} />}
      footer={<PriceTag price={prop.price} isOwned={kind === 'owned'} />}
      style={styles.tile}
      cornerIcon={kind === 'notOnSale' ? Lock : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  row: { flexDirection: 'row' },
  tile: { flexGrow: 1, justifyContent: 'space-between', paddingTop: 10, paddingBottom: 8 },
});
