import type { WallpaperPixels } from './wallpaper';

export interface PaintHistory {
  pixels: WallpaperPixels;
  undoStack: WallpaperPixels[];
  redoStack: WallpaperPixels[];
}

export function createPaintHistory(pixels: WallpaperPixels): PaintHistory {
  return { pixels, undoStack: [], redoStack: [] };
}

/** Returns `history` itself when `pixels` is unchanged, so that every undo step is visible. */
export function recordPaintStep(history: PaintHistory, pixels: WallpaperPixels): PaintHistory {
  if (pixels === history.pixels) return history;
  return { pixels, undoStack: [...history.undoStack, history.pixels], redoStack: [] };
}

export function undoPaintStep(history: PaintHistory): PaintHistory {
  const pixels = history.undoStack.at(-1);
  if (pixels === undefined) return history;
  return {
    pixels,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.pixels],
  };
}

export function redoPaintStep(history: PaintHistory): PaintHistory {
  const pixels = history.redoStack.at(-1);
  if (pixels === undefined) return history;
  return {
    pixels,
    undoStack: [...history.undoStack, history.pixels],
    redoStack: history.redoStack.slice(0, -1),
  };
}
