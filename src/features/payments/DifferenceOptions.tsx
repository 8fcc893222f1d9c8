import Info from 'lucide-react-native/icons/info';

import { listResolutions, type DifferenceResolution, type ReceiptDifference } from '../../domain/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { CheckIndicator } from '../../ui/Checkbox';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

interface DifferenceOptionsProps {
  /** Its `amount` is not 0. */
  difference: ReceiptDifference;
  resolution: DifferenceResolution;
  onChange: (resolution: DifferenceResolution) => void;
}

/** Asks what the difference between the typed amount and the net is. */
export function DifferenceOptions({ difference, resolution, onChange }: DifferenceOptionsProps) {
  const { t, formatAmount } = useLocalization();
  const amount = formatAmount(Math.abs(difference.amount));
  const options = listResolutions(difference);
  if (options.length === 1) {
    return (
      <Notice icon={Info} tone="received" message={t('payments.difference.surplusCounted', { amount })} />
    );
  }

  const isShortfall = difference.amount < 0;
  const selectedOption = options.includes(resolution) ? resolution : 'keep';
  const rate = t(`common.withholdingRates.${difference.matchingRate ?? 'none'}`);
  const textKeys = {
    keep: isShortfall ? 'stillOwed' : 'countInFull',
    writeOff: 'writeOff',
    correctRate: difference.matchingRate === 'none' ? 'removeWithholding' : 'correctRate',
  } as const;

  return (
    <Section
      title={t(`payments.difference.${isShortfall ? 'shortfall' : 'surplus'}`, { amount })}
      color={isShortfall ? 'expected' : 'received'}
    >
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            title={t(`payments.difference.${textKeys[option]}`, { rate })}
            subtitle={t(`payments.difference.${textKeys[option]}Hint`)}
            leading={
              <CheckIndicator
                isChecked={option === selectedOption}
                tone={option === selectedOption ? 'received' : 'neutral'}
              />
            }
            trailing={null}
            onPress={() => onChange(option)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
