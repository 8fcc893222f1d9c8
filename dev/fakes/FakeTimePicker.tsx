import type { TimePickerProps } from '../../src/services/timePicker';
import { TextInput } from '../../src/ui/form/TextInput';

/** A text input that takes `HH:mm`, for tests. */
export function FakeTimePicker({ label, time, onChange }: TimePickerProps) {
  return <TextInput label={label} value={time} onChangeText={onChange} />;
}
