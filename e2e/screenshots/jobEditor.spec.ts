import type { Locator, Page } from '@playwright/test';

import { defineScreenshots } from '../support/defineScreenshots';

/** Ids that `loadSampleData` gives on the default date. */
const SAMPLE_JOB_PATHS = { wedding: '/job/sample-28', longText: '/job/sample-51' };

function selectOption(scope: Locator | Page, name: string) {
  return scope.getByRole('radio', { name }).first().click();
}

defineScreenshots('job-new', async ({ app, page, t, openApp, captureState, formatLongDate }) => {
  const addItem = (typeId: 'deadline' | 'payment') =>
    app.tapButton(t('jobEditor.schedule.addItem', { type: t(`common.scheduleTypes.${typeId}`) }));
  const confirmPanel = () => app.sheet.getByRole('button').last().click();

  await openApp('/job/new', { data: 'empty' });
  await captureState('empty');
  await app.fillField(t('jobEditor.fee.label'), '1.5');
  await app.tapButton(t('common.save'));
  await captureState('invalid');

  await app.fillField(t('jobEditor.title'), '브랜드 로고 리뉴얼');
  await app.fillField(t('jobEditor.fee.label'), '');
  await addItem('deadline');
  await selectOption(app.sheet, formatLongDate('2027-02-22', '2027-02-17'));
  await confirmPanel();
  await addItem('payment');
  await confirmPanel();
  await captureState('payday-needs-fee');
  await app.sheet.getByRole('textbox').fill('1000000');
  await confirmPanel();
  await page.getByRole('switch', { name: t('jobEditor.fee.withholding') }).click();
  await page.getByRole('switch', { name: t('jobEditor.fee.addVat') }).click();
  await page.getByRole('textbox').first().scrollIntoViewIfNeeded();
  await captureState('filled');

  await addItem('payment');
  await selectOption(app.sheet, '%');
  await app.fillField(t('jobEditor.payday.amount'), '30');
  await captureState('payday-split');
  await selectOption(app.sheet, t('jobEditor.payday.exact'));
  await captureState('payday-exact');
  await confirmPanel();
  await app.tapButton(t('common.save'));
  await app.dialog.waitFor();
  await captureState('rate-question');
});

defineScreenshots('job-item', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/job/new', { data: 'sample', calendarPermission: 'granted' });
  await app.fillField(t('jobEditor.fee.label'), '150000');
  await app.tapButton(t('jobEditor.schedule.addItem', { type: t('common.scheduleTypes.payment') }));
  await captureState('payday');
  await selectOption(app.sheet, t('jobEditor.payday.otherMonth'));
  await captureState('payday-month');
  await page.keyboard.press('Escape');

  await app.tapButton(t('jobEditor.schedule.addItem', { type: t('common.scheduleTypes.visit') }));
  await captureState('date');
  await app.tapButton(t('jobEditor.item.endDate'));
  await captureState('end-date');
  await app.tapButton(t('common.back'), app.sheet);
  await app.tapButton(t('jobEditor.item.time'));
  await app.fillField(t('jobEditor.item.startTime'), '15:00');
  await captureState('overlap');
  await app.tapButton(t('common.back'), app.sheet);

  await app.tapButton(t('jobEditor.repeat.title'));
  await captureState('repeat');
  await app.tapButton(t('jobEditor.repeat.next'));
  await captureState('repeat-fee');
  await app.tapButton(t('jobEditor.repeat.confirm', { count: 13 }));
  await app.sheet.waitFor({ state: 'hidden' });
  const firstOccurrence = page.getByRole('button', { name: t('jobEditor.schedule.repeats') }).first();
  await firstOccurrence.scrollIntoViewIfNeeded();
  await captureState('series');
  await firstOccurrence.click();
  await captureState('occurrence');
  await app.tapButton(new RegExp(`^${t('jobEditor.repeat.amounts.occurrence')}`));
  await captureState('occurrence-fee');
  await app.tapButton(t('common.delete'), app.sheet);
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('lower-amount');
});

defineScreenshots('job-stored', async ({ app, page, t, openApp, captureState }) => {
  await openApp(SAMPLE_JOB_PATHS.wedding, { data: 'sample' });
  await captureState('instalments');
  await app.fillField(t('jobEditor.fee.label'), '100000');
  await page.getByRole('switch', { name: t('jobEditor.fee.addVat') }).click();
  await captureState('refused');
  await app.fillField(t('jobEditor.fee.label'), '1700000');
  await app.tapButton(t('jobEditor.fee.entryMode', { mode: t('jobEditor.fee.beforeTax') }));
  await captureState('entry-mode');
  await page.keyboard.press('Escape');

  await page.getByRole('radiogroup', { name: t('jobEditor.details.status') }).scrollIntoViewIfNeeded();
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('details');
  await page.getByRole('button', { name: t('common.color') }).click();
  await captureState('color');
  await page.keyboard.press('Escape');

  await app.tapButton(t('jobEditor.actions.more'));
  await captureState('actions');
  await app.tapButton(t('jobEditor.actions.duplicate'));
  await captureState('duplicate');
  await app.tapButton(t('common.back'), app.sheet);
  await app.tapButton(t('jobEditor.actions.delete'));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('delete');
  await app.tapButton(t('jobEditor.deletion.cancelInstead'));
  await page.getByText(t('jobEditor.actions.cancelledNotice')).scrollIntoViewIfNeeded();
  await captureState('cancelled');
});

defineScreenshots('job-overdue', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/', { data: 'sample' });
  await openApp(SAMPLE_JOB_PATHS.wedding, { now: '2027-04-07T09:41' });
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('notice');
  await app.tapButton(new RegExp(`^${t('jobEditor.schedule.overdueNotice', { delay: '' })}`));
  await captureState('payment');

  await openApp(SAMPLE_JOB_PATHS.wedding);
  await page
    .getByRole('button', { name: `${t('common.scheduleTypes.payment')}, ` })
    .last()
    .click();
  await captureState('payday');
});

defineScreenshots('job-edge', async ({ app, page, t, openApp, captureState }) => {
  await openApp(SAMPLE_JOB_PATHS.longText, { data: 'crowded' });
  await captureState('long-text');
  await openApp('/job/deleted');
  await captureState('missing');

  await openApp('/job/new?addItemOn=2027-10-16');
  await selectOption(app.sheet, t('common.scheduleTypes.visit'));
  await captureState('from-day-sheet');
  await app.sheet.getByRole('button').last().click();
  await app.sheet.waitFor({ state: 'hidden' });
  await app.fillField(t('jobEditor.title'), '본식 촬영');
  await app.fillField(t('jobEditor.fee.label'), '2600000');
  await page.getByRole('radio', { name: /Mauve|모브/ }).click();
  await captureState('prefilled');

  await openApp(SAMPLE_JOB_PATHS.wedding, { storage: 'full' });
  await app.tapButton(t('common.save'));
  await page.getByText(t('common.saveFailed')).waitFor();
  await captureState('save-failed');
});
