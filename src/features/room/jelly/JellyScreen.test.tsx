import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { createStoreWithJelly } from '../../../../dev/testing/roomFixtures';
import { purchaseProp } from '../../../database/commands/roomProps';

test('says how much is left of the daily cap', async () => {
  await renderApp({ url: '/room/jelly' });

  expect(await screen.findByText(/^You can earn 15 more today/)).toBeOnTheScreen();
});

test('names the prop of a purchase in the history', async () => {
  const { store, services } = await createStoreWithJelly(100);
  store.runCommand(purchaseProp, 'lamp');

  await renderApp({ url: '/room/jelly', services });

  expect(await screen.findByLabelText('Purchase, Wed, Feb 17 · Floor lamp, −25 jelly')).toBeOnTheScreen();
});
