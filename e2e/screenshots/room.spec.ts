import { getProp } from '../../src/domain/room/propCatalog';
import { RoomPage } from '../pages/RoomPage';
import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('room', async ({ app, page, t, language, openApp, captureState }) => {
  const room = new RoomPage(page);
  await openApp('/room', { data: 'sample' });
  await captureState('shop');

  await room.getTile(getProp('foldingScreen').name[language]).click();
  await captureState('offer');
  await app.tapButton(t('room.shop.buy', { price: 90 }));
  await page.getByRole('alert').waitFor();
  await captureState('purchased');
  await app.tapButton(t('room.shop.backToShop'));
  await room.getTile(getProp('blossomTree').name[language]).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('not-on-sale');
  await app.tapButton(t('room.shop.backToShop'));
  await captureState('upcoming-sales');
  await room.selectOption(t('room.shop.categories.furniture'));
  await captureState('furniture');
  await room.getTile(getProp('piano').name[language]).click();
  await captureState('unaffordable');

  await app.tapButton(t('room.shop.earnJelly'));
  await page.getByRole('heading', { name: t('room.jelly.howToEarn') }).hover();
  await captureState('jelly');
  await page
    .getByRole('heading', { name: t('room.jelly.history') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureState('jelly-history');
});

defineScreenshots('room-arrange', async ({ page, t, language, openApp, captureState }) => {
  const room = new RoomPage(page);
  await openApp('/room', { data: 'sample' });
  await room.selectOption(t('room.tabs.arrange'));
  await captureState('inventory');

  await room.startInventoryDrag(getProp('camera').name[language]);
  await room.dragOverCell(0, 3);
  await page.getByTestId('placement-blocked').waitFor();
  await captureState('blocked');
  await room.dragOverCell(4, 2);
  await page.getByTestId('placement-valid').waitFor();
  await captureState('valid');
  await room.releasePointer();
  await page.getByRole('toolbar').waitFor();
  await captureState('selected');

  await room.startInventoryDrag(getProp('frame').name[language]);
  await room.moveInRoom({ x: 62, y: 56 });
  await page.getByTestId('placement-valid').waitFor();
  await captureState('wall');
});

defineScreenshots('room-wallpaper', async ({ app, page, t, openApp, captureState }) => {
  const room = new RoomPage(page);
  const canvas = page.getByRole('slider', { name: t('room.wallpaper.canvas') });
  await openApp('/room', { data: 'sample' });
  await room.selectOption(t('room.tabs.wallpaper'));
  await room.selectOption(t('room.wallpaper.patterns.stars'));
  await captureState('patterns');

  await room.selectOption(t('room.wallpaper.patterns.stripes'));
  await app.tapButton(t('room.wallpaper.paintCopy'));
  await room.startStroke(canvas, [7, 6], [5, 4], [3, 6], [3, 7], [7, 11], [11, 7], [11, 6], [9, 4], [7, 6]);
  await room.releasePointer();
  await page.getByRole('button', { name: t('room.wallpaper.delete') }).waitFor();
  await captureState('painter');
  await app.tapButton(t('room.wallpaper.delete'));
  await captureState('delete');
  await app.tapButton(t('common.cancel'), app.dialog);
  await app.tapButton(t('common.back'));
  await captureState('drawing');

  await openApp('/room/wallpaper', { storage: 'full' });
  await room.startStroke(canvas, [0, 14], [15, 14]);
  await room.releasePointer();
  await page.getByText(t('room.wallpaper.unsaved')).waitFor();
  await captureState('failed-save');
});

defineScreenshots('room-cat', async ({ app, page, t, openApp, captureState }) => {
  await openApp('/room', { data: 'empty', now: '2027-02-28T23:10' });
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('first-night');
  await app.tapButton(t('room.cat.rename'));
  await app.fillField(t('room.cat.name'), t('room.cat.namePlaceholder').repeat(6));
  await app.tapButton(t('common.save'));
  await captureState('name-too-long');
  await app.fillField(t('room.cat.name'), t('room.cat.namePlaceholder'));
  await app.tapButton(t('common.save'));
  await app.tapButton(t('room.cat.wake', { name: t('room.cat.namePlaceholder') }));
  await captureState('woken');

  await openApp('/room', { data: 'sample' });
  await app.tapButton(t('room.cat.stroke', { name: t('room.cat.defaultName') }));
  await captureState('stroked');
  await app.tapButton(t('room.ghost.catch'));
  await page.getByRole('alert').waitFor();
  await captureState('ghost-caught');
  await app.tapButton(new RegExp(t('room.ghost.title')));
  await captureState('ghost-event');

  await openApp('/room', { now: '2027-02-16T15:00' });
  await page.getByText(t('room.cat.paidLine')).waitFor();
  await captureState('celebration');
});
