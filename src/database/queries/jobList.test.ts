import { range } from 'es-toolkit';

import { getJobPage, searchUnpaidPayments, type JobPageRequest } from './jobList';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { SEARCH_CASES } from '../../../dev/testing/fixtures/searchCases';
import type { Job } from '../../domain/job';
import type { Tag } from '../../domain/tag';

const TAGS: Tag[] = [{ id: 'cafe', name: 'Oreum Coffee', color: 'sky' }];

async function listJobIds(jobs: Job[], request: JobPageRequest): Promise<string[]> {
  const { store } = await createTestStore({ tags: TAGS, jobs });
  return store.runQuery(getJobPage, request).jobs.map((job) => job.id);
}

test.each(SEARCH_CASES)('the title %j matches the search %j: %s', async (title, searchText, isMatch) => {
  expect(await listJobIds([buildJob({ title })], { searchText })).toEqual(isMatch ? ['job-1'] : []);
});

test.each([{ clientName: 'Oreum' }, { tagId: 'cafe' }, { note: 'Ask Oreum for the files' }])(
  'searches %j',
  async (fields) => {
    const jobs = [buildJob({ id: 'match', ...fields }), buildJob({ id: 'other' })];

    expect(await listJobIds(jobs, { searchText: 'oreum' })).toEqual(['match']);
  },
);

test('does not match across the end of the title and the start of the client name', async () => {
  expect(await listJobIds([buildJob({ title: '화보', clientName: '성수' })], { searchText: 'ㅂㅅ' })).toEqual(
    [],
  );
});

test('accepts a search text of 50,000 characters', async () => {
  expect(await listJobIds([buildJob()], { searchText: 'ㄱ'.repeat(50_000) })).toEqual([]);
});

test.each([
  ['all', ['paid', 'partial', 'writtenOff', 'noFee']],
  ['open', ['noFee']],
  ['paid', ['paid']],
] as const)('the status %s lists %j', async (status, expected) => {
  const receivedPayment = { enteredAmount: 100, receipts: [{ date: '2027-02-01' }] };
  const jobs = [
    buildJob({ id: 'noFee' }),
    buildJob({ id: 'writtenOff', status: 'done', payments: [{ enteredAmount: 100, isWrittenOff: true }] }),
    buildJob({ id: 'partial', status: 'done', payments: [receivedPayment, { enteredAmount: 100 }] }),
    buildJob({ id: 'paid', status: 'done', payments: [receivedPayment] }),
  ];

  expect(await listJobIds(jobs, { status })).toEqual(expected);
});

test.each([
  [0, { jobCount: 30, firstJobId: 'job-31', hasNextPage: true }],
  [1, { jobCount: 2, firstJobId: 'job-1', hasNextPage: false }],
])('returns page %d of 32 jobs, newest first', async (pageIndex, expected) => {
  const { store } = await createTestStore({
    jobs: range(32).map((index) => buildJob({ id: `job-${index}` })),
  });

  const { jobs, hasNextPage } = store.runQuery(getJobPage, { pageIndex });

  expect({ jobCount: jobs.length, firstJobId: jobs[0]?.id, hasNextPage }).toEqual(expected);
});

test('searchUnpaidPayments returns only the unpaid payments of the tag', async () => {
  const payments = [{ enteredAmount: 100, receipts: [{ date: '2027-02-01' }] }, { enteredAmount: 100 }];
  const jobs = [buildJob({ id: 'tagged', tagId: 'cafe', payments }), buildJob({ id: 'other', payments })];
  const { store } = await createTestStore({ tags: TAGS, jobs });

  expect(store.runQuery(searchUnpaidPayments, { tagId: 'cafe' })).toMatchObject([{ id: 'tagged-payment-2' }]);
});
