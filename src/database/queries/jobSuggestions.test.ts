import { findTemplateJob, listClientNamesByPrefix } from './jobSuggestions';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';

const payments = [{ enteredAmount: 100_000 }];
const storeOptions = {
  tags: [{ id: 'design', name: 'Design', color: 'sky' }],
  jobs: [
    buildJob({ id: 'client-job', tagId: 'design', clientName: 'Oreum Coffee', payments }),
    buildJob({ id: 'tag-job', tagId: 'design', clientName: 'Lumi Lab', payments }),
    buildJob({
      id: 'cancelled-job',
      tagId: 'design',
      clientName: 'Oreum Coffee',
      status: 'cancelled',
      payments,
    }),
  ],
};

test.each([
  ['Oreum Coffee', 'design', 'client-job'],
  ['New client', 'design', 'tag-job'],
  ['', null, undefined],
])('finds the template for the client %j and the tag %j', async (clientName, tagId, expectedJobId) => {
  const { store } = await createTestStore(storeOptions);

  expect(store.runQuery(findTemplateJob, clientName, tagId)?.id).toBe(expectedJobId);
});

test('lists each client name that starts with the prefix once', async () => {
  const { store } = await createTestStore(storeOptions);

  expect(store.runQuery(listClientNamesByPrefix, 'Ore')).toEqual(['Oreum Coffee']);
});
