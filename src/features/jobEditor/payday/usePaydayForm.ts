import { useState } from 'react';

import { useInstalmentAmount } from './useInstalmentAmount';
import type { IsoDate } from '../../../domain/dates';
import { findUndatedPayment, setInstalment, suggestInstalmentAmount } from '../../../domain/instalments';
import { getJobFee, type Job } from '../../../domain/job';
import { createDefaultPayday, type Payday } from '../../../domain/payday';
import type { Payment } from '../../../domain/payment';
import { sortWorkItems } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { describeRefusal } from '../fee/describeFeeError';
import { useReferenceDate } from '../useReferenceDate';

interface PaydayFormOptions {
  /** The payment to change. Without it, the payday goes to the undated part of the fee, or splits the fee. */
  payment?: Payment;
  typeId: string;
  date?: IsoDate;
}

export function usePaydayForm(
  job: Job,
  { payment = findUndatedPayment(job), typeId, date }: PaydayFormOptions,
) {
  const localization = useLocalization();
  const { generateId } = useServices();
  const referenceDate = useReferenceDate();
  const workDate = sortWorkItems(job.workItems).at(-1)?.endDate ?? referenceDate;
  const [newIds] = useState(() => ({ paymentId: generateId(), remainderId: generateId() }));
  const [payday, setPayday] = useState<Payday>(
    payment?.payday ?? (date ? { typeId, kind: 'exact', date } : createDefaultPayday(typeId, workDate)),
  );
  const amountField = useInstalmentAmount(
    payment?.enteredAmount ?? suggestInstalmentAmount(job),
    getJobFee(job),
  );

  const paymentId = payment?.id ?? newIds.paymentId;
  const change = setInstalment(
    job,
    { paymentId, payday, enteredAmount: amountField.amount },
    newIds.remainderId,
  );
  const error = amountField.error ?? (change.refusal && describeRefusal(change.refusal, localization));

  return { paymentId, workDate, payday, setPayday, amountField, error, nextJob: change.job };
}
