import { describePaymentProgress } from './describePaymentProgress';
import { ScheduleRow } from './ScheduleRow';
import { calculatePercent } from '../../../domain/instalments';
import { getJobFee } from '../../../domain/job';
import { getPaymentBalance, type Payment } from '../../../domain/payment';
import { isEmptyPayment } from '../../../domain/paymentAmounts';
import { applyPaymentChange, getUncheckChange, revertPaymentChange } from '../../../domain/receipts';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useStoreState } from '../../../store/useStore';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast/showToast';
import type { EditorPanel } from '../useEditorPanel';
import type { DraftController } from '../useJobDraft';
import { useScheduleTypeLookup } from '../useScheduleTypeLookup';

interface PaymentItemRowProps {
  draft: DraftController;
  payment: Payment;
  onOpenPanel: (panel: EditorPanel) => void;
}

export function PaymentItemRow({ draft, payment, onOpenPanel }: PaymentItemRowProps) {
  const localization = useLocalization();
  const { currentDate } = useStoreState();
  const getScheduleType = useScheduleTypeLookup();
  const { t, formatAmount, formatMonth, formatPayday } = localization;
  const { id: paymentId, payday, settlement } = payment;
  const { name } = getScheduleType(payday?.typeId ?? 'payment');
  const paydayText = formatPayday(payday, currentDate);
  const progress = describePaymentProgress(draft.job, payment, currentDate, localization);
  const isOutstanding = getPaymentBalance(payment, draft.job.status).outstandingAmount > 0;
  const uncheckChange = getUncheckChange(payment);

  function describeShare(): string | null {
    if (settlement) return t('jobEditor.schedule.settles', { month: formatMonth(settlement.workMonth) });
    if (draft.job.payments.length === 1) return null;
    return `${Math.round(calculatePercent(payment.enteredAmount, getJobFee(draft.job)))}%`;
  }

  function undoUncheck() {
    draft.changeJob((job) =>
      job.payments.some(({ id }) => id === paymentId) ? revertPaymentChange(job, payment) : job,
    );
  }

  function uncheckPayment() {
    if (!uncheckChange) return;
    draft.changeJob((job) => applyPaymentChange(job, paymentId, uncheckChange));
    showToast({
      message: t(`payments.toasts.${uncheckChange.kind}`),
      action: { label: t('common.undo'), onPress: undoUncheck },
    });
  }

  return (
    <ScheduleRow
      title={name}
      subtitle={joinDetails(paydayText, describeShare())}
      trailingLabel={joinDetails(formatAmount(payment.netAmount), progress?.text)}
      checkbox={{
        label: t('jobEditor.schedule.markReceived', { item: `${name}, ${paydayText}` }),
        tone: progress?.tone ?? 'expected',
        isChecked: !isOutstanding && !isEmptyPayment(payment),
        isDisabled: !isOutstanding && !uncheckChange,
        onChange: (isChecked) =>
          isChecked ? onOpenPanel({ kind: 'receipts', paymentId }) : uncheckPayment(),
      }}
      onPress={() => onOpenPanel({ kind: 'payday', paymentId })}
    >
      <Text weight="semibold" isTabular>
        {formatAmount(payment.netAmount)}
      </Text>
      {progress && (
        <Text variant="caption" weight="semibold" color={progress.tone}>
          {progress.text}
        </Text>
      )}
    </ScheduleRow>
  );
}
