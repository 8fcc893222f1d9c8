import { screen } from '@testing-library/react-native';

import { buildJob } from '../../../../dev/sampleData/buildJob';
import { renderJobEditor } from '../../../../dev/testing/renderJobEditor';

const job = buildJob({
  payments: [{ enteredAmount: 1_000_000, payday: { kind: 'monthEnd', yearMonth: '2027-03' } }],
});

const openJob = () => renderJobEditor({ url: '/job/job-1', jobs: [job] });
const listPaymentLabels = () =>
  screen.getAllByLabelText(/^Payment, /).map((row) => row.props.accessibilityLabel);

test('asks for the fee when a job with none gets a payday', async () => {
  const { pressControl, pressInSheet } = await renderJobEditor();
  await pressControl('Add Payment');

  await pressInSheet('Set to End of Mar');

  expect(screen.getByRole('alert', { name: 'Enter an amount.' })).toBeOnTheScreen();
});

test('refuses to save a payday whose fee was cleared', async () => {
  const { pressControl, fillField, listStoredJobs } = await openJob();
  await fillField('Fee', '');

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: /A payday needs a fee/ })).toBeOnTheScreen();
  expect(listStoredJobs()).toEqual([job]);
});

test('offers only the four weeks of February 2027, each with its days', async () => {
  const { pressControl, pressInSheet } = await openJob();
  await pressControl(/^Payment, End of Mar/);
  await pressInSheet('Week 5, 29–31', 'radio');

  await pressInSheet('Feb, This month', 'radio');

  expect(screen.getByRole('radio', { name: 'Week 4, 22–28' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Week 5/ })).toBeNull();
});

test('sets a payday in a month of another year', async () => {
  const { pressControl, pressInSheet } = await openJob();
  await pressControl(/^Payment, End of Mar/);
  await pressInSheet('Other month', 'radio');
  await pressInSheet('Next year');
  await pressInSheet('January 2028', 'radio');

  await pressInSheet('Set to End of Jan, 2028');

  expect(listPaymentLabels()).toEqual(['Payment, End of Jan, 2028, ₩1,000,000']);
});

test('starts the exact date of a fuzzy payday at its estimate date', async () => {
  const { pressControl, pressInSheet } = await openJob();
  await pressControl(/^Payment, End of Mar/);

  await pressInSheet('Exact date', 'radio');

  expect(screen.getByRole('radio', { name: 'Wednesday, March 31' })).toBeChecked();
});

test('splits off a deposit by percentage on an exact date', async () => {
  const { pressControl, pressInSheet, fillField } = await openJob();
  await pressControl('Add Payment');
  await pressInSheet('%', 'radio');
  await fillField('This payment', '30');
  await pressInSheet('Exact date', 'radio');
  await pressInSheet('Friday, February 19', 'radio');

  await pressInSheet('Set to Feb 19');

  expect(listPaymentLabels()).toEqual([
    'Payment, Feb 19 · 30%, ₩300,000',
    'Payment, End of Mar · 70%, ₩700,000',
  ]);
});

test('shows the rest of a split fee as "No payday set"', async () => {
  const { pressControl, pressInSheet, fillField } = await openJob();
  await pressControl(/^Payment, End of Mar/);
  await pressInSheet('Split');
  await fillField('This payment', '40만');

  await pressInSheet('Set to End of Mar');

  expect(listPaymentLabels()).toEqual([
    'Payment, End of Mar · 40%, ₩400,000',
    'Payment, No payday set · 60%, ₩600,000',
  ]);
});

test('keeps the payment when its payday is deleted', async () => {
  const { pressControl, pressInSheet } = await openJob();
  await pressControl(/^Payment, End of Mar/);

  await pressInSheet('Delete');

  expect(listPaymentLabels()).toEqual(['Payment, No payday set, ₩1,000,000']);
});

test('dates a payday added from the Day sheet on that day', async () => {
  const { pressInSheet } = await renderJobEditor({
    url: '/job/job-1?addItemOn=2027-02-25',
    jobs: [buildJob({ payments: [{ enteredAmount: 500_000 }] })],
  });

  await pressInSheet('Payment', 'radio');
  await pressInSheet('Set to Feb 25');

  expect(listPaymentLabels()).toEqual(['Payment, Feb 25, ₩500,000']);
});
