import { getCalendarRecords } from './calendarRecords';
import { buildJob, type JobDefinition } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';

async function getFebruaryRecords(definition: JobDefinition) {
  const { store } = await createTestStore({ jobs: [buildJob(definition)] });
  return store.runQuery(getCalendarRecords, { startDate: '2027-02-01', endDate: '2027-02-28' });
}

test('returns a work item that starts before the range and ends after it', async () => {
  const { workItems } = await getFebruaryRecords({
    workItems: [{ startDate: '2027-01-20', endDate: '2027-03-05' }],
  });

  expect(workItems).toMatchObject([{ id: 'job-1-item-1' }]);
});

test('returns only the finished items of a cancelled job', async () => {
  const { workItems } = await getFebruaryRecords({
    status: 'cancelled',
    workItems: [{ startDate: '2027-02-03', doneAt: 1 }, { startDate: '2027-02-04' }],
  });

  expect(workItems).toMatchObject([{ id: 'job-1-item-1' }]);
});

test.each(['2027-01', '2027-02'])(
  'returns a payment due in %s and received in the range once',
  async (yearMonth) => {
    const { payments } = await getFebruaryRecords({
      payments: [
        {
          enteredAmount: 100_000,
          payday: { kind: 'midMonth', yearMonth },
          receipts: [{ date: '2027-02-12' }],
        },
      ],
    });

    expect(payments).toMatchObject([{ id: 'job-1-payment-1' }]);
  },
);
