import type { Locator, Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';

const DEFAULT_OPTIONS: Partial<PreviewOptions> = { now: '2027-02-17T09:41', language: 'en', theme: 'light' };

/** The page object for what every screen shares. */
export class App {
  /** The number of `tap` calls, for tests of how many taps a task takes. */
  tapCount = 0;
  readonly sheet: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.sheet = page.locator('dialog[open]');
    this.dialog = page.getByRole('alertdialog');
  }

  /** Loads `path` on a device that `options` describe. Stored data stays unless `options.data` is set. */
  async open(path = '/', options: Partial<PreviewOptions> = {}) {
    const parameters = new URLSearchParams({ ...DEFAULT_OPTIONS, ...options });
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${parameters}`);
    await this.page.getByRole('heading').or(this.page.getByRole('button')).first().waitFor();
  }

  async tap(locator: Locator) {
    this.tapCount += 1;
    await locator.click();
  }

  async tapButton(name: string | RegExp, scope: Locator | Page = this.page) {
    await this.tap(scope.getByRole('button', { name, exact: true }));
  }

  async openTab(name: string) {
    await this.tap(this.page.getByRole('tab', { name, exact: true }));
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
