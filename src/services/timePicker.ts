import type { ClockTime } from '../domain/dates';
import type { Language } from '../domain/language';

/** A wheel that stays in the layout on iOS, and a dialog that opens on mount on Android. */
export interface TimePickerProps {
  label: string;
  time: ClockTime;
  language: Language;
  onChange: (time: ClockTime) => void;
  /** Called when the dialog closes. The caller then unmounts the picker. */
  onClose: () => void;
}
