import { getYearIncome, listExportRecords } from './yearIncome';
import { buildJob, type JobDefinition } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';

const CURRENT_DATE = '2027-02-17';

async function createStore(definitions: JobDefinition[]) {
  const { store } = await createTestStore({
    tags: [{ id: 'studio', name: 'Mauve Studio', color: 'rose' }],
    jobs: definitions.map((definition, index) => buildJob({ id: `job-${index + 1}`, ...definition })),
  });
  return store;
}

async function queryYear(year: number, definitions: JobDefinition[]) {
  return (await createStore(definitions)).runQuery(getYearIncome, year, CURRENT_DATE);
}

function definePayment(dueDate: string, receivedDate?: string, enteredAmount = 1000) {
  return {
    enteredAmount,
    payday: { kind: 'exact', date: dueDate },
    receipts: receivedDate ? [{ date: receivedDate }] : [],
  };
}

describe('totals', () => {
  const jobs = [
    { tagId: 'studio', payments: [definePayment('2026-12-31', '2027-01-01', 1000)] },
    {
      tagId: 'studio',
      clientName: 'Haneul Kim',
      payments: [definePayment('2027-02-05', '2027-02-05', 2000)],
    },
    {
      payments: [definePayment('2027-02-09', '2027-02-09', 4000), definePayment('2027-01-05', '2026-12-31')],
    },
  ];

  test.each([
    [
      'months',
      [
        ['2027-01', 1000],
        ['2027-02', 6000],
      ],
    ],
    [
      'tags',
      [
        ['', 4000],
        ['studio', 3000],
      ],
    ],
    [
      'clients',
      [
        ['', 4000],
        ['haneulkim', 2000],
        ['mauvestudio', 1000],
      ],
    ],
  ])('sums %s by date received', async (grouping, expectedTotals) => {
    const income = await queryYear(2027, jobs);

    expect(income[grouping].map(({ key, netAmount }) => [key, netAmount])).toEqual(expectedTotals);
  });

  test.each([
    [2026, { grossAmount: 723_887, vatAmount: 0, incomeTax: 21_716, localTax: 2171, netAmount: 700_000 }],
    [2027, { grossAmount: 276_113, vatAmount: 0, incomeTax: 8284, localTax: 829, netAmount: 267_000 }],
  ])('gives %i its part of a payment received over two years', async (year, expectedTotal) => {
    const receipts = [
      { date: '2026-12-20', amount: 700_000 },
      { date: '2027-01-05', amount: 267_000 },
    ];
    const job = { withholdingRate: 'business3Percent', payments: [{ enteredAmount: 1_000_000, receipts }] };

    expect((await queryYear(year, [job])).total).toEqual(expectedTotal);
  });

  test('counts the receipts of a cancelled job', async () => {
    const job = { status: 'cancelled', payments: [definePayment('2027-01-05', '2027-01-05')] };

    expect((await queryYear(2027, [job])).total.netAmount).toBe(1000);
  });
});

describe('clients', () => {
  const unpaidJob = {
    clientName: 'Lumi Lab',
    payments: [{ enteredAmount: 500 }, definePayment('2027-03-01'), definePayment('2025-06-01')],
  };

  test('sums what a client owes from any year, with the oldest payment', async () => {
    expect((await queryYear(2027, [unpaidJob])).clients).toMatchObject([
      {
        name: 'Lumi Lab',
        netAmount: 0,
        outstandingAmount: 2500,
        oldestUnpaidPayment: { estimateDate: '2025-06-01' },
      },
    ]);
  });

  test('counts two spellings of a name as one client', async () => {
    const paidJob = { clientName: '(주)LUMILAB', payments: [definePayment('2027-01-05', '2027-01-05')] };

    expect((await queryYear(2027, [unpaidJob, paidJob])).clients).toMatchObject([
      { name: '(주)LUMILAB', netAmount: 1000, outstandingAmount: 2500 },
    ]);
  });

  test('omits from a past year a client that paid nothing in it', async () => {
    expect((await queryYear(2026, [unpaidJob])).clients).toEqual([]);
  });

  test('accepts a client named __proto__', async () => {
    const job = { clientName: '__proto__', payments: [definePayment('2027-01-05', '2027-01-05')] };

    expect((await queryYear(2027, [job])).clients).toMatchObject([{ key: '__proto__', netAmount: 1000 }]);
  });

  test.each([
    [
      'the median, which ignores one very late payment',
      [
        definePayment('2026-10-01', '2026-10-03'),
        definePayment('2026-11-01', '2026-11-04'),
        definePayment('2026-12-01', '2027-02-01'),
      ],
      { dayCount: 3, paymentCount: 3 },
    ],
    ['0 for an early payment', [definePayment('2027-01-20', '2027-01-11')], { dayCount: 0, paymentCount: 1 }],
    [
      'the days to the last receipt, and not to a refund',
      [
        {
          ...definePayment('2027-01-01'),
          receipts: [
            { date: '2027-01-01', amount: 400 },
            { date: '2027-01-08', amount: 600 },
            { date: '2027-02-01', amount: -100 },
          ],
        },
      ],
      { dayCount: 7, paymentCount: 1 },
    ],
    [
      'unknown for a partly received payment',
      [{ ...definePayment('2027-01-01'), receipts: [{ date: '2027-01-09', amount: 1 }] }],
      null,
    ],
    ['unknown without a payday', [{ enteredAmount: 1000, receipts: [{ date: '2027-01-09' }] }], null],
    [
      'unknown after 12 months without a receipt',
      [definePayment('2026-01-01', '2026-02-16'), definePayment('2027-03-01')],
      null,
    ],
  ])('the usual delay is %s', async (_description, payments, expectedDelay) => {
    expect((await queryYear(2027, [{ payments }])).clients[0].usualDelay).toEqual(expectedDelay);
  });
});

describe('work date', () => {
  const payment = definePayment('2027-02-10', '2027-02-12');
  const classes = ['2027-01-19', '2027-01-26', '2027-02-02'].map((startDate) => ({
    startDate,
    seriesId: 'classes',
  }));

  test.each([
    [
      'the last work before the payday',
      { workItems: [{ startDate: '2027-01-05' }, { startDate: '2027-01-20' }, { startDate: '2027-02-11' }] },
      '2027-01-20',
    ],
    [
      'the first work for an advance payment',
      { workItems: [{ startDate: '2027-03-13' }, { startDate: '2027-03-26' }] },
      '2027-03-13',
    ],
    [
      'the last occurrence in the month that a settlement pays for',
      {
        workItems: classes,
        payments: [{ ...payment, settlement: { seriesId: 'classes', workMonth: '2027-01' } }],
      },
      '2027-01-26',
    ],
    ['null for a job with no work item', {}, null],
  ])('is %s', async (_description, jobFields, expectedDate) => {
    const store = await createStore([{ payments: [payment], ...jobFields }]);

    expect(store.runQuery(listExportRecords, 2027)[0].workDate).toBe(expectedDate);
  });
});
