import { memo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaleSection } from './SaleSection';
import { ShopGrid } from './ShopGrid';
import { ROOM_PROPS, type PropCategory, type PropId } from '../../../domain/room/propCatalog';
import { listSales } from '../../../domain/room/sales';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';

type ShopCategory = 'limited' | PropCategory;

const SHOP_CATEGORIES: ShopCategory[] = ['limited', 'furniture', 'smallItem', 'wallItem', 'rug'];

export const ShopCatalog = memo(function ShopCatalog({ onSelect }: { onSelect: (propId: PropId) => void }) {
  const { t } = useLocalization();
  const { koreaDate } = useStoreState();
  const bottomInset = useSafeAreaInsets().bottom;
  const [selectedCategory, setSelectedCategory] = useState<ShopCategory>('limited');
  return (
    <>
      <ChipRow>
        {SHOP_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`room.shop.categories.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      <ScrollView
        key={selectedCategory}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: 12 + bottomInset }}
      >
        {selectedCategory === 'limited' ? (
          listSales(koreaDate).map((sale) => (
            <SaleSection key={sale.season} sale={sale} onSelect={onSelect} />
          ))
        ) : (
          <ShopGrid
            columnCount={3}
            roomProps={ROOM_PROPS.filter(({ category, season }) => category === selectedCategory && !season)}
            onSelect={onSelect}
          />
        )}
      </ScrollView>
    </>
  );
});
