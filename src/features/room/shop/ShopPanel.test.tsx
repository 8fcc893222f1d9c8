import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { FakeDeviceOptions } from '../../../../dev/fakes/createFakeServices';
import { failCommits } from '../../../../dev/fakes/sqlite';
import { pressButtons } from '../../../../dev/testing/pressButtons';
import { pressTwiceBeforeRender } from '../../../../dev/testing/pressTwiceBeforeRender';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createStoreWithJelly } from '../../../../dev/testing/roomFixtures';

const LAST_SEOLLAL_MINUTE = { now: '2027-02-28T06:59', timeZone: 'America/Los_Angeles' };

/** The balance is 50, with the reward for opening the app. */
async function renderShop(deviceOptions?: FakeDeviceOptions) {
  const { services } = await createStoreWithJelly(45, deviceOptions);
  const { user } = await renderApp({ url: '/room', services });
  return {
    services,
    user,
    async advanceClock(localTime: string) {
      services.clock.setNow(localTime);
      await act(() => jest.advanceTimersByTime(60_000));
    },
  };
}

async function openPreview(tileName: string): Promise<void> {
  await pressButtons(tileName);
  await act(() => jest.advanceTimersByTime(350));
}

test('charges nothing for a preview', async () => {
  await renderShop();

  await openPreview('Lucky pouch, 20 jelly');
  await pressButtons('Back to the shop');

  expect(screen.getByRole('button', { name: /^50 jelly/ })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Android Back closes a preview and stays in the room', async () => {
    await renderShop();
    await openPreview('Lucky pouch, 20 jelly');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Shield kite, 30 jelly' })).toBeOnTheScreen();
  });
}

test('buys a prop from a category', async () => {
  const { user } = await renderShop();

  await user.press(await screen.findByRole('radio', { name: 'Furniture' }));
  await openPreview('Floor lamp, 25 jelly');
  await pressButtons('Buy for 25 jelly', 'Back to the shop');

  expect(screen.getByRole('button', { name: 'Floor lamp, Owned' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^25 jelly/ })).toBeOnTheScreen();
});

test('charges once for a double tap', async () => {
  await renderShop();
  await openPreview('Lucky pouch, 20 jelly');

  await pressTwiceBeforeRender(screen.getByRole('button', { name: 'Buy for 20 jelly' }));

  expect(screen.getByRole('button', { name: /^30 jelly/ })).toBeOnTheScreen();
});

test('ignores a press on Buy straight after the press on the tile', async () => {
  await renderShop();

  await pressButtons('Lucky pouch, 20 jelly', 'Buy for 20 jelly');

  expect(screen.getByRole('button', { name: /^50 jelly/ })).toBeOnTheScreen();
});

test('says how much jelly is missing', async () => {
  await renderShop();

  await openPreview('Folding screen, 90 jelly');

  expect(screen.getByText('You need 40 more jelly.')).toBeOnTheScreen();
});

test('keeps the jelly when the purchase cannot be saved', async () => {
  const { services } = await renderShop();
  await openPreview('Lucky pouch, 20 jelly');
  failCommits(services.sqlite);

  await pressButtons('Buy for 20 jelly');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^50 jelly/ })).toBeOnTheScreen();
});

test('counts down in seconds on the last day of a sale', async () => {
  const { advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);

  await advanceClock('2027-02-28T06:59:45');

  expect(screen.getByText('00:00:15 left')).toBeOnTheScreen();
});

test('opens the next sale at Korean midnight', async () => {
  const { advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);

  await advanceClock('2027-02-28T07:00');

  expect(screen.getByText('92d 0h left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cherry tree, 90 jelly' })).toBeOnTheScreen();
});

test('acceptance check 10: an owned seasonal prop is still placeable after its sale', async () => {
  const { advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);
  await openPreview('Lucky pouch, 20 jelly');
  await pressButtons('Buy for 20 jelly', 'Arrange it', 'Put away');

  await advanceClock('2027-02-28T07:00');
  await pressButtons('Lucky pouch, in storage');

  expect(screen.getByRole('button', { name: 'Lucky pouch, row 3, column 4' })).toBeOnTheScreen();
});

test('acceptance check 10: an unowned seasonal prop is not purchasable after its sale', async () => {
  const { advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);
  await openPreview('Shield kite, 30 jelly');

  await advanceClock('2027-02-28T07:00');

  expect(screen.getByRole('button', { name: 'Not on sale' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
});
