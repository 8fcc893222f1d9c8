import { getJobFee, type Job } from './job';
import { copyJob } from './jobCopy';
import { applyPaymentChange } from './receipts';
import { addSeries, changeWorkItems, listItemsInScope, removeWorkItems, type SeriesScope } from './series';
import { createSeriesOptions, validateSeriesOptions, type SeriesOptions } from './seriesOptions';
import { lowerSettlements } from './settlements';
import { createWorkItem, moveWorkItem } from './workItem';
import { buildJob } from '../../dev/sampleData/buildJob';

let idCount = 0;
const generateId = () => `id-${++idCount}`;
const listAmounts = (job: Job) => job.payments.map((payment) => payment.enteredAmount);
const listDates = (job: Job) => job.workItems.map((item) => item.startDate.slice(5));

/** By default: Tuesdays from March 16 to April 13, at 100,000 each. */
function validateOptions(overrides: Partial<SeriesOptions>, job = buildJob()) {
  const item = createWorkItem('class', 'visit', '2027-03-16');
  const defaults = createSeriesOptions(job, item, { template: null, currentDate: '2027-02-17' });
  return validateSeriesOptions(item, {
    ...defaults,
    untilDate: '2027-04-13',
    amountText: '100000',
    ...overrides,
  });
}

function buildClasses(overrides: Partial<SeriesOptions> = {}, job = buildJob()): Job {
  return addSeries(job, validateOptions(overrides, job).plan, generateId);
}

function receiveForMarch(job: Job, amount: number): Job {
  const receipt = { id: 'receipt', date: '2027-04-01', amount };
  return applyPaymentChange(job, job.payments[0].id, { kind: 'saveReceipt', receipt, resolution: 'keep' });
}

describe('adding a series', () => {
  test('settles a fee per occurrence as one payment a month', () => {
    expect(buildClasses().payments).toMatchObject([
      { enteredAmount: 300_000, payday: { kind: 'monthEnd', yearMonth: '2027-04' } },
      { enteredAmount: 200_000, payday: { kind: 'monthEnd', yearMonth: '2027-05' } },
    ]);
  });

  test('pays a fee per month whatever the number of occurrences', () => {
    expect(listAmounts(buildClasses({ feeBasis: 'month' }))).toEqual([100_000, 100_000]);
  });

  test('replaces the fee typed for a job that has no other work', () => {
    expect(getJobFee(buildClasses({}, buildJob({ payments: [{ enteredAmount: 100_000 }] })))).toBe(500_000);
  });

  test('keeps the fee of a job that has other work', () => {
    const job = buildJob({
      workItems: [{ startDate: '2027-05-01' }],
      payments: [{ enteredAmount: 2_000_000 }],
    });

    expect(getJobFee(buildClasses({ feeBasis: 'occurrence' }, job))).toBe(2_500_000);
  });

  test('never replaces a payment that has a receipt', () => {
    const job = buildJob({ payments: [{ enteredAmount: 70_000, receipts: [{ date: '2027-02-01' }] }] });

    expect(getJobFee(buildClasses({}, job))).toBe(570_000);
  });

  test.each([
    [{ weekdayIndexes: [] }, { dateError: 'noOccurrence' }],
    [{ untilDate: '2031-01-07' }, { dateError: null }],
    [{ untilDate: '2031-01-14' }, { dateError: 'tooManyOccurrences' }],
    [{ amountText: '0' }, { amountError: 'amountRequired' }],
    [{ amountText: '', feeBasis: 'job' }, { amountError: null }],
  ])('validates %j as %j', (overrides, expectedErrors) => {
    expect(validateOptions(overrides)).toMatchObject(expectedErrors);
  });
});

