import type { WidgetSnapshot } from './widgetSnapshot';

/** The container that the app shares with its widgets. */
export interface Widgets {
  /** Replaces the stored snapshot, and asks the system to render every widget again. */
  writeSnapshot(snapshot: WidgetSnapshot): void;
  listImageNames(): string[];
  writeImage(imageName: string, pngBytes: Uint8Array): Promise<void>;
  deleteImage(imageName: string): void;
  /** Calls `listener` as the user leaves the app and can see a widget. Returns the unsubscribe function. */
  subscribeToBackground(listener: () => void): () => void;
}
