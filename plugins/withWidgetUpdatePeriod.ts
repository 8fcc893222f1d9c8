import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { snakeCase } from 'es-toolkit';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { listWidgetDefinitions } from '../src/widgetLayouts/widgetCatalog';

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60_000;
const UPDATE_PERIOD_PATTERN = /android:updatePeriodMillis="\d+"/;

/**
 * Makes Android render each widget periodically, where expo-widgets sets the period to 0 (never).
 * Mods run in reverse order, so this plugin must be listed before expo-widgets.
 */
const withWidgetUpdatePeriod: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name } of listWidgetDefinitions('android')) {
        await setUpdatePeriod(path.join(xmlDirectory, `${snakeCase(name)}_info.xml`));
      }
      return modConfig;
    },
  ]);

async function setUpdatePeriod(filePath: string): Promise<void> {
  const xml = await readFile(filePath, 'utf8');
  if (!UPDATE_PERIOD_PATTERN.test(xml)) throw new Error(`${filePath} has no android:updatePeriodMillis`);
  await writeFile(
    filePath,
    xml.replace(UPDATE_PERIOD_PATTERN, `android:updatePeriodMillis="${UPDATE_PERIOD_MS}"`),
  );
}

export default withWidgetUpdatePeriod;
