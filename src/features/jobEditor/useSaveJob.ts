import { useRef } from 'react';

import { saveJobDraft } from '../../database/commands/jobs';
import type { Job } from '../../domain/job';
import { setWithholdingRate } from '../../domain/jobFee';
import { isEmptyPayment, removePayments } from '../../domain/paymentAmounts';
import { isAffectedByRateChange, type RateAnswer } from '../../domain/rateQuestion';
import { sumTaxAmounts } from '../../domain/tax';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { useExecuteCommand } from '../../store/useExecuteCommand';
import { useStoreState } from '../../store/useStore';

/** Returns a function that stores a job edited from `base`, after the one-time rate question where it applies. */
export function useSaveJob(base: Job, onSaved: () => void): (job: Job) => Promise<void> {
  const { t, formatAmount } = useLocalization();
  const { dialogs, haptics } = useServices();
  const { settings } = useStoreState();
  const executeCommand = useExecuteCommand();
  // It stays set after a commit, because Save can be tapped again while the screen closes.
  const isLocked = useRef(false);

  function askRateQuestion(job: Job) {
    const formatNet = (rate: RateAnswer) =>
      formatAmount(sumTaxAmounts(setWithholdingRate(job, rate).job.payments).netAmount);
    return dialogs.showDialog<RateAnswer>({
      title: t('jobEditor.rateQuestion.title'),
      message: t('jobEditor.rateQuestion.message', {
        newNet: formatNet('business2Percent'),
        oldNet: formatNet('business3Percent'),
      }),
      actions: [
        { id: 'business3Percent', label: t('jobEditor.rateQuestion.keepOldRate'), style: 'cancel' },
        { id: 'business2Percent', label: t('jobEditor.rateQuestion.useNewRate') },
      ],
    });
  }

  function commitJob(draft: Job, rateAnswer?: RateAnswer): boolean {
    return executeCommand(saveJobDraft, { base, draft, rateAnswer }, { message: t('jobEditor.saved') })
      .isCommitted;
  }

  async function confirmAndCommitJob(job: Job): Promise<boolean> {
    if (settings.hasAnsweredRateQuestion || !isAffectedByRateChange(job)) return commitJob(job);
    const rateAnswer = await askRateQuestion(job);
    return rateAnswer !== null && commitJob(setWithholdingRate(job, rateAnswer).job, rateAnswer);
  }

  return async function saveJob(job) {
    if (isLocked.current) return;
    isLocked.current = true;
    if (await confirmAndCommitJob(removePayments(job, isEmptyPayment))) {
      haptics.playSuccess();
      onSaved();
    } else {
      isLocked.current = false;
    }
  };
}