describe('moving an occurrence', () => {
  function moveOccurrence(job: Job, index: number, date: string, scope: SeriesScope): Job {
    const item = job.workItems[index];
    return changeWorkItems(job, { item, nextItem: moveWorkItem(item, date), scope }, generateId);
  }

  test.each([
    ['single', ['03-16', '03-23', '04-01', '04-06', '04-13']],
    ['following', ['03-16', '03-23', '04-01', '04-08', '04-15']],
  ])('moves the occurrences in the scope %s', (scope, expectedDates) => {
    expect(listDates(moveOccurrence(buildClasses(), 2, '2027-04-01', scope))).toEqual(expectedDates);
  });

  test('keeps a monthly series on one day of the month', () => {
    const job = buildClasses({ frequency: 'monthly', untilDate: '2027-05-31' });

    expect(listDates(moveOccurrence(job, 0, '2027-03-31', 'following'))).toEqual(['03-31', '04-30', '05-31']);
  });

  test('moves its fee to the payment of its new month', () => {
    expect(listAmounts(moveOccurrence(buildClasses(), 2, '2027-04-01', 'single'))).toEqual([
      200_000, 300_000,
    ]);
  });

  test('adds a payment for a month that had none', () => {
    const job = moveOccurrence(buildClasses(), 4, '2027-05-04', 'single');

    expect(job.payments[2]).toMatchObject({ enteredAmount: 100_000, payday: { yearMonth: '2027-06' } });
  });

  test('leaves a fee that is already received in its month', () => {
    const job = receiveForMarch(buildClasses(), 300_000);

    expect(listAmounts(moveOccurrence(job, 2, '2027-04-01', 'single'))).toEqual([300_000, 200_000]);
  });
});

describe('changing the fee of the occurrence on March 30', () => {
  function changeFee(job: Job, occurrenceAmount: number, scope: SeriesScope, date = '2027-03-30'): Job {
    const item = job.workItems[2];
    const nextItem = { ...moveWorkItem(item, date), occurrenceAmount };
    return changeWorkItems(job, { item, nextItem, scope }, generateId);
  }

  test.each([
    [120_000, 'single', [320_000, 200_000]],
    [120_000, 'following', [320_000, 240_000]],
    [70_000, 'following', [270_000, 140_000]],
  ])('to %i in the scope %s gives the payments %j', (amount, scope, expectedAmounts) => {
    expect(listAmounts(changeFee(buildClasses(), amount, scope))).toEqual(expectedAmounts);
  });

  test('leaves a month that is already received', () => {
    const job = receiveForMarch(buildClasses(), 300_000);

    expect(listAmounts(changeFee(job, 120_000, 'following'))).toEqual([300_000, 240_000]);
  });

  test('puts the new fee in the month that the occurrence moves to', () => {
    expect(listAmounts(changeFee(buildClasses(), 120_000, 'single', '2027-04-01'))).toEqual([
      200_000, 320_000,
    ]);
  });
});

describe('removing an occurrence', () => {
  function removeOccurrence(job: Job, index: number, scope: SeriesScope): Job {
    const items = listItemsInScope(job, job.workItems[index], scope);
    return lowerSettlements(removeWorkItems(job, items), items);
  }

  test('lowers its month by the fee for one occurrence', () => {
    expect(listAmounts(removeOccurrence(buildClasses(), 1, 'single'))).toEqual([200_000, 200_000]);
  });

  test('lowers a fee per month in proportion', () => {
    expect(listAmounts(removeOccurrence(buildClasses({ feeBasis: 'month' }), 3, 'single'))).toEqual([
      100_000, 50_000,
    ]);
  });

  test('with the following ones removes the payments of the emptied months', () => {
    expect(listAmounts(removeOccurrence(buildClasses(), 1, 'following'))).toEqual([100_000]);
  });

  test('lowers only the unpaid part of its month', () => {
    const job = receiveForMarch(buildClasses(), 260_000);

    expect(listAmounts(removeOccurrence(job, 1, 'single'))).toEqual([260_000, 200_000]);
  });
});

test('a copy of a series settles each month by the occurrences that fall in it', () => {
  expect(copyJob(buildClasses(), '2027-09-28', generateId).payments).toMatchObject([
    { enteredAmount: 100_000, settlement: { workMonth: '2027-09' }, payday: { yearMonth: '2027-10' } },
    { enteredAmount: 400_000, settlement: { workMonth: '2027-10' }, payday: { yearMonth: '2027-11' } },
  ]);
});
