import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('shell', async ({ openApp, captureState }) => {
  await openApp('/no-such-screen', { data: 'sample' });
  await captureState('unknown-link');

  await openApp('/', { storage: 'unreadable' });
  await captureState('failed-start');
});
