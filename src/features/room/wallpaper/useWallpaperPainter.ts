import { useRef, useState } from 'react';

import { saveWallpaperDrawing } from '../../../database/commands/roomPreferences';
import {
  createPaintHistory,
  recordPaintStep,
  redoPaintStep,
  undoPaintStep,
  type PaintHistory,
} from '../../../domain/room/paintHistory';
import {
  fillRegion,
  paintCells,
  WALLPAPER_PALETTE,
  type Wallpaper,
  type WallpaperCell,
} from '../../../domain/room/wallpaper';
import { isWallpaperPatternId } from '../../../domain/room/wallpaperPatterns';
import { useServices } from '../../../services/services';
import { useExecuteCommand } from '../../../store/useExecuteCommand';

type PaintTool = 'brush' | 'fill';
export type WallpaperPainter = ReturnType<typeof useWallpaperPainter>;

const INITIAL_COLOR_INDEX = WALLPAPER_PALETTE.findIndex(({ name }) => name === 'rose');

/** Stores the drawing after every step. Painting on a starter pattern creates a new drawing. */
export function useWallpaperPainter(initialWallpaper: Wallpaper) {
  const executeCommand = useExecuteCommand();
  const { generateId } = useServices();
  const [drawingId] = useState(() =>
    isWallpaperPatternId(initialWallpaper.id) ? generateId() : initialWallpaper.id,
  );
  const [history, setHistory] = useState(createPaintHistory(initialWallpaper.pixels));
  const [tool, setTool] = useState<PaintTool>('brush');
  const [colorIndex, setColorIndex] = useState(INITIAL_COLOR_INDEX);
  const [isSaved, setIsSaved] = useState(true);
  // The UI thread can deliver a second stroke before the first has been rendered.
  const latestHistoryRef = useRef(history);

  function saveDrawing(): void {
    const { pixels } = latestHistoryRef.current;
    setIsSaved(executeCommand(saveWallpaperDrawing, { id: drawingId, pixels }).isCommitted);
  }

  function updateHistory(transformHistory: (history: PaintHistory) => PaintHistory): void {
    const nextHistory = transformHistory(latestHistoryRef.current);
    if (nextHistory === latestHistoryRef.current) return;
    latestHistoryRef.current = nextHistory;
    setHistory(nextHistory);
    saveDrawing();
  }

  /** The fill tool starts from the first of `cells`. */
  function applyTool(cells: WallpaperCell[]): void {
    const [firstCell] = cells;
    if (!firstCell) return;
    updateHistory((current) =>
      recordPaintStep(
        current,
        tool === 'fill'
          ? fillRegion(current.pixels, firstCell, colorIndex)
          : paintCells(current.pixels, cells, colorIndex),
      ),
    );
  }

  return {
    pixels: history.pixels,
    tool,
    colorIndex,
    isSaved,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    setTool,
    setColorIndex,
    applyTool,
    saveDrawing,
    undoStep: () => updateHistory(undoPaintStep),
    redoStep: () => updateHistory(redoPaintStep),
  };
}
