import { CalendarPage } from '../pages/CalendarPage';
import { expect, test } from '../support/test';

test('the month follows the finger and turns when it lifts', async ({ app }) => {
  const calendar = new CalendarPage(app);
  await app.open('/', { data: 'empty' });

  const liftFinger = await calendar.dragFinger(330, 130);
  await expect(calendar.getDay('Sunday, February 14')).not.toBeInViewport();
  await expect(calendar.getDay('Saturday, February 20')).toBeInViewport();
  await liftFinger();

  await expect(calendar.getMonthButton('March 2027')).toBeVisible();
  await expect(calendar.getDay('Saturday, March 20')).toBeInViewport({ ratio: 0.9 });
});

test('swipes in quick succession turn one month each', async ({ app }) => {
  const calendar = new CalendarPage(app);
  await app.open('/', { data: 'empty' });

  await calendar.swipeToPreviousMonth();
  await calendar.swipeToPreviousMonth();
  await calendar.swipeToPreviousMonth();

  await expect(calendar.getDay('Sunday, November 15, 2026')).toBeInViewport({ ratio: 0.9 });
});

test('a drag that starts on a day does not open it', async ({ app, page }) => {
  await app.open('/', { data: 'empty' });

  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 30 });
  await page.mouse.up();

  await expect(new CalendarPage(app).getMonthButton('March 2027')).toBeVisible();
  await expect(app.sheet).toBeHidden();
});

test('the Day sheet marks a fuzzy payment received in two taps', async ({ app }) => {
  await app.open('/', { data: 'sample' });
  await new CalendarPage(app).openDay('Wednesday, February 17');
  const checkbox = app.sheet.getByRole('checkbox', { name: 'Received: Classes in January' });

  await app.tap(checkbox);
  await app.tapButton('Mark received', app.sheet);

  await expect(checkbox).toBeChecked();
});

test('a personal event created after granting access survives a reload', async ({ app }) => {
  const calendar = new CalendarPage(app);
  await app.open('/', { data: 'empty' });

  await calendar.openDay('Thursday, February 18');
  await app.tapButton('Add personal event');
  await app.tapButton('Continue');
  await app.fillField('Title', 'Haircut');
  await app.tapButton('Save');
  await expect(calendar.getDay('Thursday, February 18, Haircut')).toBeVisible();
  await app.open('/');

  await expect(calendar.getDay('Thursday, February 18, Haircut')).toBeVisible();
});
