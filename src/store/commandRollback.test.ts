import { readdirSync } from 'node:fs';

import { attempt } from 'es-toolkit';

import { buildJob } from '../../dev/sampleData/buildJob';
import { SAMPLE_SENDERS } from '../../dev/sampleData/sampleSender';
import { createTestStore } from '../../dev/testing/createTestStore';
import { seedEveryTable } from '../../dev/testing/seedEveryTable';
import { createDrizzleDatabase } from '../database/createDrizzleDatabase';
import { jellyLedger } from '../database/schema';
import { ALL_TABLES } from '../database/tables';
import { createLinkAttachment } from '../domain/attachment';
import { createPaymentEntry } from '../domain/paymentEntry';

const commands = Object.assign(
  {},
  ...readdirSync('src/database/commands')
    .filter((fileName) => !fileName.includes('.test.'))
    .map((fileName) => jest.requireActual(`../database/commands/${fileName}`)),
);

/** Exported for other commands to call, and never run as commands themselves. */
const HELPER_NAMES = [
  'copyTableRows',
  'grantJellyReward',
  'recordRoomChange',
  'renameAttachmentFile',
  'updateJob',
  'writeRowChanges',
];

const job = buildJob({
  workItems: [{ startDate: '2027-03-02' }, { startDate: '2027-03-09', doneAt: 1 }],
  payments: [{ enteredAmount: 900_000 }, { enteredAmount: 100_000, receipts: [{ date: '2027-02-17' }] }],
});
const payment = createPaymentEntry(job, job.payments[0]);
const paymentUpdates = [
  {
    payment,
    change: {
      kind: 'saveReceipt',
      receipt: { id: 'new', date: '2027-02-17', amount: 1 },
      resolution: 'keep',
    },
  },
];

/** An input for each command that changes the seeded database. `source` is a second database. */
const createInputs = (source) => ({
  addPropToRoom: 'desk',
  applyPaymentUpdates: paymentUpdates,
  catchGhost: 1,
  deleteJob: job.id,
  deleteScheduleType: { typeId: 'type-1', replacementTypeId: 'visit' },
  deleteTag: { tagId: 'tag-1', replacementTagId: null },
  deleteWallpaperDrawing: 'drawing-1',
  grantDailyOpenJelly: undefined,
  importAllRows: {
    source,
    backupCreatedAt: 1,
    deviceCalendarIds: [],
    snapshotFile: { fileName: 'undo.sqlite', sha256: '0' },
  },
  placeProp: { propId: 'plant', x: 5, y: 5, rotation: 0 },
  purchaseProp: 'lamp',
  recordBackup: 1,
  recordInvoice: {
    invoice: { number: '20270217-02', issueDate: '2027-02-17', lines: [{ payment }] },
    copies: [{ jobId: job.id, attachment: createLinkAttachment('new', 'https://example.com', 1) }],
  },
  recordReminderMessage: payment,
  recordSavedEvent: { savedEvent: { key: 'event-2', calendar: { id: 'home' } }, previousKey: 'event-1' },
  removePlacement: 'plant',
  reorderScheduleTypes: ['type-1', 'contact', 'meeting', 'visit', 'payment', 'deadline'],
  replaceAllRows: source,
  resetAllRows: undefined,
  revertPaymentUpdates: paymentUpdates,
  saveInvoiceSender: SAMPLE_SENDERS.en,
  saveJob: job,
  saveJobDraft: { base: job, draft: { ...job, color: 'teal' }, rateAnswer: 'business2Percent' },
  saveScheduleType: { id: 'type-2', name: 'Retouch', color: 'lime', isPayment: false },
  saveTag: { id: 'tag-2', name: 'Lumi Lab', color: 'teal' },
  saveWallpaperDrawing: { id: 'drawing-2', pixels: '2'.repeat(256) },
  setEventDone: { eventKey: 'event-2', isDone: true },
  setJobStatus: { jobId: job.id, status: 'cancelled' },
  setWorkItemDone: { jobId: job.id, itemId: 'job-1-item-1', isDone: false },
  updateRoomPreferences: { catName: 'Mochi' },
  updateSettings: { language: 'ko', colorScheme: 'dark' },
});

const COMMAND_NAMES = Object.keys(createInputs(null));

async function setUpCommand(commandName) {
  const { store, services } = await createTestStore();
  const database = createDrizzleDatabase(store.connection);
  database
    .insert(jellyLedger)
    .values({ koreaDate: '2027-01-01', reason: 'ghost', referenceId: '1', amount: 500 })
    .run();
  store.runCommand(seedEveryTable, undefined);
  const input = createInputs(createDrizzleDatabase((await createTestStore()).store.connection))[commandName];

  return {
    readState: () => ({
      rows: ALL_TABLES.map((table) => database.select().from(table).all()),
      storeState: { ...store.state },
    }),
    /** Returns the command's error, or `null` when it has no statement at `statementIndex` and commits. */
    failStatement(statementIndex) {
      let statementCount = 0;
      const unsubscribe = services.sqlite.subscribeToStatements(() => {
        if (statementCount++ === statementIndex) throw new Error('Injected failure');
      });
      const [error] = attempt(() => store.runCommand(commands[commandName], input));
      unsubscribe();
      expect(error !== null).toBe(statementCount > statementIndex);
      return error;
    },
  };
}

test('covers every command', () => {
  expect([...COMMAND_NAMES, ...HELPER_NAMES].sort()).toEqual(Object.keys(commands).sort());
});

test.each(COMMAND_NAMES)('%s changes nothing when any one of its statements fails', async (commandName) => {
  const { readState, failStatement } = await setUpCommand(commandName);
  const initialState = readState();

  for (let statementIndex = 0; failStatement(statementIndex); statementIndex++) {
    expect(readState()).toEqual(initialState);
  }

  expect(readState().rows).not.toEqual(initialState.rows);
});
