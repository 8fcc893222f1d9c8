import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { describeOffer } from './describeOffer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { PriceTag } from './PriceTag';
import { useOffer } from './useOffer';
import type { RoomProp } from '../../../domain/room/propCatalog';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { useAndroidBack } from '../../../ui/screen/useAndroidBack';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADII } from '../../../ui/theme/tokens';
import { PANEL_FOOTER_HEIGHT, PanelFooter } from '../PanelFooter';
import { getPropSprite } from '../sprites/sprites';
import { SpriteThumbnail } from '../SpriteThumbnail';

const PICTURE_WIDTH = 116;
const PICTURE_PADDING = 8;
const CARD_MARGIN_TOP = 6;
const CARD_PADDING = 5;

interface OfferDetailsProps {
  prop: RoomProp;
  height: number;
  onPurchase: () => void;
  onArrange: () => void;
  onClose: () => void;
}

/** The confirmation step of a purchase, shown while the room previews `prop`. */
export function OfferDetails({ prop, height, onPurchase, onArrange, onClose }: OfferDetailsProps) {
  const styles = useStyles();
  const localization = useLocalization();
  const offer = useOffer(prop);
  const { note, actionLabel } = describeOffer(localization, offer, prop.price, useStoreState().koreaDate);
  const pictureHeight = height - PANEL_FOOTER_HEIGHT - CARD_MARGIN_TOP - 2 * CARD_PADDING;
  useAndroidBack(onClose);

  function handleAction(): void {
    if (offer.kind === 'available') onPurchase();
    else if (offer.kind === 'owned') onArrange();
    else router.navigate('/room/jelly');
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Card style={styles.card}>
        <View style={styles.picture}>
          <SpriteThumbnail
            sprite={getPropSprite(prop.id, 0)}
            width={PICTURE_WIDTH - 2 * PICTURE_PADDING}
            height={pictureHeight - 2 * PICTURE_PADDING}
            maxScale={4}
          />
        </View>
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="subheading"
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {prop.name[localization.language]}
          </Text>
          <PriceTag price={prop.price} isOwned={offer.kind === 'owned'} />
          <Text
            variant="caption"
            color={offer.kind === 'unaffordable' ? 'overdue' : 'secondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {note}
          </Text>
        </View>
        <View style={styles.closeButton}>
          <IconButton
            label={localization.t('room.shop.backToShop')}
            icon={X}
            size={20}
            color="secondary"
            onPress={onClose}
          />
        </View>
      </Card>
      <PanelFooter>
        <DoubleTapGuard>
          <Button
            label={actionLabel}
            variant={offer.kind === 'available' ? 'primary' : 'secondary'}
            isDisabled={offer.kind === 'notOnSale'}
            onPress={handleAction}
          />
        </DoubleTapGuard>
      </PanelFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    gap: 14,
    marginTop: CARD_MARGIN_TOP,
    padding: CARD_PADDING,
    paddingRight: 12,
  },
  picture: {
    width: PICTURE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.roomBackground,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  name: { marginRight: 20 },
  closeButton: { position: 'absolute', top: 0, right: 0 },
}));
