import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { isPresetTypeId, type ScheduleType } from '../../../domain/scheduleType';
import { joinDetails } from '../../../i18n/joinDetails';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Touchable } from '../../../ui/Touchable';

interface ScheduleTypeRowProps {
  scheduleType: ScheduleType;
  onPress: () => void;
  /** Called by the handle's screen reader actions. */
  onMove: (step: -1 | 1) => void;
}

export function ScheduleTypeRow({ scheduleType, onPress, onMove }: ScheduleTypeRowProps) {
  const { t, formatScheduleTypeName } = useLocalization();
  const { haptics } = useServices();
  const dragRow = useReorderableDrag();
  const name = formatScheduleTypeName(scheduleType);

  function startDrag() {
    haptics.playSelection();
    dragRow();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={joinDetails(
            isPresetTypeId(scheduleType.id) && t('settings.scheduleTypes.preset'),
            scheduleType.isPayment && t('settings.scheduleTypes.isPayment'),
          )}
          leading={<Avatar content={name} tone={scheduleType.color} />}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <Touchable
        label={t('settings.scheduleTypes.reorder', { name })}
        accessibilityActions={[
          { name: 'moveUp', label: t('settings.scheduleTypes.moveUp') },
          { name: 'moveDown', label: t('settings.scheduleTypes.moveDown') },
        ]}
        style={styles.handle}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        // Without this handler, a VoiceOver double tap sends a touch that starts a drag and never ends it.
        onAccessibilityTap={onPress}
        onPressIn={startDrag}
      >
        <Icon icon={GripVertical} color="secondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginTop: 8, paddingVertical: 0, paddingLeft: 12, paddingRight: 0 },
  content: { flex: 1 },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
