import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { getClockTime } from '../domain/dates';
import type { TimePickerProps } from '../services/timePicker';

export function TimePicker({ time, language, onChange, onClose }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      locale={language}
      value={DateTime.fromISO(time).toJSDate()}
      onValueChange={(_event, date) => {
        onChange(getClockTime(DateTime.fromJSDate(date)));
        if (Platform.OS === 'android') onClose();
      }}
      onDismiss={onClose}
    />
  );
}
