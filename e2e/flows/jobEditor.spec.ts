import { CalendarPage } from '../pages/CalendarPage';
import { JobEditorPage } from '../pages/JobEditorPage';
import type { App } from '../support/App';
import { expect, test } from '../support/test';

async function addLogoJob(app: App) {
  const editor = new JobEditorPage(app);
  await editor.startJob('Logo redesign', '1000000');
  await app.tapButton('Add Deadline');
  await editor.selectOption('Monday, February 22');
  await editor.confirmSheet('Add on Feb 22');
  await app.tapButton('Add Payment');
  await editor.confirmSheet('Set to End of Mar');
  await editor.saveJob();
}

test('a job goes from the calendar through overdue to received, across restarts', async ({ app }) => {
  const calendar = new CalendarPage(app);
  await app.open('/', { data: 'empty' });
  await addLogoJob(app);
  await expect(calendar.getDay('Monday, February 22')).toHaveAccessibleName(/Logo redesign/);
  await app.tap(calendar.getMonthButton('February 2027'));
  await app.tap(app.sheet.getByRole('radio', { name: 'March 2027' }));
  await expect(calendar.getDay('Wednesday, March 31')).toHaveAccessibleName(
    /End of Mar · Logo redesign ₩1,000,000/,
  );

  await app.open('/?date=2027-03-31', { now: '2027-04-03T09:00' });
  await expect(app.sheet.getByText('3 days late')).toBeVisible();
  const checkbox = app.sheet.getByRole('checkbox', { name: 'Received: Logo redesign' });
  await app.tap(checkbox);
  await app.tapButton('Mark received', app.sheet);
  await expect(checkbox).toBeChecked();

  await app.open('/jobs', { now: '2027-04-04T09:00' });
  await expect(
    app.page.getByRole('button', { name: /^Logo redesign.*₩1,000,000, Received Apr 3/ }),
  ).toBeVisible();
});

test('a job with a deadline and a payday takes at most 8 taps', async ({ app }) => {
  await app.open('/', { data: 'empty' });

  await addLogoJob(app);

  expect(app.tapCount).toBeLessThanOrEqual(8);
});

test('a repeat booking with a deposit and a balance, eight months out, takes at most 12 taps', async ({
  app,
  page,
}) => {
  const editor = new JobEditorPage(app);
  await app.open('/job/new?copyOf=sample-28&startDate=2027-04-10', { data: 'sample' });
  await editor.saveJob();
  app.tapCount = 0;

  await editor.startJob('Autumn wedding', '3400000');
  await app.tap(page.getByRole('radio', { name: 'Mauve Studio' }));
  await app.tapButton('Add Visit');
  await app.tapButton('Choose a month, February 2027', app.sheet);
  await editor.selectOption('October 2027');
  await editor.selectOption('Saturday, October 16');
  await editor.confirmSheet('Add on Oct 16');
  await expect(editor.getScheduleRow('Payment, Sep 17 · 29%, ₩967,000')).toBeVisible();
  await expect(editor.getScheduleRow('Payment, End of Nov · 71%, ₩2,320,800')).toBeVisible();
  await editor.saveJob();

  expect(app.tapCount).toBeLessThanOrEqual(12);
});

test('six months of weekly classes paid monthly take at most 15 taps', async ({ app, page }) => {
  const editor = new JobEditorPage(app);
  await app.open('/', { data: 'empty' });

  await editor.startJob('Photo classes', '150000');
  await app.tapButton('Add Visit');
  await app.tapButton('Next month', app.sheet);
  await editor.selectOption('Tuesday, March 2');
  await app.tapButton('Repeat');
  await editor.selectOption('6 months');
  await app.tapButton('Next');
  await expect(page.getByText('₩4,050,000 in 6 monthly payments')).toBeVisible();
  await editor.confirmSheet('Add 27 dates');
  await editor.saveJob();

  expect(app.tapCount).toBeLessThanOrEqual(15);
  await app.open('/?month=2027-09');
  await expect(new CalendarPage(app).getDay('Thursday, September 30')).toHaveAccessibleName(
    /Photo classes ₩750,000/,
  );
});

test('Split selects the amount, so that typing replaces it', async ({ app, page }) => {
  await app.open('/', { data: 'empty' });
  await new JobEditorPage(app).startJob('Spring wedding', '1500000');
  await app.tapButton('Add Payment');
  await app.tapButton('Split');
  const amountField = page.getByRole('textbox', { name: 'This payment' });
  await expect(amountField).toHaveJSProperty('selectionStart', 0);
  await expect(amountField).toHaveJSProperty('selectionEnd', '1,500,000'.length);

  await page.keyboard.type('300000');

  await expect(amountField).toHaveValue('300,000');
});

test('known fault: Hangul composed in the middle of a title survives an update of the totals', async ({
  app,
  page,
}) => {
  const { titleField } = new JobEditorPage(app);
  await app.open('/job/new', { data: 'empty' });
  await app.fillField('Fee', '1000000');
  await titleField.fill('웨딩 촬영');
  await titleField.press('ArrowLeft');
  await titleField.press('ArrowLeft');
  const session = await page.context().newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });

  await composeText('ㅂ');
  await composeText('보');
  // A dispatched click changes the totals without taking the focus from the title.
  await page.getByRole('switch', { name: 'Add 10% VAT' }).dispatchEvent('click');
  await expect(page.getByLabel('Net, ₩1,100,000')).toBeVisible();
  await composeText('본');
  await session.send('Input.insertText', { text: '본' });

  await expect(titleField).toHaveValue('웨딩 본촬영');
});

for (const [label, text, message] of [
  ['Title', '', 'This can’t be empty.'],
  ['Fee', '-5000', 'The amount can’t be negative.'],
  ['Client', '가'.repeat(61), 'Use 60 characters or fewer.'],
] as const) {
  test(`Save scrolls an invalid ${label} into view`, async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 480 });
    await app.open('/job/sample-28', { data: 'sample' });
    await app.fillField(label, text);
    await page.getByRole('button', { name: /link/i }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('textbox', { name: label })).not.toBeInViewport();

    await app.tapButton('Save');

    await expect(page.getByText(message)).toBeInViewport();
  });
}
