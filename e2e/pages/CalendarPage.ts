import type { Locator } from '@playwright/test';

import type { App } from '../support/App';

const SWIPE_Y = 400;
const SWIPE_STEP_COUNT = 10;

export class CalendarPage {
  constructor(private readonly app: App) {}

  /** `dateLabel` is the start of the day's label, such as `Wednesday, February 17`. */
  getDay(dateLabel: string): Locator {
    return this.app.page.getByRole('button', { name: new RegExp(`^${dateLabel}(,|$)`) });
  }

  getMonthButton(monthLabel: string): Locator {
    return this.app.page.getByRole('button', { name: monthLabel, exact: true });
  }

  async openDay(dateLabel: string) {
    await this.app.tap(this.getDay(dateLabel));
    await this.app.sheet.getByRole('heading', { name: dateLabel }).waitFor();
  }

  /** Drags one finger from `startX` to `endX`, and returns a function that lifts it. */
  async dragFinger(startX: number, endX: number) {
    const session = await this.app.page.context().newCDPSession(this.app.page);
    for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
      await session.send('Input.dispatchTouchEvent', {
        type: stepIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: startX + ((endX - startX) * stepIndex) / SWIPE_STEP_COUNT, y: SWIPE_Y }],
      });
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeToPreviousMonth() {
    const liftFinger = await this.dragFinger(60, 320);
    await liftFinger();
  }
}
