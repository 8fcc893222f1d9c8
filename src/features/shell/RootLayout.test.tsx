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

function listHostProps(hostType: string) {
  return screen.container.queryAll(({ type }) => type === hostType).map(({ props }) => props);
}

test('draws the dark background behind screen transitions in the dark scheme', async () => {
  await renderApp({ url: '/settings/privacy', settings: { colorScheme: 'dark' } });

  expect(listHostProps('RNSScreenStack')).toMatchObject([{ nativeContainerBackgroundColor: '#161412' }]);
});

test('starts the back swipe only from the edge of a pushed screen', async () => {
  await renderApp({ url: '/settings/privacy' });

  expect(listHostProps('RNSScreen').at(-1)).toMatchObject({ fullScreenSwipeEnabled: 'false' });
});
