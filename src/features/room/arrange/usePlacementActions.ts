import { AccessibilityInfo } from 'react-native';

import { describePlacement } from './describePlacement';
import { addPropToRoom, placeProp, removePlacement } from '../../../database/commands/roomProps';
import { getRoom } from '../../../database/queries/room';
import type { PlacedProp } from '../../../domain/room/placement';
import { getProp, type PropId } from '../../../domain/room/propCatalog';
import { findPlacedProp, type Room } from '../../../domain/room/room';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { useStore } from '../../../store/useStore';
import { showToast } from '../../../ui/toast/showToast';

export type PlacementActions = ReturnType<typeof usePlacementActions>;

/** The writes that dragging and the buttons share. A placed prop becomes the selection. */
export function usePlacementActions(room: Room, onSelect: (propId: PropId | null) => void) {
  const { t, language } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const executeCommand = useExecuteCommand();

  function confirmChange(placedProp: PlacedProp | undefined): void {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(describePlacement(t, placedProp));
    onSelect(placedProp?.propId ?? null);
  }

  function rejectPlacement(reason: 'blocked' | 'noSpace'): void {
    haptics.playError();
    showToast({ message: t(`room.arrange.${reason}`), tone: 'error' });
  }

  /** `placedProp` is `undefined` when a search found no valid placement. */
  function savePlacement(placedProp: PlacedProp | undefined): void {
    if (!placedProp) rejectPlacement('noSpace');
    else if (executeCommand(placeProp, placedProp).isCommitted) confirmChange(placedProp);
  }

  function storeProp(propId: PropId): void {
    if (executeCommand(removePlacement, propId).isCommitted) confirmChange(undefined);
  }

  function addProp(propId: PropId): void {
    const result = executeCommand(addPropToRoom, propId);
    if (!result.isCommitted) return;
    confirmChange(findPlacedProp(store.runQuery(getRoom), propId));
    const names = result.output.map((removedPropId) => getProp(removedPropId).name[language]).join(', ');
    if (names) showToast({ message: t('room.arrange.replaced', { names }) });
  }

  function selectOrPlaceProp(propId: PropId): void {
    if (findPlacedProp(room, propId)) onSelect(propId);
    else addProp(propId);
  }

  return { selectOrPlaceProp, savePlacement, rejectPlacement, storeProp };
}
