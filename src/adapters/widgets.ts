import { once } from 'es-toolkit';
import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { Platform } from 'react-native';

import type { Widgets } from '../services/widgets';
import { registerWidgets } from '../widgetLayouts/registerWidgets';
import { createWidgetProps, createWidgetTimeline, selectStoredSnapshot } from '../widgetLayouts/widgetProps';

export function createWidgets(): Widgets {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // Registration writes to the shared container, so it waits for the first snapshot and does not delay start-up.
  const getRegisteredWidgets = once(() => registerWidgets(platform));

  return {
    writeSnapshot(snapshot) {
      for (const { name, widget } of getRegisteredWidgets()) {
        const storedSnapshot = selectStoredSnapshot(snapshot, name, widgetsDirectory);
        if (platform === 'ios') widget.updateTimeline(createWidgetTimeline(storedSnapshot));
        else widget.updateSnapshot(createWidgetProps(storedSnapshot));
      }
    },
    listImageNames: () => new Directory(widgetsDirectory).list().map((entry) => entry.name),
    async writeImage(imageName, pngBytes) {
      // An interrupted write must not leave a truncated file under `imageName`, which is never written again.
      const file = new File(widgetsDirectory, `${imageName}.partial`);
      file.create({ overwrite: true });
      await file.write(pngBytes);
      await file.move(new File(widgetsDirectory, imageName));
    },
    deleteImage: (imageName) => new File(widgetsDirectory, imageName).delete(),
  };
}
