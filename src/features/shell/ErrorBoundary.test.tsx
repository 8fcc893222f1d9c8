import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { failStatements } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { renderApp } from '../../../dev/testing/renderApp';

test('shows the stored data again on a retry after a screen throws', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  const { user, services } = await renderApp({
    jobs: [buildJob({ title: 'Lookbook', workItems: [{ startDate: '2027-02-18' }] })],
  });
  const stopFailing = failStatements(services.sqlite);
  await user.press(await screen.findByLabelText('Jobs'));
  await screen.findByRole('heading', { name: 'Something went wrong' });

  stopFailing();
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: /Lookbook/ })).toBeOnTheScreen();
});
