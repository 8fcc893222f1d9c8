import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { listPaymentsReceivedInRange } from '../../database/queries/payments';
import type { IsoDate } from '../../domain/dates';
import { isDepositRecorded } from '../../domain/depositMatching';
import { useLocalization } from '../../i18n/useLocalization';
import { useQuery } from '../../store/useQuery';
import { Notice } from '../../ui/Notice';

/** Warns of a message that is pasted twice, which would otherwise settle a second payment of the same amount. */
export function DuplicateDepositNotice({ amount, date }: { amount: number; date: IsoDate }) {
  const { t } = useLocalization();
  const receivedPayments = useQuery(listPaymentsReceivedInRange, { startDate: date, endDate: date });
  if (!isDepositRecorded(amount, date, receivedPayments)) return null;
  return <Notice icon={CircleAlert} tone="overdue" message={t('deposits.alreadyRecorded')} />;
}
