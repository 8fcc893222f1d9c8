import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverdueActions } from './OverdueActions';
import { PaymentButton } from './PaymentButton';
import type { JobListEntry } from '../../database/queries/jobList';
import { findMostUrgentPayment } from '../../domain/mostUrgentPayment';
import { getPaymentState, sumOutstandingAmounts } from '../../domain/payment';
import { sumTaxAmounts } from '../../domain/tax';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { AmountRow } from '../payments/AmountRow';
import { describePaymentRow } from '../payments/describePayment';

interface JobRowProps {
  job: JobListEntry;
  onOpenPayment: (paymentId: string) => void;
}

/** A job with its net, its most urgent payment state, and the amount left when that differs. */
export const JobRow = memo(function JobRow({ job, onOpenPayment }: JobRowProps) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  const payment = findMostUrgentPayment(job.payments);
  const openJob = () => router.navigate(`/job/${job.id}`);

  if (!payment) {
    const statusText = localization.t(
      job.status === 'cancelled' ? 'payments.status.cancelled' : 'jobList.noFee',
    );
    return (
      <AmountRow
        job={job}
        details={job.client}
        amountText=""
        statusText={statusText}
        statusColor="secondary"
        onPress={openJob}
      />
    );
  }

  const state = getPaymentState(payment, currentDate);
  const openPayment = () => onOpenPayment(payment.id);
  const texts = describePaymentRow(payment, currentDate, localization, {
    amount: sumTaxAmounts(job.payments).netAmount,
    outstandingAmount: sumOutstandingAmounts(job.payments),
  });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.content}>
          <AmountRow job={job} {...texts} onPress={openJob} />
        </View>
        {state !== 'overdue' && <PaymentButton jobTitle={job.title} state={state} onPress={openPayment} />}
      </View>
      {state === 'overdue' && <OverdueActions payment={payment} onMarkReceived={openPayment} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
});
