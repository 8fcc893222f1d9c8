import { clamp, compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { formatUsualDelay } from './formatUsualDelay';
import type { YearGroup } from './useYearGroups';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Localization } from '../../../i18n/localization';
import { useLocalization } from '../../../i18n/useLocalization';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/useColors';
import { Touchable } from '../../../ui/Touchable';

interface GroupRowProps {
  group: YearGroup;
  /** The net amount at which the bar is full. It must be positive. */
  maxNetAmount: number;
  onPress: () => void;
}

export function GroupRow({ group, maxNetAmount, onPress }: GroupRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const localization = useLocalization();
  const { name, tone, income } = group;
  const amountText = localization.formatAmount(income.netAmount);
  const { details, outstandingText } = describeGroup(group, localization);
  const barPercent = clamp((income.netAmount / maxNetAmount) * 100, 0, 100);
  const barColor = tone === 'received' ? colors.receivedBar : colors.tones[tone].text;

  return (
    <Touchable
      label={compact([name, amountText, details, outstandingText]).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.content}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text weight="semibold" isTabular style={styles.trailingText}>
            {amountText}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor: barColor }]} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
          <Text variant="caption" weight="semibold" color="expected" isTabular style={styles.trailingText}>
            {outstandingText}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}

function describeGroup({ grouping, income }: YearGroup, { t, formatAmount }: Localization) {
  const count = income.recordCount;
  const countText = count > 0 ? t('income.year.recordCount', { count }) : t('income.client.noRecords');
  if (grouping !== 'clients') {
    const grossText = t('income.year.grossAmount', { amount: formatAmount(income.grossAmount) });
    return { details: joinDetails(countText, grossText), outstandingText: '' };
  }
  const { usualDelay, outstandingAmount } = income;
  return {
    details: usualDelay ? formatUsualDelay(usualDelay, t) : countText,
    outstandingText:
      outstandingAmount > 0
        ? t('income.client.outstandingAmount', { amount: formatAmount(outstandingAmount) })
        : '',
  };
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -4, paddingVertical: 14 },
  content: { flex: 1, gap: 7 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  trailingText: { marginLeft: 'auto' },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADII.pill },
}));
