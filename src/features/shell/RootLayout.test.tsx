import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

test('follows the device language', async () => {
  await renderApp({ url: '/jobs', language: 'ko' });

  expect(await screen.findByRole('heading', { name: '작업' })).toBeOnTheScreen();
});

test('prefers the stored language to the device language', async () => {
  await renderApp({ url: '/jobs', language: 'ko', settings: { language: 'en' } });

  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});

test('leads from an unknown link to the calendar', async () => {
  const { user, getUrl } = await renderApp({ url: '/no-such-screen' });

  await user.press(await screen.findByRole('button', { name: 'Open the calendar' }));

  expect(getUrl()).toBe('/');
});
