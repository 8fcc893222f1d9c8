import type { IsoDate } from '../../../domain/dates';
import type { Offer } from '../../../domain/room/offer';
import type { Localization } from '../../../i18n/localization';

export function describeOffer(
  { t, formatDate }: Localization,
  offer: Offer,
  price: number,
  koreaDate: IsoDate,
) {
  switch (offer.kind) {
    case 'owned':
      return { note: t('room.shop.ownedForever'), actionLabel: t('room.shop.arrange') };
    case 'notOnSale':
      return {
        note: t('room.shop.saleOpens', { date: formatDate(offer.startDate, koreaDate) }),
        actionLabel: t('room.shop.notOnSale'),
      };
    case 'unaffordable':
      return {
        note: t('room.shop.missingJelly', { amount: offer.missingAmount }),
        actionLabel: t('room.shop.earnJelly'),
      };
    case 'available':
      return {
        note: t('room.shop.balanceAfter', { balance: offer.balanceAfterPurchase }),
        actionLabel: t('room.shop.buy', { price }),
      };
  }
}
