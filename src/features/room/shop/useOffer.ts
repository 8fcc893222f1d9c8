import { getRoom } from '../../../database/queries/room';
import { getOffer, type Offer } from '../../../domain/room/offer';
import type { RoomProp } from '../../../domain/room/propCatalog';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';

export function useOffer(prop: RoomProp): Offer {
  const { ownedPropIds } = useQuery(getRoom);
  const { jelly, koreaDate } = useStoreState();
  return getOffer(prop, { ownedPropIds, balance: jelly.balance, koreaDate });
}
