import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import type { WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { Chip } from '../../../ui/Chip';
import { describeItemTimes } from '../schedule/describeWorkItem';
import { useScheduleTypeLookup } from '../useScheduleTypeLookup';

export type OptionStep = 'time' | 'location' | 'endDate' | 'fee';

interface ItemOptionChipsProps {
  item: WorkItem;
  onOpenStep: (step: OptionStep) => void;
}

/** The optional parts of `item`. A chip shows its value once it has one. */
export function ItemOptionChips({ item, onOpenStep }: ItemOptionChipsProps) {
  const localization = useLocalization();
  const getScheduleType = useScheduleTypeLookup();
  const { t, formatAmount, formatDate } = localization;
  const { startDate, endDate, occurrenceAmount } = item;
  const endDateText =
    endDate > startDate ? t('jobEditor.item.untilDate', { date: formatDate(endDate, startDate) }) : '';
  const feeText = occurrenceAmount === null ? '' : formatAmount(occurrenceAmount);
  const options = [
    {
      label: t('jobEditor.item.time'),
      value: describeItemTimes(item, localization),
      icon: Clock,
      step: 'time',
    },
    { label: t('jobEditor.item.location'), value: item.location.trim(), icon: MapPin, step: 'location' },
    { label: t('jobEditor.item.endDate'), value: endDateText, icon: CalendarRange, step: 'endDate' },
    { label: t('jobEditor.repeat.amounts.occurrence'), value: feeText, icon: Wallet, step: 'fee' },
  ] as const;
  const visibleOptions = options.filter(({ step }) => step !== 'fee' || occurrenceAmount !== null);

  return (
    <View style={styles.chips}>
      {visibleOptions.map(({ label, value, icon, step }) => (
        <Chip
          key={label}
          label={value || label}
          accessibilityLabel={value ? `${label}, ${value}` : label}
          icon={icon}
          tone={getScheduleType(item.typeId).tone}
          isSelected={value !== ''}
          onPress={() => onOpenStep(step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -12, marginBottom: -4 },
});
