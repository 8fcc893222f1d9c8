import { useCallback, useMemo, useState } from 'react';

import { useDragController } from './arrange/useDragController';
import { usePlacementActions } from './arrange/usePlacementActions';
import { useRoomViewport } from './useRoomViewport';
import { getRoom } from '../../database/queries/room';
import type { PropId } from '../../domain/room/propCatalog';
import { listPropsAfterAdding } from '../../domain/room/room';
import { useQuery } from '../../store/useQuery';

export const ROOM_TABS = ['shop', 'arrange', 'wallpaper'] as const;
type RoomTab = (typeof ROOM_TABS)[number];

export type RoomEditor = ReturnType<typeof useRoomEditor>;

/** The state that the room and its panel share: the tab, the selected prop and the drag. */
export function useRoomEditor() {
  const room = useQuery(getRoom);
  const viewport = useRoomViewport();
  const [tab, setTab] = useState<RoomTab>('shop');
  const [selectedPropId, setSelectedPropId] = useState<PropId | null>(null);
  const [isSelectionJustPurchased, setIsSelectionJustPurchased] = useState(false);

  const selectProp = useCallback((propId: PropId | null) => {
    setSelectedPropId(propId);
    setIsSelectionJustPurchased(false);
  }, []);

  const placementActions = usePlacementActions(room, selectProp);
  const dragController = useDragController(room, viewport, placementActions);
  const visibleProps = useMemo(() => listPropsAfterAdding(room, selectedPropId), [room, selectedPropId]);

  return {
    room,
    viewport,
    tab,
    selectedPropId,
    isSelectionJustPurchased,
    visibleProps,
    highlightedProp: dragController.drag
      ? undefined
      : visibleProps.find(({ propId }) => propId === selectedPropId),
    placementActions,
    dragController,
    selectProp,
    markSelectionPurchased: () => setIsSelectionJustPurchased(true),
    openTab(nextTab: RoomTab) {
      setTab(nextTab);
      selectProp(null);
    },
  };
}
