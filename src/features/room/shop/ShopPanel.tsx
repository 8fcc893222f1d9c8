import { StyleSheet, View } from 'react-native';

import { OfferDetails } from './OfferDetails';
import { ShopCatalog } from './ShopCatalog';
import { purchaseProp } from '../../../database/commands/roomProps';
import { getProp, type PropId } from '../../../domain/room/propCatalog';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { showToast } from '../../../ui/toast/showToast';

interface ShopPanelProps {
  selectedPropId: PropId | null;
  height: number;
  onSelect: (propId: PropId | null) => void;
  onPurchased: () => void;
  onArrange: (propId: PropId) => void;
}

export function ShopPanel({ selectedPropId, height, onSelect, onPurchased, onArrange }: ShopPanelProps) {
  const { t, language } = useLocalization();
  const { haptics } = useServices();
  const executeCommand = useExecuteCommand();

  /** A refused purchase needs no message: the commit refreshes the offer, which then shows the reason. */
  function handlePurchase(propId: PropId): void {
    const result = executeCommand(purchaseProp, propId);
    if (!result.isCommitted || !result.output) return;
    haptics.playSuccess();
    showToast({ message: t('room.shop.purchased', { name: getProp(propId).name[language] }) });
    onPurchased();
  }

  // The catalogue stays mounted under the details, which keeps its category and scroll position.
  return (
    <View style={styles.panel}>
      <View aria-hidden={selectedPropId !== null} style={[styles.panel, selectedPropId && styles.hidden]}>
        <ShopCatalog onSelect={onSelect} />
      </View>
      {selectedPropId && (
        <OfferDetails
          prop={getProp(selectedPropId)}
          height={height}
          onPurchase={() => handlePurchase(selectedPropId)}
          onArrange={() => onArrange(selectedPropId)}
          onClose={() => onSelect(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
