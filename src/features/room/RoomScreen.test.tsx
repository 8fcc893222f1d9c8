import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../dev/sampleData/buildJob';
import { findSheet, renderApp } from '../../../dev/testing/renderApp';

async function submitCatName(name: string) {
  const { user } = await renderApp({ url: '/room' });
  await user.press(await screen.findByRole('button', { name: 'Name your cat' }));
  const sheet = await findSheet();
  await user.paste(sheet.getByLabelText('Name'), name);
  await user.press(sheet.getByRole('button', { name: 'Save' }));
}

test('names the room after the cat', async () => {
  await submitCatName('Nabi');

  expect(await screen.findByRole('heading', { name: 'Nabi’s room' })).toBeOnTheScreen();
});

test('refuses a name of more than 10 characters', async () => {
  await submitCatName('Sir Whiskers');

  expect(await screen.findByText('Use 10 characters or fewer.')).toBeOnTheScreen();
});

test('the cat is asleep at night in the time zone of the device', async () => {
  const { user } = await renderApp({
    url: '/room',
    now: '2027-02-17T23:00',
    timeZone: 'America/Los_Angeles',
  });

  await user.press(await screen.findByRole('button', { name: 'Wake the cat' }));

  expect(screen.getByText('Five more minutes…')).toBeOnTheScreen();
});

test('the cat celebrates a payment that was received today', async () => {
  const job = buildJob({ payments: [{ enteredAmount: 500_000, receipts: [{ date: '2027-02-17' }] }] });

  await renderApp({ url: '/room', jobs: [job] });

  expect(await screen.findByText('Payday! Treats all round!')).toBeOnTheScreen();
});
