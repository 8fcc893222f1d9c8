import type { Locator } from '@playwright/test';

import type { App } from '../support/App';

export class JobListPage {
  constructor(private readonly app: App) {}

  getRow(title: string): Locator {
    return this.app.page.getByRole('button', { name: new RegExp(`^${title},`) });
  }

  async searchJobs(text: string) {
    await this.app.fillField('Search jobs, clients and notes', text);
  }

  async scrollDown() {
    await this.app.page.mouse.move(200, 500);
    await this.app.page.mouse.wheel(0, 1500);
  }
}
