import { deleteJob, saveJob, setWorkItemDone } from './jobs';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { findJob } from '../queries/jobs';
import { payments, receipts, scheduleItems } from '../schema';

const job = buildJob({
  withholdingRate: 'business3Percent',
  workItems: [{ startDate: '2027-02-10', endDate: '2027-02-12', startTime: '10:00', location: 'Seongsu' }],
  payments: [
    {
      enteredAmount: 300_000,
      payday: { kind: 'exact', date: '2027-02-01', time: '15:00' },
      receipts: [
        { date: '2027-02-02', amount: 200_000 },
        { date: '2027-02-01', amount: -50_000 },
      ],
    },
    { enteredAmount: 400_000, payday: { kind: 'weekN', weekNumber: 2, yearMonth: '2027-03' } },
    { enteredAmount: 300_000 },
  ],
  attachments: [
    { id: 'link', kind: 'link', uri: 'https://example.com', fileName: null, sizeBytes: null, addedAt: 1 },
  ],
});

test('reads a saved job back unchanged', async () => {
  const { store } = await createTestStore();

  store.runCommand(saveJob, job);

  expect(store.runQuery(findJob, job.id)).toEqual(job);
});

test('keeps a payment and its receipts when its payday is removed', async () => {
  const { store } = await createTestStore({ jobs: [job] });
  const undatedJob = { ...job, payments: job.payments.map((payment) => ({ ...payment, payday: null })) };

  store.runCommand(saveJob, undatedJob);

  expect(store.runQuery(findJob, job.id)).toEqual(undatedJob);
});

test('sets the job done when its last work item is completed', async () => {
  const { store } = await createTestStore({ jobs: [job] });

  store.runCommand(setWorkItemDone, { jobId: job.id, itemId: 'job-1-item-1', isDone: true });

  expect(store.runQuery(findJob, job.id).status).toBe('done');
});

test('deletes the items, payments and receipts of a deleted job', async () => {
  const { store } = await createTestStore({ jobs: [job] });

  store.runCommand(deleteJob, job.id);

  const listChildRows = (database) =>
    [scheduleItems, payments, receipts].flatMap((table) => database.select().from(table).all());
  expect(store.runQuery(listChildRows)).toEqual([]);
});

test('refuses an item whose date does not exist', async () => {
  const { store } = await createTestStore();

  expect(() => store.runCommand(saveJob, buildJob({ workItems: [{ startDate: '2027-02-30' }] }))).toThrow(
    'schedule_item_start_date_valid',
  );
});
