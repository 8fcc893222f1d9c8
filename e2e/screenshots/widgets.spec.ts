import { kebabCase } from 'es-toolkit';

import { defineScreenshots } from '../support/defineScreenshots';

/** Fits the whole gallery, whose widgets have fixed sizes. */
const GALLERY_VIEWPORT = { width: 1470, height: 1290 };

defineScreenshots('widgets', async ({ app, page, openApp, captureState }) => {
  await page.setViewportSize(GALLERY_VIEWPORT);

  await openApp('/', { view: 'widgets', data: 'sample', calendarPermission: 'granted' });
  await captureState('sample');
  for (const stateLabel of ['Amounts hidden', 'Closed for 14 days', 'Expired', 'No snapshot']) {
    await app.tapButton(stateLabel);
    await captureState(kebabCase(stateLabel));
  }

  await openApp('/', { view: 'widgets', data: 'crowded', now: '2027-05-17T09:41' });
  await captureState('crowded');

  await openApp('/', { view: 'widgets', data: 'empty', calendarPermission: 'denied' });
  await captureState('empty');
});
