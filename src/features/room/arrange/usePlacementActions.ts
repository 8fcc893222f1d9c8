import { AccessibilityInfo } from 'react-native';

import { describePlacement } from './describePlacement';
import { placeProp, removePlacement } from '../../../database/commands/roomProps';
import type { PlacedProp } from '../../../domain/room/placement';
import { findFreePlacement } from '../../../domain/room/placementSearch';
import type { PropId } from '../../../domain/room/propCatalog';
import { findPlacedProp, type Room } from '../../../domain/room/room';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';
import { showToast } from '../../../ui/toast/showToast';

export type PlacementActions = ReturnType<typeof usePlacementActions>;

/** The writes that dragging and the buttons share. A placed prop becomes the selection. */
export function usePlacementActions(room: Room, onSelect: (propId: PropId | null) => void) {
  const { t } = useLocalization();
  const { haptics } = useServices();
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

  function selectOrPlaceProp(propId: PropId): void {
    if (findPlacedProp(room, propId)) onSelect(propId);
    else savePlacement(findFreePlacement(room.placedProps, propId));
  }

  return { selectOrPlaceProp, savePlacement, rejectPlacement, storeProp };
}
