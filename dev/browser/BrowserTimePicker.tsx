import { use } from 'react';

import type { TimePickerProps } from '../../src/services/timePicker';
import { ColorSchemeContext, useColors } from '../../src/ui/theme/useColors';

export function BrowserTimePicker({ label, time, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={label}
      value={time}
      style={{ color: colors.text, background: colors.fill, colorScheme: use(ColorSchemeContext) }}
      onChange={({ target }) => onChange(target.value || time)}
    />
  );
}
