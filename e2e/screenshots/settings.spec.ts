import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('settings', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/settings', { data: 'sample' });
  await captureState('top');
  await app.tap(page.getByRole('button', { name: t('settings.withholding.title') }));
  await captureState('withholding');
  await app.tap(app.sheet.getByRole('radio', { checked: true }));
  await app.sheet.waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('settings.privacy.title') }).scrollIntoViewIfNeeded();
  await captureState('bottom');
  await app.tapButton(t('settings.privacy.title'));
  await captureState('privacy');
});

defineScreenshots('settings-types', async ({ app, t, openApp, captureState }) => {
  await openApp('/settings/schedule-types', { data: 'sample' });
  await app.tapButton(t('settings.scheduleTypes.add'));
  await app.fillField(t('settings.name'), t('common.scheduleTypes.meeting'));
  await app.tapButton(t('common.save'));
  await app.sheet.getByText(t('settings.scheduleTypes.duplicate')).waitFor();
  await captureState('duplicate');

  const longName = '스튜디오 사전 답사 및 조명 테스트';
  await app.fillField(t('settings.name'), longName);
  await app.tapButton(t('common.save'));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureState('list');

  await app.tapButton(t('common.scheduleTypes.payment'));
  await captureState('preset');
  await app.tapButton(t('common.save'));
  await app.tapButton(longName);
  await app.tapButton(t('common.delete'));
  await captureState('delete');

  await openApp('/job/sample-28');
  await app.tapButton(t('jobEditor.schedule.addItem', { type: longName }));
  await app.tap(app.sheet.getByRole('button').last());
  await app.sheet.waitFor({ state: 'hidden' });
  await app.tapButton(t('common.save'));
  await app.page.getByText(t('jobEditor.saved')).waitFor();
  await openApp('/settings/schedule-types');
  await app.tapButton(longName);
  await app.tapButton(t('common.delete'));
  await app.tap(app.sheet.getByRole('radio').nth(1));
  await captureState('move-items');
});

defineScreenshots('settings-tags', async ({ app, page, t, openApp, captureState }) => {
  const studioRow = page.getByRole('button', { name: /Mauve Studio|모브 스튜디오/ });
  await openApp('/settings/tags', { data: 'empty' });
  await captureState('empty');

  await openApp('/settings/tags', { data: 'sample' });
  await captureState('list');
  await app.tap(studioRow);
  await app.tapButton(t('common.delete'));
  await app.tap(app.sheet.getByRole('radio').nth(1));
  await captureState('reassign');

  await openApp('/settings/tags', { storage: 'full' });
  await app.tap(studioRow);
  await app.tapButton(t('common.save'));
  await app.sheet.getByText(t('common.saveFailed')).waitFor();
  await captureState('failed-write');
});
