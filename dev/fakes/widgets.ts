import type { Widgets } from '../../src/services/widgets';
import type { WidgetSnapshot } from '../../src/services/widgetSnapshot';

export interface FakeWidgets extends Widgets {
  /** PNG bytes by image name. */
  images: Map<string, Uint8Array>;
  /** Returns the latest snapshot, and throws before the first write. */
  getSnapshot(): WidgetSnapshot;
}

export function createFakeWidgets(): FakeWidgets {
  const images = new Map<string, Uint8Array>();
  let latestSnapshot: WidgetSnapshot | null = null;

  return {
    images,
    getSnapshot() {
      if (!latestSnapshot) throw new Error('writeSnapshot has not been called');
      return latestSnapshot;
    },
    writeSnapshot(snapshot) {
      latestSnapshot = snapshot;
    },
    listImageNames: () => [...images.keys()],
    async writeImage(imageName, pngBytes) {
      images.set(imageName, pngBytes);
    },
    deleteImage(imageName) {
      images.delete(imageName);
    },
  };
}
