import { act, screen } from '@testing-library/react-native';

import { failCommits } from '../../../../dev/fakes/sqlite';
import { pressTwiceBeforeRender } from '../../../../dev/testing/pressTwiceBeforeRender';
import { renderApp } from '../../../../dev/testing/renderApp';

async function renderRoomAfterCatches(catchCount: number) {
  const app = await renderApp({ url: '/room' });
  for (let index = 0; index < catchCount; index += 1) {
    await app.user.press(await screen.findByRole('button', { name: 'Catch the ghost' }));
    await act(() => jest.advanceTimersByTime(3000));
  }
  return app;
}

test('pays 10 jelly a catch outside the daily cap', async () => {
  await renderRoomAfterCatches(2);

  expect(screen.getByRole('button', { name: /^25 jelly/ })).toBeOnTheScreen();
  expect(screen.getByText('5 / 20')).toBeOnTheScreen();
});

test('pays once for a double tap', async () => {
  await renderRoomAfterCatches(0);

  await pressTwiceBeforeRender(await screen.findByRole('button', { name: 'Catch the ghost' }));

  expect(screen.getByRole('button', { name: /^15 jelly/ })).toBeOnTheScreen();
});

test('shows the catches that are left', async () => {
  await renderRoomAfterCatches(1);

  expect(screen.getByText('2 catches left')).toBeOnTheScreen();
});

test('does not return after the third catch when the app restarts', async () => {
  const { services } = await renderRoomAfterCatches(3);

  await screen.unmount();
  await renderApp({ url: '/room', services });

  expect(await screen.findByText('Back Feb 27')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Catch the ghost' })).not.toBeOnTheScreen();
});

test('stays when the catch cannot be saved', async () => {
  const { user, services } = await renderRoomAfterCatches(0);
  failCommits(services.sqlite);

  await user.press(await screen.findByRole('button', { name: 'Catch the ghost' }));

  expect(screen.getByRole('button', { name: 'Catch the ghost' })).toBeOnTheScreen();
});

test('arrives at Korean midnight while the room is open', async () => {
  const { services } = await renderApp({
    url: '/room',
    now: '2027-02-16T06:59:59',
    timeZone: 'America/Los_Angeles',
  });
  expect(await screen.findByText('Back Feb 17')).toBeOnTheScreen();

  services.clock.setNow('2027-02-16T07:00');
  await act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', { name: 'Catch the ghost' })).toBeOnTheScreen();
});
