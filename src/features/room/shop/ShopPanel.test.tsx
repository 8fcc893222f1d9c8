import { act, screen } from '@testing-library/react-native';

import type { FakeDeviceOptions } from '../../../../dev/fakes/createFakeServices';
import { failCommits } from '../../../../dev/fakes/sqlite';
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
    pressButton: async (name: string) => user.press(await screen.findByRole('button', { name })),
    async advanceClock(localTime: string) {
      services.clock.setNow(localTime);
      await act(() => jest.advanceTimersByTime(60_000));
    },
  };
}

test('charges nothing for a preview', async () => {
  const { pressButton } = await renderShop();

  await pressButton('Lucky pouch, 20 jelly');
  await pressButton('Back to the shop');

  expect(screen.getByRole('button', { name: /^50 jelly/ })).toBeOnTheScreen();
});

test('buys a prop from a category', async () => {
  const { user, pressButton } = await renderShop();

  await user.press(await screen.findByRole('radio', { name: 'Furniture' }));
  await pressButton('Floor lamp, 25 jelly');
  await pressButton('Buy for 25 jelly');
  await pressButton('Back to the shop');

  expect(screen.getByRole('button', { name: 'Floor lamp, Owned' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^25 jelly/ })).toBeOnTheScreen();
});

test('says how much jelly is missing', async () => {
  const { pressButton } = await renderShop();

  await pressButton('Folding screen, 90 jelly');

  expect(screen.getByText('You need 40 more jelly.')).toBeOnTheScreen();
});

test('keeps the jelly when the purchase cannot be saved', async () => {
  const { services, pressButton } = await renderShop();
  await pressButton('Lucky pouch, 20 jelly');
  failCommits(services.sqlite);

  await pressButton('Buy for 20 jelly');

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
  const { pressButton, advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);
  await pressButton('Lucky pouch, 20 jelly');
  await pressButton('Buy for 20 jelly');
  await pressButton('Arrange it');
  await pressButton('Put away');

  await advanceClock('2027-02-28T07:00');
  await pressButton('Lucky pouch, in storage');

  expect(screen.getByRole('button', { name: 'Lucky pouch, row 3, column 4' })).toBeOnTheScreen();
});

test('acceptance check 10: an unowned seasonal prop is not purchasable after its sale', async () => {
  const { pressButton, advanceClock } = await renderShop(LAST_SEOLLAL_MINUTE);
  await pressButton('Shield kite, 30 jelly');

  await advanceClock('2027-02-28T07:00');

  expect(screen.getByRole('button', { name: 'Not on sale' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
});
