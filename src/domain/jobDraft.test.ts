import { setPayday } from './instalments';
import { createJob, upsertWorkItem, type Job } from './job';
import { createDraft, editDraft, rebaseDraft, resolveDraft, type JobDraft } from './jobDraft';
import { setJobFee, setWithholdingRate } from './jobFee';
import { PREFILL_PARTS } from './jobPrefill';
import { createWorkItem } from './workItem';
import { buildJob } from '../../dev/sampleData/buildJob';

const wedding = buildJob({
  vatMode: 'added',
  withholdingRate: 'business3Percent',
  workItems: [{ typeId: 'visit', startDate: '2027-01-09' }, { startDate: '2027-02-05' }],
  payments: [
    { enteredAmount: 300_000, payday: { kind: 'exact', date: '2026-12-10' } },
    { enteredAmount: 700_000, payday: { kind: 'monthEnd', yearMonth: '2027-02' } },
  ],
});
const weddingSource = { template: wedding, currentDate: '2027-02-17' };
const emptySource = { ...weddingSource, template: null };
const newDraft = { ...createDraft(createJob('new'), PREFILL_PARTS, 'payment'), feeText: '2,000,001' };

function applyEdit(draft: JobDraft, transformJob: (job: Job) => Job, source = weddingSource): JobDraft {
  const { job } = resolveDraft(draft, source);
  return editDraft(draft, job, transformJob(job), `${draft.nextPaymentId}+`);
}

const setVisitDate = (date: string) => (job: Job) =>
  upsertWorkItem(job, createWorkItem('item', 'visit', date));

describe('the fee text', () => {
  const draft = createDraft(wedding, [], 'payment');

  test('leaves the job as it was while it is invalid', () => {
    expect(resolveDraft({ ...draft, feeText: '1.5' }, emptySource)).toEqual({
      job: wedding,
      feeError: 'amountFractional',
    });
  });

  test('follows an edit that changes the fee', () => {
    expect(applyEdit(draft, (job) => setJobFee(job, 900_000, 'new').job).feeText).toBe('900,000');
  });

  test('stays as typed when the stored job changes in another way', () => {
    expect(rebaseDraft({ ...draft, feeText: '150만' }, { ...wedding, note: 'Changed' }).feeText).toBe(
      '150만',
    );
  });
});

describe('prefill', () => {
  test('copies the tax options, the split and the paydays relative to the work of the same type', () => {
    const draft = applyEdit(newDraft, setVisitDate('2027-10-16'));

    expect(resolveDraft(draft, weddingSource).job).toMatchObject({
      vatMode: 'added',
      withholdingRate: 'business3Percent',
      payments: [
        { enteredAmount: 600_000, payday: { date: '2027-09-16' } },
        { enteredAmount: 1_400_001, payday: { kind: 'monthEnd', yearMonth: '2027-11' } },
      ],
    });
  });

  test('gives the same job whether the tag is chosen before or after the date', () => {
    const tagFirstDraft = applyEdit(newDraft, setVisitDate('2027-10-16'), weddingSource);
    const dateFirstDraft = applyEdit(newDraft, setVisitDate('2027-10-16'), emptySource);

    expect(resolveDraft(dateFirstDraft, weddingSource)).toEqual(resolveDraft(tagFirstDraft, weddingSource));
  });

  test('moves the paydays when the work date changes', () => {
    const draft = applyEdit(applyEdit(newDraft, setVisitDate('2027-10-16')), setVisitDate('2027-12-04'));

    expect(resolveDraft(draft, weddingSource).job.payments[1].payday).toMatchObject({ yearMonth: '2028-01' });
  });

  test('dates a deposit that would be in the past today', () => {
    const draft = applyEdit(newDraft, setVisitDate('2027-02-27'));

    expect(resolveDraft(draft, weddingSource).job.payments[0].payday).toMatchObject({ date: '2027-02-17' });
  });

  test('gives a job with no fee no paydays', () => {
    const draft = { ...applyEdit(newDraft, setVisitDate('2027-10-16')), feeText: '' };

    expect(resolveDraft(draft, weddingSource).job.payments).toEqual([]);
  });

  test('takes one payday from a template that is paid monthly', () => {
    const template = buildJob({
      payments: [
        ['2027-01', '2027-02-10'],
        ['2027-02', '2027-03-10'],
      ].map(([workMonth, date]) => ({
        enteredAmount: 400_000,
        payday: { kind: 'exact', date },
        settlement: { seriesId: 'series', workMonth },
      })),
    });
    const draft = applyEdit(newDraft, setVisitDate('2027-10-16'));

    expect(resolveDraft(draft, { ...weddingSource, template }).job.payments).toMatchObject([
      { enteredAmount: 2_000_001, payday: { date: '2027-11-10' } },
    ]);
  });

  test('keeps a rate that the user set', () => {
    const draft = applyEdit(newDraft, (job) => setWithholdingRate(job, 'otherIncome').job, emptySource);

    expect(resolveDraft(draft, weddingSource).job).toMatchObject({
      vatMode: 'added',
      withholdingRate: 'otherIncome',
    });
  });

  test('keeps a payday that the user set', () => {
    const payday = { typeId: 'payment', kind: 'midMonth', yearMonth: '2027-05' } as const;
    const datedDraft = applyEdit(newDraft, (job) => setPayday(job, job.payments[0], payday), emptySource);
    const draft = applyEdit(datedDraft, setVisitDate('2027-10-16'));

    expect(resolveDraft(draft, weddingSource).job.payments).toMatchObject([
      { enteredAmount: 2_000_001, payday },
    ]);
  });

  test('is undone when the tag is cleared', () => {
    const draft = applyEdit(newDraft, setVisitDate('2027-10-16'));

    expect(resolveDraft(draft, emptySource).job).toMatchObject({
      vatMode: 'none',
      withholdingRate: 'none',
      payments: [{ netAmount: 2_000_001, payday: null }],
    });
  });
});
