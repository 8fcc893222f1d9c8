import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../../../dev/testing/pressButtons';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createStoreWithJelly } from '../../../../dev/testing/roomFixtures';
import { purchaseProp } from '../../../database/commands/roomProps';
import { getRoom } from '../../../database/queries/room';

/** The room holds the starter props, except for the starter rug, which does not fit beside the purchased one. */
async function renderArrangePanel() {
  const { store, services } = await createStoreWithJelly(100);
  store.runCommand(purchaseProp, 'pawRug');
  const { user, database } = await renderApp({ url: '/room', services });
  await user.press(await screen.findByRole('radio', { name: 'Arrange' }));
  return { database };
}

test('moves a prop without dragging', async () => {
  await renderArrangePanel();

  await pressButtons('Potted tree, row 1, column 1', 'Move down and right', 'Move down and left');

  expect(screen.getByRole('button', { name: 'Potted tree, row 2, column 2' })).toBeSelected();
});

test('disables a move that would leave the room', async () => {
  await renderArrangePanel();

  await pressButtons('Potted tree, row 1, column 1');

  expect(screen.getByRole('button', { name: 'Move up and left' })).toBeDisabled();
});

test('rotates a prop', async () => {
  const { database } = await renderArrangePanel();

  await pressButtons('Potted tree, row 1, column 1', 'Rotate');

  expect(getRoom(database).placedProps).toContainEqual({ propId: 'plant', x: 0, y: 0, rotation: 1 });
});

test('moves a wall item to the other wall', async () => {
  await renderArrangePanel();

  await pressButtons('Sunny window, right wall, position 3', 'Other wall');

  expect(screen.getByRole('button', { name: 'Sunny window, left wall, position 3' })).toBeOnTheScreen();
});

test('swaps a stored prop that has no space for the prop in its way', async () => {
  await renderArrangePanel();

  await pressButtons('Strawberry rug, in storage');

  expect(await screen.findByText('Put away to make space: Paw rug')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Strawberry rug, row 2, column 3' })).toBeSelected();
});
