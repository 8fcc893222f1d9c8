import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { describeTiming } from './describeTiming';
import type { IsoDate } from '../../../domain/dates';
import type { EventTiming } from '../../../domain/deviceEvent';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import type { CommandResult } from '../../../store/useExecuteCommand';
import { Checkbox } from '../../../ui/Checkbox';
import { Text } from '../../../ui/Text';
import type { ToneName } from '../../../ui/theme/colors';
import { Touchable } from '../../../ui/Touchable';

interface AgendaRowProps {
  title: string;
  details: string;
  timing: EventTiming;
  /** The day that the sheet shows, which `timing` covers. */
  date: IsoDate;
  tone: ToneName;
  isDone: boolean;
  onDoneChange: (isDone: boolean) => CommandResult<void>;
  onPress: () => void;
}

export function AgendaRow({
  title,
  details,
  timing,
  date,
  tone,
  isDone,
  onDoneChange,
  onPress,
}: AgendaRowProps) {
  const { haptics } = useServices();
  const localization = useLocalization();
  const timingLines = describeTiming(timing, date, localization);

  function changeDoneState(isChecked: boolean) {
    if (!onDoneChange(isChecked).isCommitted) return;
    if (isChecked) haptics.playSuccess();
    else haptics.playSelection();
  }

  return (
    <View style={styles.row}>
      <Checkbox
        label={localization.t('calendar.day.markDone', { title })}
        tone={tone}
        isChecked={isDone}
        onChange={changeDoneState}
      />
      <Touchable
        label={compact([title, details, ...timingLines]).join(', ')}
        style={styles.content}
        onPress={onPress}
      >
        <View style={styles.titles}>
          <Text
            weight="semibold"
            color={isDone ? 'secondary' : 'primary'}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <View>
          {timingLines.map((line, index) => (
            <Text
              key={line}
              variant="caption"
              weight={index === 0 ? 'semibold' : 'regular'}
              color={index === 0 && !isDone ? 'primary' : 'secondary'}
              align="right"
            >
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  titles: { flex: 1, gap: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
