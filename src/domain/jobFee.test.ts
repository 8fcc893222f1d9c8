import type { Job } from './job';
import { setJobFee, setVatMode, setWithholdingRate } from './jobFee';
import { buildJob } from '../../dev/sampleData/buildJob';

const payday = { kind: 'monthEnd', yearMonth: '2027-03' } as const;
const receivedDeposit = { enteredAmount: 300_000, payday, receipts: [{ date: '2027-02-01' }] };
const openBalance = { enteredAmount: 700_000, payday };

const listAmounts = (job: Job) => job.payments.map((payment) => payment.enteredAmount);

describe('setJobFee', () => {
  test('gives a first fee one payment with no payday', () => {
    const { job } = setJobFee(buildJob(), 500_000, 'new');

    expect(job.payments).toMatchObject([{ id: 'new', enteredAmount: 500_000, payday: null }]);
  });

  test('leaves a job with no fee without payments', () => {
    const { job } = setJobFee(buildJob({ payments: [{ enteredAmount: 500_000 }] }), 0, 'new');

    expect(job.payments).toEqual([]);
  });

  test.each([
    [1_200_000, [300_000, 900_000]],
    [800_000, [300_000, 500_000]],
    [200_000, [200_000, 0]],
  ])('absorbs a fee of %i from the last payment backwards', (fee, expectedAmounts) => {
    const job = buildJob({ payments: [{ enteredAmount: 300_000, payday }, openBalance] });

    expect(listAmounts(setJobFee(job, fee, 'new').job)).toEqual(expectedAmounts);
  });

  test('skips a settled last payment', () => {
    const job = buildJob({ payments: [openBalance, receivedDeposit] });

    expect(listAmounts(setJobFee(job, 1_100_000, 'new').job)).toEqual([800_000, 300_000]);
  });

  test('adds an undated payment for a rise when every payment is settled', () => {
    const { job } = setJobFee(buildJob({ payments: [receivedDeposit] }), 350_000, 'new');

    expect(job.payments).toMatchObject([{ enteredAmount: 300_000 }, { enteredAmount: 50_000, payday: null }]);
  });

  test('refuses a fee whose net is below the receipts', () => {
    const job = buildJob({ payments: [receivedDeposit, openBalance] });

    expect(setJobFee(job, 299_999, 'new')).toEqual({
      job,
      refusal: { reason: 'belowReceipts', paidAmount: 300_000 },
    });
  });

  test('lowers a partly received payment to its receipts and takes the rest from an earlier one', () => {
    const partlyReceived = { ...openBalance, receipts: [{ date: '2027-02-01', amount: 600_000 }] };
    const job = buildJob({ payments: [{ enteredAmount: 300_000, payday }, partlyReceived] });

    expect(listAmounts(setJobFee(job, 850_000, 'new').job)).toEqual([250_000, 600_000]);
  });

  test('lowers a written-off payment when no other can absorb the cut', () => {
    const job = buildJob({ payments: [{ ...openBalance, isWrittenOff: true }] });

    expect(listAmounts(setJobFee(job, 400_000, 'new').job)).toEqual([400_000]);
  });
});

describe('setWithholdingRate', () => {
  test('changes the unsettled payments and keeps the settled ones', () => {
    const job = buildJob({ withholdingRate: 'business3Percent', payments: [receivedDeposit, openBalance] });

    expect(setWithholdingRate(job, 'business2Percent').job.payments).toMatchObject([
      { withholdingRate: 'business3Percent', netAmount: 290_100 },
      { withholdingRate: 'business2Percent', netAmount: 684_600 },
    ]);
  });

  test('refuses a rate at which a net is below its receipts', () => {
    const job = buildJob({
      payments: [{ ...openBalance, receipts: [{ date: '2027-02-01', amount: 690_000 }] }],
    });

    expect(setWithholdingRate(job, 'business3Percent')).toEqual({
      job,
      refusal: { reason: 'belowReceipts', paidAmount: 690_000 },
    });
  });
});

describe('setVatMode', () => {
  test('keeps the amount as entered when it includes VAT', () => {
    const { job } = setVatMode(buildJob({ payments: [{ enteredAmount: 100_000 }] }), 'included');

    expect(job.payments).toMatchObject([{ enteredAmount: 100_000, grossAmount: 90_910, vatAmount: 9_090 }]);
  });

  test('is refused once the job has a receipt', () => {
    const job = buildJob({ payments: [receivedDeposit, openBalance] });

    expect(setVatMode(job, 'added')).toEqual({ job, refusal: { reason: 'vatLocked' } });
  });
});
