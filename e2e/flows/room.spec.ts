import { projectCell } from '../../src/domain/room/roomGeometry';
import { RoomPage } from '../pages/RoomPage';
import { expect, test } from '../support/test';

test.describe('placement', () => {
  let room: RoomPage;

  test.beforeEach(async ({ app, page }) => {
    room = new RoomPage(page);
    await app.open('/room', { data: 'sample' });
    await room.selectOption('Arrange');
  });

  test('keeps a prop that was dragged from the inventory after a restart', async ({ app, page }) => {
    await room.startInventoryDrag('Cardboard box');
    await room.dragOverCell(4, 2);
    await expect(page.getByTestId('placement-valid')).toBeVisible();
    await room.releasePointer();
    await expect(page.getByRole('toolbar')).toBeVisible();

    await app.open('/room');
    await room.selectOption('Arrange');

    await expect(room.getTile('Cardboard box')).toHaveAccessibleName('Cardboard box, row 3, column 5');
  });

  test('refuses a drop on other furniture', async ({ page }) => {
    await room.startInventoryDrag('Cardboard box');
    await room.dragOverCell(0, 4);
    await expect(page.getByTestId('placement-blocked')).toBeVisible();
    await room.releasePointer();

    await expect(page.getByRole('alert')).toHaveText('That spot is taken.');
    await expect(room.getTile('Cardboard box')).toHaveAccessibleName('Cardboard box, in storage');
  });

  test('changes nothing in the room while a prop is dragged across it', async ({ page }) => {
    await room.startInventoryDrag('Cardboard box');
    await room.dragOverCell(4, 2);
    await expect(page.getByTestId('placement-valid')).toBeVisible();
    const mutations = await page.getByTestId('room').evaluateHandle((element) => {
      const records: MutationRecord[] = [];
      const observer = new MutationObserver((newRecords) => records.push(...newRecords));
      observer.observe(element, { subtree: true, childList: true, attributes: true });
      return records;
    });

    await room.dragOverCell(0, 4);
    await expect(page.getByTestId('placement-blocked')).toBeVisible();

    expect(await mutations.evaluate((records) => records.length)).toBe(0);
  });

  test('moves a placed prop by dragging it', async () => {
    await room.startRoomDrag(projectCell(2.5, 5.5));
    await room.moveInRoom(projectCell(4.5, 3.5));
    await room.releasePointer();

    await expect(room.getTile('Plump cushion')).toHaveAccessibleName('Plump cushion, row 4, column 5');
  });

  test('puts away a prop that is dropped on the panel', async () => {
    await room.startRoomDrag(projectCell(2.5, 5.5));
    await room.moveInRoom({ x: 100, y: 260 });
    await room.releasePointer();

    await expect(room.getTile('Plump cushion')).toHaveAccessibleName('Plump cushion, in storage');
  });

  test('places a stored prop when its tile is tapped', async () => {
    await room.getTile('Cardboard box').click();

    await expect(room.getTile('Cardboard box')).toHaveAccessibleName('Cardboard box, row 3, column 4');
  });

  test('selects the prop that is tapped in the room', async ({ app }) => {
    await room.tapRoom(projectCell(2.5, 5.5));
    await app.tapButton('Move down and right');

    await expect(room.getTile('Plump cushion')).toHaveAccessibleName('Plump cushion, row 6, column 4');
  });
});

test('paints all 16 cells of a stroke that has one move event', async ({ app, page }) => {
  const room = new RoomPage(page);
  const canvas = page.getByRole('slider');
  await app.open('/room/wallpaper', { data: 'empty' });

  await room.startStroke(canvas, [0, 0], [15, 15]);
  await room.releasePointer();

  await expect(canvas).toHaveAttribute('aria-valuetext', 'Row 1, column 1, Rose');
  await expect(canvas.locator('path[fill="#f0849b"]').first()).toHaveAttribute(
    'd',
    /^(M(\d+) \2h1v1h-1z){16}$/,
  );
});

test('draws a stroke in progress without redrawing the room', async ({ app, page }) => {
  const room = new RoomPage(page);
  const canvas = page.getByRole('slider');
  const roseWallPath = page.getByRole('img', { name: 'Preview of the room' }).locator('path[fill="#f0849b"]');
  await app.open('/room/wallpaper', { data: 'empty' });

  await room.startStroke(canvas, [2, 8], [12, 8]);
  await expect(canvas.locator('path[fill="#f0849b"]')).toHaveAttribute('d', /M12 8/);
  await expect(roseWallPath).toHaveCount(0);

  await room.releasePointer();
  await expect(roseWallPath).toBeVisible();
});

test('pays once for a double tap on the ghost', async ({ app, page }) => {
  await app.open('/room', { data: 'empty' });

  await page.getByRole('button', { name: 'Catch the ghost' }).dblclick();

  await expect(page.getByRole('button', { name: /^15 jelly/ })).toBeVisible();
});

test('charges once for a double tap on Buy', async ({ app, page }) => {
  const room = new RoomPage(page);
  await app.open('/room', { data: 'empty' });
  await app.tapButton('Catch the ghost');
  await app.tapButton('Catch the ghost');
  await room.selectOption('Decor');
  await room.getTile('Cactus').click();

  await page.getByRole('button', { name: 'Buy for 10 jelly' }).dblclick();

  await expect(page.getByRole('button', { name: /^15 jelly/ })).toBeVisible();
});

test('loads older jelly history on scrolling', async ({ app, page }) => {
  const decemberEntry = page.getByText(/Dec \d+, 2026/).first();
  await app.open('/room/jelly', { data: 'sample' });
  await page.getByRole('heading', { name: 'History' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(decemberEntry).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('the cat walks to a tapped cell', async ({ app, page }) => {
  const room = new RoomPage(page);
  await app.open('/room', { data: 'empty' });

  await room.tapRoom(projectCell(0.5, 5.5));

  await expect.poll(() => room.getCenterX(page.getByRole('button', { name: 'Stroke the cat' }))).toBe(22);
});

test('runs no looping animation with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/room', { data: 'empty' });
  await page.getByRole('button', { name: 'Catch the ghost' }).hover();

  expect(await new RoomPage(page).countLoopingAnimations()).toBe(0);
});

test('stops its animations while another screen is on top', async ({ app, page }) => {
  const room = new RoomPage(page);
  await app.open('/room', { data: 'empty' });
  await expect.poll(() => room.countLoopingAnimations()).toBeGreaterThan(0);

  await app.tapButton(/^5 jelly/);

  await expect.poll(() => room.countLoopingAnimations()).toBe(0);
});
