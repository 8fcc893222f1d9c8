import { countPaymentsConfirmedToday } from '../../../database/queries/room';
import { useQuery } from '../../../store/useQuery';
import { useStoreState } from '../../../store/useStore';

export function useConfirmedPaymentCount(): number {
  const { currentDate, koreaDate } = useStoreState();
  return useQuery(countPaymentsConfirmedToday, currentDate, koreaDate);
}
