import type { IsoDate } from '../dates';
import type { PropId, RoomProp } from './propCatalog';
import { getSale, isSaleOpen } from './sales';

export type Offer =
  | { kind: 'owned' }
  | { kind: 'notOnSale'; startDate: IsoDate }
  | { kind: 'unaffordable'; missingAmount: number }
  | { kind: 'available'; balanceAfterPurchase: number };

export interface OfferContext {
  ownedPropIds: PropId[];
  balance: number;
  koreaDate: IsoDate;
}

/** Decides whether `prop` can be bought. The shop and the purchase command both follow it. */
export function getOffer(prop: RoomProp, { ownedPropIds, balance, koreaDate }: OfferContext): Offer {
  if (ownedPropIds.includes(prop.id)) return { kind: 'owned' };
  const sale = prop.season && getSale(prop.season, koreaDate);
  if (sale && !isSaleOpen(sale, koreaDate)) return { kind: 'notOnSale', startDate: sale.startDate };
  if (balance < prop.price) return { kind: 'unaffordable', missingAmount: prop.price - balance };
  return { kind: 'available', balanceAfterPurchase: balance - prop.price };
}
