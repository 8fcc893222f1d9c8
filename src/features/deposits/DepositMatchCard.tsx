import Percent from 'lucide-react-native/icons/percent';
import { View } from 'react-native';

import type { DepositMatch } from '../../domain/depositMatching';
import { joinDetails } from '../../i18n/joinDetails';
import { useLocalization } from '../../i18n/useLocalization';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { CheckIndicator } from '../../ui/Checkbox';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { Touchable } from '../../ui/Touchable';
import { AllocationRow } from '../payments/AllocationRow';

interface DepositMatchCardProps {
  match: DepositMatch;
  hasSender: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DepositMatchCard({ match, hasSender, isSelected, onPress }: DepositMatchCardProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  const { allocations, correctedRate, isFromClient } = match;
  const countText = t('deposits.match.paymentCount', { count: allocations.length });
  const title = joinDetails(match.client, allocations.length > 1 && countText) || countText;
  const senderText =
    hasSender && t(isFromClient ? 'deposits.match.sameSender' : 'deposits.match.otherSender');
  const rateText =
    correctedRate &&
    t(correctedRate === 'none' ? 'deposits.match.removeWithholding' : 'deposits.match.correctRate', {
      rate: t(`common.withholdingRates.${correctedRate}`),
    });

  return (
    <Touchable
      role="radio"
      label={[title, ...allocations.map(({ payment }) => payment.job.title)].join(', ')}
      accessibilityHint={joinDetails(senderText, rateText)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.header}>
          <CheckIndicator isChecked={isSelected} tone={isSelected ? 'received' : 'neutral'} />
          <View style={styles.titles}>
            <Text weight="bold" style={styles.title}>
              {title}
            </Text>
            {senderText ? <Badge label={senderText} tone={isFromClient ? 'received' : 'expected'} /> : null}
          </View>
        </View>
        <Divider />
        <View style={styles.rows}>
          {allocations.map((allocation) => (
            <AllocationRow key={allocation.payment.id} allocation={allocation} />
          ))}
        </View>
        {rateText ? (
          <View style={styles.notice}>
            <Notice icon={Percent} tone="expected" message={rateText} />
          </View>
        ) : null}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  selectedCard: { borderColor: colors.receivedBar },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  title: { flexShrink: 1 },
  rows: { paddingVertical: 6 },
  notice: { paddingBottom: 14 },
}));
