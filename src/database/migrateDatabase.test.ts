import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';
import bundle from './migrations/bundle.json';
import { findJob } from './queries/jobs';
import { buildJob } from '../../dev/sampleData/buildJob';
import { createTestStore } from '../../dev/testing/createTestStore';

const job = buildJob({
  workItems: [{ startDate: '2027-02-10' }],
  payments: [{ enteredAmount: 1000, receipts: [{ date: '2027-02-11' }] }],
});

function appendMigration(...statements) {
  const { entries } = bundle.journal;
  const entry = { ...entries.at(-1), idx: 9999, when: entries.at(-1).when + 1 };
  return {
    journal: { entries: [...entries, entry] },
    migrations: { ...bundle.migrations, m9999: statements.join('--> statement-breakpoint') },
  };
}

test('keeps child rows when a migration rebuilds their parent table', async () => {
  const { store } = await createTestStore({ jobs: [job] });
  const [[definition]] = store.connection.executeStatement(
    "select sql from sqlite_master where name = 'job'",
    [],
  ).rows;

  const database = await migrateDatabase(
    store.connection,
    appendMigration(
      'create table job_copy as select * from job',
      'drop table job',
      definition,
      'insert into job select * from job_copy',
    ),
  );

  expect(findJob(database, job.id)).toEqual(job);
});

test('leaves the data whole when a migration fails part-way', async () => {
  const { store } = await createTestStore({ jobs: [job] });

  await expect(
    migrateDatabase(store.connection, appendMigration('delete from receipt', 'not sql')),
  ).rejects.toThrow();

  expect(store.runQuery(findJob, job.id)).toEqual(job);
});

test('refuses a database from a newer release without changing it', async () => {
  const { store } = await createTestStore({ jobs: [job] });
  await migrateDatabase(store.connection, appendMigration('create table later (id text)'));
  const previousBytes = Buffer.from(store.connection.serialize());

  await expect(migrateDatabase(store.connection)).rejects.toThrow(NewerDatabaseError);

  expect(previousBytes.equals(store.connection.serialize())).toBe(true);
});
