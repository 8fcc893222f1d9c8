import type { Locator } from '@playwright/test';

import type { App } from '../support/App';

export class JobEditorPage {
  readonly titleField: Locator;

  constructor(private readonly app: App) {
    this.titleField = app.page.getByRole('textbox', { name: 'Title' });
  }

  /** Opens a new job, whose title field must already have the focus, and types `title` and `fee`. */
  async startJob(title: string, fee: string) {
    await this.app.tapButton('Add job');
    await this.titleField.and(this.app.page.locator(':focus')).fill(title);
    await this.app.fillField('Fee', fee);
  }

  /** `name` is the start of the label of a tile, segment, chip or day in the open sheet. */
  async selectOption(name: string) {
    await this.app.tap(this.app.sheet.getByRole('radio', { name: new RegExp(`^${name}(,|$)`) }));
  }

  async confirmSheet(label: string) {
    await this.app.tapButton(label, this.app.sheet);
    await this.app.sheet.waitFor({ state: 'hidden' });
  }

  getScheduleRow(label: string): Locator {
    return this.app.page.getByRole('button', { name: label, exact: true });
  }

  async saveJob() {
    await this.app.tapButton('Save');
    await this.titleField.waitFor({ state: 'hidden' });
  }
}
