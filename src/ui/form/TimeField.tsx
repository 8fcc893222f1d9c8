import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClockTime } from '../../domain/dates';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services/services';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

interface TimeFieldProps {
  label: string;
  /** Replaces `label` for screen readers, where several fields show the same text. */
  accessibilityLabel?: string;
  time: ClockTime | null;
  /** Set when the picker opens while `time` is `null`. */
  defaultTime?: ClockTime;
  isInitiallyOpen?: boolean;
  onChange: (time: ClockTime) => void;
  /** Makes the time optional, with a button that clears it. */
  onClear?: () => void;
}

/** A row that opens the platform's time picker. */
export function TimeField({
  label,
  accessibilityLabel = label,
  time,
  defaultTime = '10:00',
  isInitiallyOpen = false,
  onChange,
  onClear,
}: TimeFieldProps) {
  const { TimePicker } = useServices();
  const { t, language, formatTime } = useLocalization();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const isPickerVisible = isOpen && time !== null;

  function togglePicker() {
    if (time === null) onChange(defaultTime);
    setIsOpen(!isPickerVisible);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.button}>
          <ListRow
            title={label}
            accessibilityLabel={accessibilityLabel}
            value={time ? formatTime(time) : t('common.notSet')}
            aria-expanded={isPickerVisible}
            trailing={null}
            onPress={togglePicker}
          />
        </View>
        {onClear && time !== null && (
          <IconButton
            label={t('common.clearField', { label: accessibilityLabel })}
            icon={X}
            size={18}
            color="secondary"
            onPress={onClear}
          />
        )}
      </View>
      {isPickerVisible && (
        <TimePicker
          label={accessibilityLabel}
          time={time}
          language={language}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
});
