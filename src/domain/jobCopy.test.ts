import { copyJob } from './jobCopy';
import { buildJob } from '../../dev/sampleData/buildJob';

const job = buildJob({
  status: 'done',
  workItems: [
    { startDate: '2027-01-09', endDate: '2027-01-10', startTime: '11:00', doneAt: 1 },
    { startDate: '2027-01-22', doneAt: 2 },
  ],
  payments: [
    {
      enteredAmount: 300_000,
      payday: { kind: 'exact', date: '2026-12-10' },
      receipts: [{ date: '2026-12-10' }],
    },
    {
      enteredAmount: 700_000,
      payday: { kind: 'monthEnd', yearMonth: '2027-02' },
      isWrittenOff: true,
      lastInvoicedDate: '2027-02-01',
    },
  ],
  attachments: [
    { id: 'contract', kind: 'file', uri: 'contract.pdf', fileName: 'contract.pdf', sizeBytes: 9, addedAt: 1 },
  ],
});

function copyToOctober() {
  let idCount = 0;
  return copyJob(job, '2027-10-16', () => `copy-${++idCount}`);
}

test('shifts the items and paydays with the start date', () => {
  expect(copyToOctober()).toMatchObject({
    workItems: [
      { startDate: '2027-10-16', endDate: '2027-10-17', startTime: '11:00' },
      { startDate: '2027-10-29' },
    ],
    payments: [
      { enteredAmount: 300_000, payday: { date: '2027-09-16' } },
      { enteredAmount: 700_000, payday: { yearMonth: '2027-11' } },
    ],
  });
});

test('copies no receipts, completion or attachments', () => {
  expect(copyToOctober()).toMatchObject({
    status: 'open',
    workItems: [{ doneAt: null }, { doneAt: null }],
    payments: [{ receipts: [] }, { isWrittenOff: false, lastInvoicedDate: null }],
    attachments: [],
  });
});

test('gives every row a new id', () => {
  const copy = copyToOctober();

  const ids = [...copy.workItems, copy, ...copy.payments].map(({ id }) => id);
  expect(ids).toEqual(['copy-1', 'copy-2', 'copy-3', 'copy-4', 'copy-5']);
});
