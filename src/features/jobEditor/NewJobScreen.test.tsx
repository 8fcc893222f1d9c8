import { act, fireEvent, screen } from '@testing-library/react-native';

import { failCommits } from '../../../dev/fakes/sqlite';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { findDialog } from '../../../dev/testing/renderApp';
import { renderJobEditor } from '../../../dev/testing/renderJobEditor';
import { getSettings } from '../../database/queries/settings';
import { listTags } from '../../database/queries/tags';

test('acceptance check 2: 1,000,000 with VAT and withholding nets 1,067,000', async () => {
  const { pressControl, fillField } = await renderJobEditor({ url: '/jobs' });
  await pressControl('Add job');
  await fillField('Title', 'Logo redesign');
  await fillField('Fee', '1000000');
  await pressControl('Withholding', 'switch');
  await pressControl('Add 10% VAT', 'switch');
  expect(screen.getByLabelText('Net, ₩1,067,000')).toBeOnTheScreen();

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Logo redesign.*₩1,067,000/ })).toBeOnTheScreen();
});

test('acceptance check 3: "end of month" for March 2025 puts a banner on the calendar', async () => {
  const { pressControl, pressInSheet, fillField } = await renderJobEditor({ url: '/?month=2025-03' });
  await pressControl('Add job');
  await fillField('Title', 'Logo redesign');
  await fillField('Fee', '500000');
  await pressControl('Add Payment');
  await pressInSheet('Mar, Work month', 'radio');
  await pressInSheet('End, 21–31', 'radio');
  await pressInSheet('Set to End of Mar, 2025');

  await pressControl('Save');

  expect(await screen.findAllByLabelText(/End of Mar.* · Logo redesign/)).toHaveLength(11);
});

test('starts a schedule item in the month that the calendar showed', async () => {
  const { pressControl } = await renderJobEditor({ url: '/?month=2027-10' });
  await pressControl('Add job');

  await pressControl('Add Visit');

  expect(screen.getByRole('button', { name: 'Add on Oct 1' })).toBeOnTheScreen();
});

test('takes the VAT out of an amount that includes it', async () => {
  const { pressControl, pressInSheet, fillField } = await renderJobEditor();
  await fillField('Fee', '220000');

  await pressControl('Fee entered: Before tax');
  await pressInSheet('VAT included', 'radio');

  expect(screen.getByText('₩200,000')).toBeOnTheScreen();
  expect(screen.getByText('+₩20,000')).toBeOnTheScreen();
});

test('selects the default rate when withholding is switched on', async () => {
  const { pressControl } = await renderJobEditor({
    settings: { defaultWithholdingRate: 'business2Percent' },
  });

  await pressControl('Withholding', 'switch');

  expect(screen.getByRole('radio', { name: '2.2%' })).toBeChecked();
});

test('saves a tag created in place, a colour, a client and a note', async () => {
  const { pressControl, pressInSheet, fillField, listStoredJobs, database } = await renderJobEditor();
  await fillField('Title', ' Menu\nboard ');
  await pressControl('New tag');
  await fillField('Name', 'Design');
  await pressInSheet('Save');
  await pressControl('Colour, Automatic');
  await pressInSheet('Lime', 'radio');
  await fillField('Client', 'Oreum Coffee');
  await fillField('Note', 'Two rounds');

  await pressControl('Save');

  expect(listStoredJobs()).toMatchObject([
    {
      title: 'Menu board',
      tagId: listTags(database)[0].id,
      color: 'lime',
      clientName: 'Oreum Coffee',
      note: 'Two rounds',
    },
  ]);
});

test.each([
  ['Title', '  ', 'This can’t be empty.'],
  ['Title', '가'.repeat(61), 'Use 60 characters or fewer.'],
  ['Fee', '1.5', 'Enter whole won, without decimals.'],
])('refuses the %s %j with a message', async (label, text, expectedMessage) => {
  const { pressControl, fillField, listStoredJobs } = await renderJobEditor();
  await fillField('Title', 'Menu board');
  await fillField(label, text);

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(listStoredJobs()).toEqual([]);
});

