import { defineScreenshots } from '../support/defineScreenshots';

for (const data of ['sample', 'crowded'] as const) {
  defineScreenshots(`income-${data}`, async ({ app, page, t, openApp, captureState }) => {
    const amountRows = page.getByRole('button', { name: /\d,\d{3}/ });
    const selectOption = (name: string) => app.tap(page.getByRole('radio', { name, exact: true }));

    await openApp('/income', { data });
    await captureState('month');
    await page
      .getByRole('heading')
      .nth(2)
      .evaluate((element) => element.scrollIntoView());
    await captureState('payments');

    await selectOption(t('income.period.year'));
    await captureState('year');
    for (const grouping of ['months', 'tags', 'clients'] as const) {
      await selectOption(t(`income.year.grouping.${grouping}`));
      await page
        .getByRole('radiogroup', { name: t('income.year.grouping.label') })
        .evaluate((element) => element.scrollIntoView());
      await captureState(grouping);
      await app.tap(amountRows.first());
      await captureState(`${grouping}-panel`);
      await page.keyboard.press('Escape');
      await app.sheet.waitFor({ state: 'hidden' });
    }
  });
}

defineScreenshots('income', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/income', { data: 'empty' });
  await captureState('empty');

  await openApp('/income?month=2026-11', { data: 'sample' });
  await captureState('past-month');
  await app.tapButton(t('income.month.laterMonths'));
  await captureState('empty-month');
  await app.tap(page.getByRole('button', { name: t('dates.chooseMonth') }));
  await captureState('month-picker');

  await openApp('/income?period=year&month=2025-01');
  await captureState('empty-year');
});
