import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { ScheduleTypeRow } from './ScheduleTypeRow';
import { reorderScheduleTypes } from '../../../database/commands/scheduleTypes';
import type { ScheduleType } from '../../../domain/scheduleType';
import { useLocalization } from '../../../i18n/useLocalization';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useStoreState } from '../../../store/useStore';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { ListHint } from '../ListHint';

export function ScheduleTypeList({ onSelect }: { onSelect: (scheduleType: ScheduleType) => void }) {
  const { t, formatScheduleTypeName } = useLocalization();
  const { scheduleTypes } = useStoreState();
  const executeCommand = useExecuteCommand();
  // The list keeps a dropped row in its new position until `data` changes, so a failed write remounts it.
  const [failureCount, setFailureCount] = useState(0);
  const [panGesture] = useState(createVerticalPanGesture);

  function moveType(fromIndex: number, toIndex: number) {
    const movedType = scheduleTypes[fromIndex];
    if (!movedType || !scheduleTypes[toIndex]) return;
    const typeIds = reorderItems(scheduleTypes, fromIndex, toIndex).map(({ id }) => id);
    if (!executeCommand(reorderScheduleTypes, typeIds).isCommitted) {
      setFailureCount(failureCount + 1);
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      t('settings.scheduleTypes.position', {
        name: formatScheduleTypeName(movedType),
        position: toIndex + 1,
        total: typeIds.length,
      }),
    );
  }

  return (
    <ReorderableList
      key={failureCount}
      data={scheduleTypes}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ListHint text={t('settings.scheduleTypes.hint')} />}
      renderItem={({ item, index }) => (
        <ScheduleTypeRow
          scheduleType={item}
          onPress={() => onSelect(item)}
          onMove={(step) => moveType(index, index + step)}
        />
      )}
      onReorder={({ from, to }) => moveType(from, to)}
    />
  );
}

/**
 * The list's default gesture also claims horizontal movement, which blocks the iOS back swipe. The list needs
 * a builder gesture, but its `PanGesture` type means the hook's result in gesture-handler 3.
 */
function createVerticalPanGesture(): PanGesture {
  return Gesture.Pan().activeOffsetY([-4, 4]) as unknown as PanGesture;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
