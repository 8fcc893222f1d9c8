import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';
import { grantJellyReward } from '../../database/commands/jelly';

test('opens the room', async () => {
  const { user, getUrl } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Cat room, 5 jelly' }));

  expect(getUrl()).toBe('/room');
});

test('celebrates when a payment is marked received', async () => {
  const job = buildJob({
    payments: [{ enteredAmount: 500_000, payday: { kind: 'exact', date: '2027-02-17' } }],
  });
  const { user } = await renderApp({ url: '/?date=2027-02-17', jobs: [job] });
  await user.press((await findSheet()).getByRole('checkbox'));
  expect(screen.queryByTestId('cat-celebration')).not.toBeOnTheScreen();

  await user.press(await screen.findByRole('button', { name: 'Mark received' }));

  expect(await screen.findByTestId('cat-celebration')).toBeOnTheScreen();
});

test('acceptance check 6: with 18 jelly earned today, completing two items credits only 2', async () => {
  const job = buildJob({ workItems: [{ startDate: '2027-02-17' }, { startDate: '2027-02-17' }] });
  const { store, services } = await createTestStore({ jobs: [job] });
  store.runCommand((context) => {
    grantJellyReward(context, 'paymentConfirmed', 'earlier-payment');
    for (const itemId of ['1', '2', '3', '4']) grantJellyReward(context, 'itemDone', itemId);
  }, undefined);
  const { user } = await renderApp({ url: '/?date=2027-02-17', services });
  expect(await screen.findByRole('button', { name: 'Cat room, 18 jelly' })).toBeOnTheScreen();

  for (const checkbox of (await findSheet()).getAllByRole('checkbox')) await user.press(checkbox);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  await user.press(screen.getByRole('button', { name: 'Cat room, 20 jelly' }));
  expect(await screen.findByText('20 / 20')).toBeOnTheScreen();
});
