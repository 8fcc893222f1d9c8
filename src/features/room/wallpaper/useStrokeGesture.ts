import { usePanGesture, type PanGestureEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createCellPath } from './createCellPath';
import { listLineCells, type WallpaperCell } from '../../../domain/room/wallpaper';

interface Stroke {
  cells: WallpaperCell[];
  /** The cell under the finger, which can be outside the grid. */
  pointerCell: WallpaperCell;
}

/** Collects a stroke on the UI thread, and calls `onStroke` once when the finger lifts. */
export function useStrokeGesture(cellSize: number, onStroke: (cells: WallpaperCell[]) => void) {
  const stroke = useSharedValue<Stroke | null>(null);
  const strokePath = useSharedValue('');

  function extendStroke({ x, y }: PanGestureEvent): void {
    'worklet';
    const pointerCell = { column: Math.floor(x / cellSize), row: Math.floor(y / cellSize) };
    const previousCell = stroke.get()?.pointerCell;
    if (previousCell?.column === pointerCell.column && previousCell.row === pointerCell.row) return;
    const cells = (stroke.get()?.cells ?? []).concat(listLineCells(previousCell ?? pointerCell, pointerCell));
    stroke.set({ cells, pointerCell });
    strokePath.set(createCellPath(cells));
  }

  function finishStroke(): void {
    'worklet';
    scheduleOnRN(onStroke, stroke.get()?.cells ?? []);
    stroke.set(null);
  }

  const gesture = usePanGesture({
    testID: 'wallpaper-stroke',
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onActivate: extendStroke,
    onUpdate: extendStroke,
    onFinalize: finishStroke,
  });

  return { gesture, strokePath };
}
