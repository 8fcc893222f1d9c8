import { fireEvent, screen } from '@testing-library/react-native';

import { buildJob } from '../../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../../dev/testing/createTestStore';
import { mockAnimatedRef } from '../../../../dev/testing/mockAnimatedRef';
import { findDialog, findSheet, renderApp } from '../../../../dev/testing/renderApp';
import { saveScheduleType } from '../../../database/commands/scheduleTypes';
import { findJob } from '../../../database/queries/jobs';
import { listScheduleTypes } from '../../../database/queries/scheduleTypes';

const SCREEN_URL = '/settings/schedule-types';
const PRESET_NAMES = ['Deadline', 'Payment', 'Visit', 'Meeting', 'Contact'];
const SHOOT_JOB = buildJob({ workItems: [{ typeId: 'shoot', startDate: '2027-02-20' }] });

/** Opens the list with the presets and one custom type, Shoot. */
async function openList(jobs = []) {
  const { store, services } = await createTestStore();
  store.runCommand(saveScheduleType, { id: 'shoot', name: 'Shoot', color: 'lime', isPayment: false });
  return renderApp({ url: SCREEN_URL, services, jobs });
}

async function openPanel(buttonName: string, jobs = []) {
  const app = await openList(jobs);
  await app.user.press(await screen.findByRole('button', { name: buttonName }));
  return { ...app, sheet: await findSheet() };
}

async function restartApp(services, settings = {}) {
  await screen.unmount();
  await renderApp({ url: SCREEN_URL, services, settings });
}

async function moveType(name: string, actionName: 'moveUp' | 'moveDown') {
  const handle = await screen.findByRole('button', { name: `Reorder ${name}` });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
}

function listTypeNames(): string[] {
  return screen
    .getAllByRole('button', { name: /^Reorder / })
    .map((handle) => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

beforeAll(mockAnimatedRef);

test('acceptance check 7: a custom type moved above Meeting stays there after a restart', async () => {
  const { services } = await openList();

  await moveType('Shoot', 'moveUp');
  await moveType('Shoot', 'moveUp');
  await restartApp(services);

  expect(listTypeNames()).toEqual(['Deadline', 'Payment', 'Visit', 'Shoot', 'Meeting', 'Contact']);
});

test('does not move a type past either end', async () => {
  await openList();

  await moveType('Deadline', 'moveUp');
  await moveType('Shoot', 'moveDown');

  expect(listTypeNames()).toEqual([...PRESET_NAMES, 'Shoot']);
});

test('adds a payment type', async () => {
  const { user, sheet, database } = await openPanel('Add type');

  await user.paste(sheet.getByLabelText('Name'), 'Deposit');
  await user.press(sheet.getByRole('switch', { name: 'Payment type' }));
  await user.press(sheet.getByRole('button', { name: 'Save' }));

  expect(listScheduleTypes(database).at(-1)).toMatchObject({ name: 'Deposit', isPayment: true });
});

test('refuses the name of a preset', async () => {
  const { user, sheet } = await openPanel('Shoot');

  await user.paste(sheet.getByLabelText('Name'), 'meeting');
  await user.press(sheet.getByRole('button', { name: 'Save' }));

  expect(await sheet.findByText('You already have a type with this name.')).toBeOnTheScreen();
});

test.each([
  ['follows the language after a change of colour only', 'Meeting', '미팅'],
  ['keeps a new name in another language', 'Call', 'Call'],
])('a preset %s', async (_description, typedName, expectedName) => {
  const { user, sheet, services } = await openPanel('Meeting');

  await user.paste(sheet.getByLabelText('Name'), typedName);
  await user.press(sheet.getByRole('radio', { name: 'Brown' }));
  await user.press(sheet.getByRole('button', { name: 'Save' }));
  await restartApp(services, { language: 'ko' });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('locks the payment flag of a type in use', async () => {
  const { sheet } = await openPanel('Shoot', [SHOOT_JOB]);

  expect(sheet.getByRole('switch', { name: 'Payment type' })).toBeDisabled();
});

test('offers no Delete for a preset', async () => {
  const { sheet } = await openPanel('Visit');

  expect(sheet.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('deletes an unused type after confirmation', async () => {
  const { user, sheet } = await openPanel('Shoot');

  await user.press(sheet.getByRole('button', { name: 'Delete' }));
  await user.press((await findDialog()).getByRole('button', { name: 'Delete' }));

  expect(listTypeNames()).toEqual(PRESET_NAMES);
});

test('offers only types of the same kind for the items of a type in use', async () => {
  const { user, sheet } = await openPanel('Shoot', [SHOOT_JOB]);

  await user.press(sheet.getByRole('button', { name: 'Delete' }));

  expect(sheet.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
    'Deadline',
    'Visit',
    'Meeting',
    'Contact',
  ]);
});

test('moves the items of a type in use, then deletes it', async () => {
  const { user, sheet, database } = await openPanel('Shoot', [SHOOT_JOB]);

  await user.press(sheet.getByRole('button', { name: 'Delete' }));
  await user.press(sheet.getByRole('radio', { name: 'Visit' }));
  await user.press(sheet.getByRole('button', { name: 'Move and delete' }));

  expect(findJob(database, 'job-1').workItems[0].typeId).toBe('visit');
  expect(listTypeNames()).toEqual(PRESET_NAMES);
});
