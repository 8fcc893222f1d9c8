import { snakeCase } from 'es-toolkit';

import { widgets as englishStrings } from '../src/i18n/en/widgets';
import { ANDROID_SIZES, listWidgetDefinitions, WIDGET_DEFINITIONS } from '../src/widgetLayouts/widgetCatalog';

/** Returns the `widgets` option of the expo-widgets config plugin. */
export function createWidgetConfigs() {
  return WIDGET_DEFINITIONS.map(({ name, iosFamilies, androidFamily }) => ({
    name,
    displayName: englishStrings.picker[name].title,
    description: englishStrings.picker[name].description,
    ios: {
      supportedFamilies: iosFamilies,
      contentMarginsDisabled: true,
      initialLayout: './src/widgetLayouts/initialIosLayouts.ts',
    },
    android: androidFamily && {
      ...ANDROID_SIZES[androidFamily],
      initialLayout: './src/widgetLayouts/initialAndroidLayouts.ts',
    },
  }));
}

/** Returns the entries of `Localizable.strings`, whose keys are the English text. */
export function createIosWidgetStrings({ picker }: typeof englishStrings): Record<string, string> {
  return Object.fromEntries(
    listWidgetDefinitions('ios').flatMap(({ name }) => [
      [englishStrings.picker[name].title, picker[name].title],
      [englishStrings.picker[name].description, picker[name].description],
    ]),
  );
}

/** Returns string resources under the names that expo-widgets generates. */
export function createAndroidWidgetStrings({ picker }: typeof englishStrings): Record<string, string> {
  return Object.fromEntries(
    listWidgetDefinitions('android').flatMap(({ name }) => [
      [`${snakeCase(name)}_display_name`, picker[name].title],
      [`${snakeCase(name)}_description`, picker[name].description],
    ]),
  );
}
