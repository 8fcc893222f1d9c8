import { screen } from '@testing-library/react-native';

import { failCommits } from '../../../../dev/fakes/sqlite';
import { buildJob } from '../../../../dev/sampleData/buildJob';
import { findDialog, findSheet, renderApp } from '../../../../dev/testing/renderApp';
import { findJob } from '../../../database/queries/jobs';
import { listTags } from '../../../database/queries/tags';

const STUDIO_TAG = { id: 'studio', name: 'Mauve Studio', color: 'rose' };
const CAFE_TAG = { id: 'cafe', name: 'Oreum Coffee', color: 'sky' };

/** Presses `buttonName` on a list in which two jobs have `STUDIO_TAG` and none has `CAFE_TAG`. */
async function openPanel(buttonName: string) {
  const jobs = [buildJob({ id: 'job-1', tagId: 'studio' }), buildJob({ id: 'job-2', tagId: 'studio' })];
  const app = await renderApp({ url: '/settings/tags', tags: [STUDIO_TAG, CAFE_TAG], jobs });
  await app.user.press(await screen.findByRole('button', { name: buttonName }));
  const sheet = await findSheet();
  return {
    ...app,
    sheet,
    pressButton: (name: string) => app.user.press(sheet.getByRole('button', { name })),
  };
}

test('adds a tag in an unused colour', async () => {
  const { user, sheet, pressButton, database } = await openPanel('Add tag');

  await user.paste(sheet.getByLabelText('Name'), 'Weddings');
  await pressButton('Save');

  expect(listTags(database)[2]).toMatchObject({ name: 'Weddings', color: 'violet' });
});

test('renames and recolours a tag', async () => {
  const { user, sheet, pressButton, database } = await openPanel('Mauve Studio');

  await user.paste(sheet.getByLabelText('Name'), 'MAUVE studio');
  await user.press(sheet.getByRole('radio', { name: 'Lime' }));
  await pressButton('Save');

  expect(listTags(database)[0]).toEqual({ id: 'studio', name: 'MAUVE studio', color: 'lime' });
});

test('explains a duplicate name', async () => {
  const { user, sheet, pressButton } = await openPanel('Mauve Studio');

  await user.paste(sheet.getByLabelText('Name'), 'oreum coffee');
  await pressButton('Save');

  expect(await sheet.findByText('You already have a tag with this name.')).toBeOnTheScreen();
});

test('keeps the typed name when the write fails', async () => {
  const { user, sheet, pressButton, services } = await openPanel('Add tag');
  failCommits(services.sqlite);

  await user.paste(sheet.getByLabelText('Name'), 'Weddings');
  await pressButton('Save');

  expect(await sheet.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(sheet.getByLabelText('Name')).toHaveDisplayValue('Weddings');
});

test.each([
  ['Delete', [STUDIO_TAG]],
  ['Cancel', [STUDIO_TAG, CAFE_TAG]],
])('asks before deleting an unused tag, and follows %s', async (actionName, expectedTags) => {
  const { user, pressButton, database } = await openPanel('Oreum Coffee');

  await pressButton('Delete');
  await user.press((await findDialog()).getByRole('button', { name: actionName }));

  expect(listTags(database)).toEqual(expectedTags);
});

test('shows the job count of a tag in use, and requires a choice before deleting it', async () => {
  const { sheet, pressButton } = await openPanel('Mauve Studio');

  await pressButton('Delete');

  expect(sheet.getByText(/^2 jobs have this tag/)).toBeOnTheScreen();
  expect(sheet.getByRole('button', { name: 'Move and delete' })).toBeDisabled();
});

test.each([
  ['Oreum Coffee', 'cafe'],
  ['No tag', null],
])('moves the jobs of a deleted tag to %s', async (replacementName, expectedTagId) => {
  const { user, sheet, pressButton, database } = await openPanel('Mauve Studio');

  await pressButton('Delete');
  await user.press(sheet.getByRole('radio', { name: replacementName }));
  await pressButton('Move and delete');

  expect(findJob(database, 'job-1').tagId).toBe(expectedTagId);
  expect(listTags(database)).toEqual([CAFE_TAG]);
});
