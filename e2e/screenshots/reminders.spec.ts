import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('reminders', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/settings/reminders', { data: 'sample' });
  await captureState('off');

  await app.tap(page.getByRole('switch', { name: t('common.scheduleTypes.deadline') }));
  await captureState('on');

  await openApp('/settings/reminders', { notificationPermission: 'denied' });
  await captureState('permission-denied');
});
