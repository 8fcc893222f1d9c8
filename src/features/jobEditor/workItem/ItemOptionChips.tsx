import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import type { WorkItem } from '../../../domain/workItem';
import { useLocalization } from '../../../i18n/useLocalization';
import { Chip } from '../../../ui/Chip';
import { describeItemTimes } from '../schedule/describeWorkItem';
import { useScheduleTypeLookup } from '../useScheduleTypeLookup';

interface ItemOptionChipsProps {
  item: WorkItem;
  onOpenStep: (step: 'details' | 'endDate') => void;
}

/** The optional parts of `item`. A chip shows its value once it has one. */
export function ItemOptionChips({ item, onOpenStep }: ItemOptionChipsProps) {
  const localization = useLocalization();
  const getScheduleType = useScheduleTypeLookup();
  const { t, formatDate } = localization;
  const { startDate, endDate } = item;
  const endDateText =
    endDate > startDate ? t('jobEditor.item.untilDate', { date: formatDate(endDate, startDate) }) : '';
  const options = [
    {
      label: t('jobEditor.item.time'),
      value: describeItemTimes(item, localization),
      icon: Clock,
      step: 'details',
    },
    { label: t('jobEditor.item.location'), value: item.location.trim(), icon: MapPin, step: 'details' },
    { label: t('jobEditor.item.endDate'), value: endDateText, icon: CalendarRange, step: 'endDate' },
  ] as const;

  return (
    <View style={styles.chips}>
      {options.map(({ label, value, icon, step }) => (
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
