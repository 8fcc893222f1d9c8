import { createInvoice, createInvoiceLine } from './invoice';
import { createPaymentEntry } from './paymentEntry';
import { buildJob, type JobDefinition } from '../../dev/sampleData/buildJob';

function buildLines(definition: JobDefinition) {
  const job = buildJob(definition);
  return job.payments.map((payment) => createInvoiceLine(job, createPaymentEntry(job, payment)));
}

test.each([
  [['2027-02-28', '2027-02-28'], '2027-02-28'],
  [['2027-02-28', '2027-04-30'], null],
  [['2027-02-28', null], null],
])('an invoice with the paydays %j has the due date %s', (dates, expectedDate) => {
  const payments = dates.map((date) => ({ enteredAmount: 1000, payday: date && { kind: 'exact', date } }));

  expect(createInvoice({ lines: buildLines({ payments }) }).dueDate).toBe(expectedDate);
});

test('numbers the instalments of a split fee', () => {
  const lines = buildLines({ payments: [{ enteredAmount: 300 }, { enteredAmount: 700 }] });

  expect(lines[1].instalment).toEqual({ number: 2, count: 2 });
});

test('dates a monthly settlement by the occurrences of its own month', () => {
  const [line] = buildLines({
    workItems: ['2027-01-19', '2027-01-26', '2027-02-02'].map((startDate) => ({
      startDate,
      seriesId: 'classes',
    })),
    payments: [{ enteredAmount: 1000, settlement: { seriesId: 'classes', workMonth: '2027-01' } }],
  });

  expect(line.workRange).toEqual({ startDate: '2027-01-19', endDate: '2027-01-26' });
});
