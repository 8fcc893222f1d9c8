import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Info from 'lucide-react-native/icons/info';

import type { ManualAllocations } from './useManualAllocations';
import { useLocalization } from '../../i18n/useLocalization';
import { Notice } from '../../ui/Notice';

/** What becomes of the difference between the deposit and the selected payments. */
export function DifferenceNotice({ manual }: { manual: ManualAllocations }) {
  const { t, formatAmount } = useLocalization();
  const { allocations, difference, isWrittenOff, canWriteOff, toggleWriteOff } = manual;
  const amount = formatAmount(Math.abs(difference));

  if (allocations.length === 0 || difference === 0) return null;
  if (difference > 0) {
    return (
      <Notice icon={Info} tone="received" message={t('payments.difference.surplusCounted', { amount })} />
    );
  }
  if (isWrittenOff) {
    return (
      <Notice
        icon={CircleSlash}
        tone="neutral"
        message={t('deposits.manual.writtenOff', { amount })}
        value={t('deposits.manual.keepOwed')}
        onPress={toggleWriteOff}
      />
    );
  }
  const writeOffAction = canWriteOff && { value: t('payments.actions.writeOff'), onPress: toggleWriteOff };
  return (
    <Notice
      icon={Info}
      tone="expected"
      message={t('deposits.manual.shortfall', { amount })}
      {...writeOffAction}
    />
  );
}
