import type { WidgetSnapshot } from './widgetSnapshot';

/** The container that the app shares with its widgets. */
export interface Widgets {
  /** Replaces the stored snapshot, and asks the system to render every widget again. */
  writeSnapshot(snapshot: WidgetSnapshot): void;
  listImageNames(): string[];
  writeImage(imageName: string, pngBytes: Uint8Array): Promise<void>;
  deleteImage(imageName: string): void;
}
