import type { Page } from '@playwright/test';

import type { App } from './App';
import { test } from './test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { getLocalization, type Localization } from '../../src/i18n/localization';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

/** Every pair of language, theme and phone size appears once, and each language appears with large text. */
const VARIANTS = {
  'ko-light-390': { viewport: LARGE_PHONE, language: 'ko', theme: 'light', textSize: 'default' },
  'en-dark-390': { viewport: LARGE_PHONE, language: 'en', theme: 'dark', textSize: 'default' },
  'ko-dark-360': { viewport: SMALL_PHONE, language: 'ko', theme: 'dark', textSize: 'default' },
  'en-light-360': { viewport: SMALL_PHONE, language: 'en', theme: 'light', textSize: 'default' },
  'ko-large-text': { viewport: LARGE_PHONE, language: 'ko', theme: 'light', textSize: 'large' },
  'en-large-text': { viewport: SMALL_PHONE, language: 'en', theme: 'light', textSize: 'large' },
} as const;

interface ScreenshotContext extends Localization {
  app: App;
  page: Page;
  /** `App.open` with the variant's language, theme and text size. */
  openApp: (path?: string, options?: Partial<PreviewOptions>) => Promise<void>;
  /** Writes `screenshots/<variant>/<groupName>-<stateName>.png`. */
  captureState: (stateName: string) => Promise<void>;
}

/** Runs `visitStates` once per variant. */
export function defineScreenshots(
  groupName: string,
  visitStates: (context: ScreenshotContext) => Promise<void>,
) {
  for (const [variantName, { viewport, ...deviceOptions }] of Object.entries(VARIANTS)) {
    test(`${groupName} ${variantName}`, async ({ app, page }) => {
      test.slow();
      await page.setViewportSize(viewport);
      await visitStates({
        ...getLocalization(deviceOptions.language),
        app,
        page,
        openApp: (path, options) => app.open(path, { ...deviceOptions, ...options }),
        async captureState(stateName) {
          await waitForImages(page);
          await page.screenshot({
            path: `screenshots/${variantName}/${groupName}-${stateName}.png`,
            animations: 'disabled',
          });
        },
      });
    });
  }
}

async function waitForImages(page: Page) {
  await page.waitForFunction(() => {
    // A lazy image that is hidden or off screen would never load.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
}
