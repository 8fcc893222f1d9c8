import { setWorkItems } from './job';
import { buildJob } from '../../dev/sampleData/buildJob';

const UNFINISHED = { startDate: '2027-02-17' };
const FINISHED = { startDate: '2027-02-17', doneAt: 1 };

test.each([
  ['completing the last item', 'open', [FINISHED, UNFINISHED], [FINISHED, FINISHED], 'done'],
  ['completing one of two items', 'open', [UNFINISHED, UNFINISHED], [FINISHED, UNFINISHED], 'open'],
  ['reopening an item', 'done', [FINISHED], [UNFINISHED], 'open'],
  ['adding an item', 'done', [FINISHED], [FINISHED, UNFINISHED], 'open'],
  ['editing an item of a job that the user set done', 'done', [UNFINISHED], [UNFINISHED], 'done'],
  ['completing an item of a cancelled job', 'cancelled', [UNFINISHED], [FINISHED], 'cancelled'],
])('derives the work status after %s', (_description, status, previousItems, nextItems, expectedStatus) => {
  const job = buildJob({ status, workItems: previousItems });

  expect(setWorkItems(job, buildJob({ workItems: nextItems }).workItems).status).toBe(expectedStatus);
});
