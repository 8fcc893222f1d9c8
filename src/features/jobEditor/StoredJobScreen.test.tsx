import { act, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { router } from 'expo-router';

import { buildJob } from '../../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../../dev/sampleData/sampleSender';
import { findDialog } from '../../../dev/testing/renderApp';
import { renderJobEditor } from '../../../dev/testing/renderJobEditor';
import { addDays } from '../../domain/dates';

const job = buildJob({
  clientName: 'Oreum Coffee',
  workItems: [{ startDate: '2027-02-22' }],
  payments: [
    {
      enteredAmount: 300_000,
      payday: { kind: 'exact', date: '2027-02-01' },
      receipts: [{ date: '2027-02-01' }],
    },
    { enteredAmount: 700_000, payday: { kind: 'monthEnd', yearMonth: '2027-03' } },
  ],
});

const openJob = () => renderJobEditor({ url: '/job/job-1', jobs: [job], invoiceSender: SAMPLE_SENDERS.en });

test.each(['/job/deleted', '/job/new?copyOf=deleted'])('leads from %s to the job list', async (url) => {
  const { pressControl, getUrl } = await renderJobEditor({ url });
  expect(await screen.findByRole('heading', { name: 'This job is gone' })).toBeOnTheScreen();

  await pressControl('See all jobs');

  expect(getUrl()).toBe('/jobs');
});

test('closes an unchanged job without a question', async () => {
  const { pressControl } = await openJob();

  await pressControl('Close');

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('keeps the split while a new fee is typed digit by digit', async () => {
  const { user, pressControl, listStoredJobs } = await openJob();
  await user.clear(await screen.findByLabelText('Fee'));

  await user.type(screen.getByLabelText('Fee'), '1200000');
  await pressControl('Save');

  expect(listStoredJobs()[0].payments).toMatchObject([
    { enteredAmount: 300_000 },
    { enteredAmount: 900_000 },
  ]);
});

test('refuses a fee below the money received, with the reason', async () => {
  const { fillField, pressControl, listStoredJobs } = await openJob();
  await fillField('Fee', '200000');

  await pressControl('Save');

  expect(
    screen.getByRole('alert', { name: /less than the ₩300,000 you’ve already received/ }),
  ).toBeOnTheScreen();
  expect(listStoredJobs()).toEqual([job]);
});

test('explains that VAT is locked by a receipt', async () => {
  const { pressControl } = await openJob();

  await pressControl('Add 10% VAT', 'switch');

  expect(screen.getByRole('switch', { name: 'Add 10% VAT' })).not.toBeChecked();
  expect(screen.getByRole('alert', { name: /VAT can’t change/ })).toBeOnTheScreen();
});

test('marks a payment received from its checkbox', async () => {
  const { pressControl, pressInSheet, listStoredJobs } = await openJob();

  await pressControl('Received: Payment, End of Mar', 'checkbox');
  await pressInSheet('Mark received');
  await pressControl('Save');

  expect(listStoredJobs()[0].payments[1].receipts).toMatchObject([{ date: '2027-02-17', amount: 700_000 }]);
});

test('unchecks a payment with Undo', async () => {
  const { pressControl } = await openJob();
  await pressControl('Received: Payment, Feb 1', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Received: Payment, Feb 1' })).not.toBeChecked();

  await pressControl('Undo');

  expect(screen.getByRole('checkbox', { name: 'Received: Payment, Feb 1' })).toBeChecked();
});

test('sets the work status to done when the last item is checked', async () => {
  const { pressControl } = await openJob();

  await pressControl('Done: Deadline, Mon, Feb 22', 'checkbox');

  expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked();
});

test('lists a long series from the day that it was opened from', async () => {
  const workItems = range(20).map((index) => ({ startDate: addDays('2027-03-02', index * 7) }));
  await renderJobEditor({ url: '/job/job-1?date=2027-05-11', jobs: [buildJob({ workItems })] });

  const [firstRow] = await screen.findAllByLabelText(/^Deadline, /);

  expect(firstRow).toHaveAccessibleName('Deadline, Tue, May 11');
});

describe('an overdue payment', () => {
  const openOverdueJob = () => renderJobEditor({ url: '/job/job-1', jobs: [job], now: '2027-04-03T09:00' });

  test.each([
    ['Invoice', '/invoice'],
    ['Remind', '/remind'],
  ])('leads from its notice to %s', async (action, expectedPath) => {
    const { pressControl, pressInSheet, getUrl } = await openOverdueJob();
    await pressControl('A payment is 3 days late, ₩700,000');

    await pressInSheet(action);

    expect(getUrl()).toBe(`${expectedPath}?paymentId=${job.payments[1].id}`);
  });

  test('offers no Invoice or Remind while its amount is unsaved', async () => {
    const { pressControl, fillField } = await openOverdueJob();
    await fillField('Fee', '1200000');

    await pressControl('A payment is 3 days late, ₩900,000');

    expect(screen.queryByRole('button', { name: /^(Invoice|Remind)$/ })).toBeNull();
  });
});

describe('a change stored while the editor is open', () => {
  async function openEditedJob() {
    const editor = await openJob();
    await editor.fillField('Title', 'Logo and signage');
    await editor.pressControl('Done: Deadline, Mon, Feb 22', 'checkbox');
    return editor;
  }

  test('survives the save when it is an invoice from a pushed screen', async () => {
    const { pressControl, pressInSheet, listStoredJobs } = await openEditedJob();
    await pressControl(/^Payment, End of Mar/);
    await pressInSheet('Invoice');
    await pressControl('Share PDF');
    await screen.findByRole('button', { name: 'Share again' });
    await act(() => router.back());

    await pressControl('Save');

    expect(listStoredJobs()[0]).toMatchObject({
      title: 'Logo and signage',
      status: 'done',
      attachments: [{ kind: 'file' }],
      payments: [{}, { lastInvoicedDate: '2027-02-17' }],
    });
  });

  test('survives the save when it is a receipt recorded from a notification link', async () => {
    const { pressControl, pressInSheet, fillField, listStoredJobs } = await openEditedJob();
    await act(() => router.push('/job/job-1'));
    await fillField('Note', 'Paid early');
    await pressControl('Received: Payment, End of Mar', 'checkbox');
    await pressInSheet('Mark received');
    await pressControl('Save');

    await pressControl('Save');

    expect(listStoredJobs()[0]).toMatchObject({
      title: 'Logo and signage',
      status: 'done',
      note: 'Paid early',
      payments: [{}, { receipts: [{ amount: 700_000 }] }],
    });
  });
});

test('restores a cancelled job as it was', async () => {
  const { pressControl, pressInSheet, listStoredJobs } = await openJob();
  await pressControl('More actions');
  await pressInSheet('Cancel the job');
  expect(listStoredJobs()).toEqual([{ ...job, status: 'cancelled' }]);

  await pressControl(/Restore$/);

  expect(listStoredJobs()).toEqual([job]);
});

test('duplicates the job to a new date and leaves the original alone', async () => {
  const { pressControl, pressInSheet, listStoredJobs } = await openJob();
  await pressControl('More actions');
  await pressInSheet('Duplicate to a new date');
  await pressInSheet('Next month');
  await pressInSheet('Monday, March 22', 'radio');
  await pressInSheet('Duplicate to Mar 22');

  await pressControl('Save');

  const [copy, original] = listStoredJobs();
  expect(original).toEqual(job);
  expect(copy).toMatchObject({
    workItems: [{ startDate: '2027-03-22' }],
    payments: [{ payday: { date: '2027-03-01' }, receipts: [] }, { payday: { yearMonth: '2027-04' } }],
  });
});

describe('deleting', () => {
  async function openDeletionDialog() {
    const editor = await openJob();
    await editor.pressControl('More actions');
    await editor.pressInSheet('Delete the job');
    return editor;
  }

  test('says what goes with the job, including received money', async () => {
    await openDeletionDialog();

    const expectedText =
      /3 schedule items, ₩700,000 still owed\. The ₩300,000 you received will leave your income/;
    expect((await findDialog()).getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the editor on screen until it has closed', async () => {
    const { pressInDialog } = await openDeletionDialog();
    // The screen stays mounted, as it does on a phone during the closing transition.
    const spies = [jest.spyOn(router, 'back'), jest.spyOn(router, 'replace')];
    for (const spy of spies) spy.mockImplementation(noop);

    await pressInDialog('Delete');
    for (const spy of spies) spy.mockRestore();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Logo redesign');
  });

  test.each([
    ['Delete', [], 'Add job'],
    ['Cancel the job instead', ['cancelled'], /Restore$/],
    ['Keep the job', ['open'], 'Save'],
  ])('follows the answer "%s"', async (answer, expectedStatuses, expectedButton) => {
    const { pressInDialog, listStoredJobs } = await openDeletionDialog();

    await pressInDialog(answer);

    expect(listStoredJobs().map(({ status }) => status)).toEqual(expectedStatuses);
    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});
