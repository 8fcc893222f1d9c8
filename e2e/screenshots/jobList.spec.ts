import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('jobs', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/jobs', { data: 'empty' });
  await captureState('empty');

  await openApp('/jobs', { data: 'sample' });
  await page.getByText(t('jobList.noFee')).waitFor();
  await captureState('all');

  await page.getByRole('radio', { name: t('jobList.filters.paid'), exact: true }).click();
  await captureState('paid');

  await page.getByRole('radio', { name: t('jobList.filters.unpaid') }).click();
  await captureState('unpaid');

  await app.tapButton(t('jobList.selection.start'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureState('selection');

  const markReceivedLabel = t('payments.markSeveralReceived', { paymentCount: 2 });
  await app.tapButton(markReceivedLabel);
  await captureState('batch');

  await app.tapButton(markReceivedLabel, app.sheet);
  await app.sheet.waitFor({ state: 'hidden' });
  await app.tapButton(t('common.undo'));
  await app.tapButton(t('jobList.tagFilter.label'));
  await captureState('tag-filter');

  await app.sheet.getByRole('radio').nth(2).click();
  await app.sheet.waitFor({ state: 'hidden' });
  await app.fillField(t('jobList.search'), '100%');
  await page.getByText(t('jobList.empty.noResults')).waitFor();
  await captureState('no-results');
});

defineScreenshots('jobs-crowded', async ({ page, t, openApp, captureState }) => {
  await openApp('/jobs', { data: 'crowded' });
  await page.getByText(t('payments.remind')).first().waitFor();
  await captureState('all');

  await page.getByRole('radio', { name: t('jobList.filters.unpaid') }).click();
  await captureState('unpaid');
});

defineScreenshots('jobs-empty', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/jobs', { data: 'empty' });
  await app.tapButton(t('common.addJob'));
  await app.fillField(t('jobEditor.title'), 'Lumi Lab');
  await app.tapButton(t('common.save'));

  for (const filter of ['unpaid', 'paid'] as const) {
    await app.tap(page.getByRole('radio', { name: t(`jobList.filters.${filter}`), exact: true }));
    await page.getByText(t(`jobList.empty.${filter}`)).waitFor();
    await captureState(filter);
  }
});
