import { getBackupTimestamps } from './backups';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { grantDailyOpenJelly } from '../commands/jelly';
import { saveJob } from '../commands/jobs';
import { saveWallpaperDrawing } from '../commands/roomPreferences';
import { removePlacement } from '../commands/roomProps';
import type { CommandContext } from '../database';

const CREATION_TIME = '2027-02-17T09:41';
const LATER_TIME = '2027-03-01T10:00';

const UNPAID_JOB = buildJob({ payments: [{ enteredAmount: 500_000 }] });
const PAID_JOB = buildJob({ payments: [{ enteredAmount: 500_000, receipts: [{ date: '2027-02-20' }] }] });

test.each<[string, string, (context: CommandContext) => void]>([
  ['a receipt', LATER_TIME, (context) => saveJob(context, PAID_JOB)],
  ['putting a prop away', LATER_TIME, (context) => removePlacement(context, 'plant')],
  [
    'painting',
    LATER_TIME,
    (context) => saveWallpaperDrawing(context, { id: 'drawing', pixels: '1'.repeat(256) }),
  ],
  ['only opening the app', CREATION_TIME, grantDailyOpenJelly],
])('after %s, the last change is at %s', async (_name, expectedTime, command) => {
  const { store, services } = await createTestStore({ jobs: [UNPAID_JOB], now: CREATION_TIME });
  services.clock.setNow(LATER_TIME);

  store.runCommand(command, undefined);

  expect(store.runQuery(getBackupTimestamps).lastChangeAt).toBe(Date.parse(`${expectedTime}+09:00`));
});

test('dates the first change by the room when no job exists', async () => {
  const { store } = await createTestStore({ now: CREATION_TIME });

  store.runCommand(removePlacement, 'plant');

  expect(store.runQuery(getBackupTimestamps).firstChangeAt).toBe(Date.parse('2027-02-17T09:41+09:00'));
});
