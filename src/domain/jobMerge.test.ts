import { replacePayment, upsertWorkItem, type Job } from './job';
import { setJobFee, setVatMode } from './jobFee';
import { mergeJob } from './jobMerge';
import { createWorkItem } from './workItem';
import { buildJob } from '../../dev/sampleData/buildJob';

const base = buildJob({ workItems: [{ startDate: '2027-02-22' }], payments: [{ enteredAmount: 1_000_000 }] });
const [baseItem] = base.workItems;

function addReceipt(job: Job, id: string, amount: number): Job {
  return replacePayment(job, { ...job.payments[0], receipts: [{ id, date: '2027-02-17', amount }] });
}

function addLink(job: Job, id: string): Job {
  return {
    ...job,
    attachments: [
      { id, kind: 'link', uri: 'https://example.com', fileName: null, sizeBytes: null, addedAt: 1 },
    ],
  };
}

test('keeps the changes of both sides to different fields', () => {
  const job = mergeJob({ base, draft: { ...base, title: 'Menu' }, stored: { ...base, status: 'cancelled' } });

  expect(job).toMatchObject({ title: 'Menu', status: 'cancelled' });
});

test('keeps the stored value of a field that both sides changed', () => {
  const job = mergeJob({
    base,
    draft: { ...base, status: 'done' },
    stored: { ...base, status: 'cancelled' },
  });

  expect(job.status).toBe('cancelled');
});

test('keeps the attachments that either side added', () => {
  const job = mergeJob({ base, draft: addLink(base, 'contract'), stored: addLink(base, 'invoice') });

  expect(job.attachments.map(({ id }) => id)).toEqual(['contract', 'invoice']);
});

test('merges a moved date with a stored completion of the same item', () => {
  const draft = upsertWorkItem(base, createWorkItem(baseItem.id, 'deadline', '2027-02-25'));
  const stored = upsertWorkItem(base, { ...baseItem, doneAt: 5 });

  expect(mergeJob({ base, draft, stored }).workItems).toMatchObject([{ startDate: '2027-02-25', doneAt: 5 }]);
});

test('removes an item that the draft deleted', () => {
  const job = mergeJob({ base, draft: { ...base, workItems: [] }, stored: { ...base, note: 'Changed' } });

  expect(job.workItems).toEqual([]);
});

test('keeps a payment that the draft deleted once it has a stored receipt', () => {
  const job = mergeJob({
    base,
    draft: { ...base, payments: [] },
    stored: addReceipt(base, 'stored', 400_000),
  });

  expect(job.payments).toMatchObject([{ enteredAmount: 1_000_000, receipts: [{ amount: 400_000 }] }]);
});

test('counts a payment once when both sides marked it received', () => {
  const job = mergeJob({
    base,
    draft: addReceipt(base, 'draft', 1_000_000),
    stored: addReceipt(base, 'stored', 1_000_000),
  });

  expect(job.payments[0].receipts).toMatchObject([{ id: 'stored' }]);
});

test.each([
  ['keeps a lower fee that covers the stored receipt', 400_000, 600_000],
  ['drops a lower fee that is below the stored receipt', 700_000, 1_000_000],
  ['drops a fee change to a payment that was settled meanwhile', 1_000_000, 1_000_000],
])('%s', (_description, receiptAmount, expectedAmount) => {
  const draft = setJobFee(base, 600_000, 'new').job;

  const job = mergeJob({ base, draft, stored: addReceipt(base, 'stored', receiptAmount) });

  expect(job.payments).toMatchObject([{ enteredAmount: expectedAmount, netAmount: expectedAmount }]);
});

test('drops a change of VAT mode once the stored job has a receipt', () => {
  const job = mergeJob({
    base,
    draft: setVatMode(base, 'added').job,
    stored: addReceipt(base, 'stored', 400_000),
  });

  expect(job).toMatchObject({ vatMode: 'none', payments: [{ vatAmount: 0, netAmount: 1_000_000 }] });
});
