import { createAndroidViews } from './createAndroidViews';
import { createIosViews } from './createIosViews';
import { createSharedViews } from './createSharedViews';
import type { RenderContent } from './layoutTypes';
import { renderIncome } from './renderIncome';
import { renderNextItem, renderReceived } from './renderLockScreen';
import { renderMonth } from './renderMonth';
import { renderRoom } from './renderRoom';
import { renderToday } from './renderToday';
import { renderWeek } from './renderWeek';
import { renderWidget, type LayoutConstants } from './renderWidget';
import type { WidgetDefinition, WidgetPlatform } from './widgetCatalog';
import { createAppUrl } from '../domain/appUrl';
import { widgets as englishStrings } from '../i18n/en/widgets';
import { widgets as koreanStrings } from '../i18n/ko/widgets';
import { CAT_IMAGE_NAME, type WidgetName } from '../services/widgetSnapshot';
import { COLORS_BY_SCHEME } from '../ui/theme/colors';

const CONTENT_RENDERERS: { [Name in WidgetName]: RenderContent<Name> } = {
  TodayWidget: renderToday,
  IncomeWidget: renderIncome,
  WeekWidget: renderWeek,
  MonthWidget: renderMonth,
  RoomWidget: renderRoom,
  NextItemWidget: renderNextItem,
  ReceivedWidget: renderReceived,
};

/**
 * Returns the source text of a widget's layout function, which expo-widgets evaluates outside the app.
 *
 * Babel replaces each function that has the `'widget'` directive with its source text, so such a function
 * cannot refer to an import or to a constant of its module. It receives them as arguments instead, and this
 * is the one place that passes them. It also cannot use spread, rest or array destructuring, which some
 * Babel targets compile to imported helpers.
 */
export function buildLayoutSource(
  { name, androidFamily }: WidgetDefinition,
  platform: WidgetPlatform,
): string {
  const constants: LayoutConstants = {
    appUrl: createAppUrl('/'),
    catImageName: CAT_IMAGE_NAME,
    colorsByScheme: COLORS_BY_SCHEME,
    defaultFamily: androidFamily ?? 'systemSmall',
    openAppText: { en: englishStrings.openApp, ko: koreanStrings.openApp },
  };
  return `function (props, environment) {
    return (${renderWidget})(props, environment, {
      constants: ${JSON.stringify(constants)},
      createPlatformViews: ${platform === 'ios' ? createIosViews : createAndroidViews},
      createSharedViews: ${createSharedViews},
      renderContent: ${CONTENT_RENDERERS[name]},
    });
  }`;
}
