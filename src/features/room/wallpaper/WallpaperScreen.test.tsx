import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { failCommits } from '../../../../dev/fakes/sqlite';
import { findDialog, renderApp } from '../../../../dev/testing/renderApp';
import { getRoom } from '../../../database/queries/room';

/** Opens the painter on the plain pattern, with the rose colour (digit `a`) selected. */
async function renderPainter() {
  const { user, database, services } = await renderApp({ url: '/room' });
  const pressControl = async (role: 'button' | 'radio', name: string | RegExp) =>
    user.press(await screen.findByRole(role, { name }));
  await pressControl('radio', 'Wallpaper');
  await pressControl('radio', 'Plain');
  await pressControl('button', 'Paint on this one');
  return { services, pressControl, getStoredPixels: () => getRoom(database).wallpaper.pixels };
}

async function performCanvasActions(...actionNames: string[]) {
  for (const actionName of actionNames) {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

test('paints every cell between two distant move events', async () => {
  const { getStoredPixels } = await renderPainter();
  const stroke = createGestureController('wallpaper-stroke');

  await act(async () => {
    stroke.begin({ x: 1, y: 1 });
    stroke.activate({ x: 2000, y: 1 });
    stroke.end();
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(getStoredPixels()).toBe('a'.repeat(16).padEnd(256, '0'));
});

test('paints the cell under the cursor of a screen reader', async () => {
  const { getStoredPixels } = await renderPainter();

  await performCanvasActions('nextRow', 'increment', 'activate');

  expect(getStoredPixels().indexOf('a')).toBe(17);
});

test('fills with the selected colour', async () => {
  const { pressControl, getStoredPixels } = await renderPainter();

  await pressControl('radio', 'Fill');
  await pressControl('radio', 'Navy');
  await performCanvasActions('activate');

  expect(getStoredPixels()).toBe('9'.repeat(256));
});

test('stores the result of undo and redo', async () => {
  const { pressControl, getStoredPixels } = await renderPainter();
  await performCanvasActions('activate', 'increment', 'activate');

  for (const name of ['Undo', 'Undo', 'Redo']) await pressControl('button', name);

  expect(getStoredPixels()).toBe('a'.padEnd(256, '0'));
});

test('keeps a drawing when a pattern is chosen after it', async () => {
  const { pressControl, getStoredPixels } = await renderPainter();
  await performCanvasActions('activate');
  await pressControl('button', 'Back');

  await pressControl('radio', 'Stars');
  await pressControl('radio', 'Mine 1');

  expect(getStoredPixels()).toBe('a'.padEnd(256, '0'));
});

test('returns to the default pattern when the drawing is deleted', async () => {
  const { pressControl } = await renderPainter();
  await performCanvasActions('activate');

  await pressControl('button', 'Delete this wallpaper');
  await pressControl('button', 'Delete');

  expect(await screen.findByRole('radio', { name: 'Paws' })).toBeChecked();
});

test('saves a failed stroke on retry', async () => {
  const { services, pressControl, getStoredPixels } = await renderPainter();
  const restoreCommits = failCommits(services.sqlite);
  await performCanvasActions('activate');
  restoreCommits();

  await pressControl('button', /^Not saved yet/);

  expect(getStoredPixels()).toBe('a'.padEnd(256, '0'));
});

test('asks before leaving a drawing that could not be saved', async () => {
  const { services, pressControl } = await renderPainter();
  failCommits(services.sqlite);
  await performCanvasActions('activate');

  await pressControl('button', 'Back');

  expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
});
