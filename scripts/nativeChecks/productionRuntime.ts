import path from 'node:path';
import vm from 'node:vm';

import { PROJECT_DIRECTORY, readTextFile, runPackageScript } from './expoCommands';
import type { ViewNode } from '../../dev/widgetGallery/viewTree';
import type { RenderRequest } from '../../dev/widgetGallery/widgetHost';
import type { WidgetPlatform } from '../../src/widgetLayouts/widgetCatalog';

const REGISTRY_CONFIG_PATHS: Record<WidgetPlatform, string> = {
  ios: 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json',
  android: 'android/app/src/main/expo-widgets-layout-registry.config.json',
};

/**
 * Builds the JavaScript runtime and the layouts with the scripts that a native build runs, and returns a function
 * that renders in that runtime. `outputDirectory` must hold the generated native projects.
 */
export function buildProductionRuntime(platform: WidgetPlatform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}-runtime.js`);
  const registryPath = path.join(outputDirectory, `${platform}-layouts.json`);
  const configPath = path.join(outputDirectory, REGISTRY_CONFIG_PATHS[platform]);
  runPackageScript('expo-widgets/scripts/build-bundle.mjs', [PROJECT_DIRECTORY, platform, bundlePath]);
  runPackageScript('expo-widgets/scripts/build-layout-registry.mjs', [
    PROJECT_DIRECTORY,
    platform,
    registryPath,
    configPath,
  ]);

  const { widgets } = JSON.parse(readTextFile(registryPath));
  const context = vm.createContext();
  vm.runInContext(readTextFile(bundlePath), context);

  return function renderLayout({ definition, props, environment, timestamp }: RenderRequest): ViewNode {
    vm.runInContext(`Date.now = () => ${timestamp}`, context);
    context.__expoWidgetLayout = vm.runInContext(`(${widgets[definition.name].layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