test('creates one job and goes back one screen on a double tap of Save', async () => {
  const { pressControl, fillField, listStoredJobs, getUrl } = await renderJobEditor({ url: '/jobs' });
  await pressControl('Add job');
  await fillField('Title', 'Menu board');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
  });

  expect(listStoredJobs()).toHaveLength(1);
  expect(getUrl()).toBe('/jobs');
});

describe('a failed write', () => {
  async function failSave() {
    const editor = await renderJobEditor();
    await editor.fillField('Title', 'Menu board');
    await editor.fillField('Fee', '500000');
    const restoreCommits = failCommits(editor.services.sqlite);
    await editor.pressControl('Save');
    restoreCommits();
    return editor;
  }

  test('rolls back and shows a toast', async () => {
    const { listStoredJobs } = await failSave();

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(listStoredJobs()).toEqual([]);
  });

  test('keeps the draft for another try', async () => {
    const { pressControl, listStoredJobs } = await failSave();

    await pressControl('Save');

    expect(listStoredJobs()).toMatchObject([{ title: 'Menu board', payments: [{ enteredAmount: 500_000 }] }]);
  });
});

test('asks before it discards typed text', async () => {
  const { pressControl, pressInDialog, fillField } = await renderJobEditor();
  await fillField('Title', 'Menu board');

  await pressControl('Close');
  await pressInDialog('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Menu board');
});

test('prefills the tax and the payday from the latest job of a suggested client', async () => {
  const clientJob = { clientName: '오름커피', workItems: [{ startDate: '2026-11-05' }] };
  const payments = [{ enteredAmount: 300_000, payday: { kind: 'midMonth', yearMonth: '2026-12' } }];
  const { pressControl, pressInSheet, fillField } = await renderJobEditor({
    url: '/job/new?addItemOn=2027-10-16',
    jobs: [
      buildJob({ ...clientJob, id: 'older', payments, withholdingRate: 'otherIncome' }),
      buildJob({ ...clientJob, id: 'latest', payments, vatMode: 'added' }),
      buildJob({ ...clientJob, id: 'without-fee' }),
    ],
  });
  await pressInSheet('Add on Oct 16');
  await fillField('Fee', '1000000');

  await fillField('Client', 'ㅇㄹ');
  await pressControl('Use client 오름커피');

  expect(screen.getByRole('button', { name: 'Payment, Mid Nov, ₩1,100,000' })).toBeOnTheScreen();
});

describe('the 2027 rate question', () => {
  async function saveWithholdingJob(settings = {}) {
    const editor = await renderJobEditor({ settings });
    await editor.fillField('Title', 'Menu board');
    await editor.fillField('Fee', '1000000');
    await editor.pressControl('Withholding', 'switch');
    await editor.pressControl('Add Payment');
    await editor.pressInSheet('Set to End of Mar');
    await editor.pressControl('Save');
    return editor;
  }

  test('shows both nets', async () => {
    await saveWithholdingJob();

    expect((await findDialog()).getByText(/2\.2%: ₩978,000\s+Net at 3\.3%: ₩967,000/)).toBeOnTheScreen();
  });

  test.each([
    ['Use 2.2%', 'business2Percent', 978_000],
    ['Keep 3.3%', 'business3Percent', 967_000],
  ])('applies "%s" to the job and to the default rate', async (answer, rate, netAmount) => {
    const { pressInDialog, listStoredJobs, database } = await saveWithholdingJob();

    await pressInDialog(answer);

    expect(listStoredJobs()).toMatchObject([{ withholdingRate: rate, payments: [{ netAmount }] }]);
    expect(getSettings(database)).toMatchObject({
      defaultWithholdingRate: rate,
      hasAnsweredRateQuestion: true,
    });
  });

  test('is not asked again', async () => {
    const { listStoredJobs } = await saveWithholdingJob({ hasAnsweredRateQuestion: true });

    expect(listStoredJobs()).toMatchObject([{ withholdingRate: 'business3Percent' }]);
  });
});
