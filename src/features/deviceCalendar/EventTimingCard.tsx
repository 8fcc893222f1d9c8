import { View } from 'react-native';

import type { DraftTiming } from '../../domain/eventDraft';
import { useLocalization } from '../../i18n/useLocalization';
import { useStoreState } from '../../store/useStore';
import { TimeField } from '../../ui/form/TimeField';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';

const FIELD_PAIRS = [
  { dateField: 'startDate', timeField: 'startTime' },
  { dateField: 'endDate', timeField: 'endTime' },
] as const;

export type DateFieldName = (typeof FIELD_PAIRS)[number]['dateField'];

interface EventTimingCardProps {
  timing: DraftTiming;
  onChange: (changes: Partial<DraftTiming>) => void;
  onPressDate: (dateField: DateFieldName) => void;
}

export function EventTimingCard({ timing, onChange, onPressDate }: EventTimingCardProps) {
  const { t, formatDateWithWeekday } = useLocalization();
  const { currentDate } = useStoreState();
  return (
    <ListCard>
      <SwitchRow
        title={t('deviceCalendar.allDay')}
        isOn={timing.isAllDay}
        onChange={(isAllDay) => onChange({ isAllDay })}
      />
      {FIELD_PAIRS.map(({ dateField, timeField }) => (
        <View key={dateField}>
          <ListRow
            title={t(`deviceCalendar.editor.${dateField}`)}
            value={formatDateWithWeekday(timing[dateField], currentDate)}
            trailing={null}
            onPress={() => onPressDate(dateField)}
          />
          {!timing.isAllDay && (
            <TimeField
              label={t(`deviceCalendar.editor.${timeField}`)}
              time={timing[timeField]}
              onChange={(time) => onChange({ [timeField]: time })}
            />
          )}
        </View>
      ))}
    </ListCard>
  );
}
