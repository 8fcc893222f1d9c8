import { catchGhost, grantDailyOpenJelly, grantJellyReward } from './jelly';
import { setWorkItemDone } from './jobs';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';

/** Opens the app at each of `localTimes` on a device in Los Angeles, and returns the balance after each. */
async function listBalancesAfterOpening(...localTimes: string[]): Promise<number[]> {
  const { store, services } = await createTestStore({ timeZone: 'America/Los_Angeles' });
  return localTimes.map((localTime) => {
    services.clock.setNow(localTime);
    store.runCommand(grantDailyOpenJelly, undefined);
    return store.state.jelly.balance;
  });
}

test('starts a new day at Korean midnight', async () => {
  expect(await listBalancesAfterOpening('2027-02-17T06:59:59', '2027-02-17T07:00')).toEqual([5, 10]);
});

test('starts no new day at the midnight of the device', async () => {
  expect(await listBalancesAfterOpening('2027-02-17T23:59', '2027-02-18T00:01')).toEqual([5, 5]);
});

test('does not pay a date twice when the clock is set forward and back', async () => {
  expect(await listBalancesAfterOpening('2027-02-17', '2027-02-18', '2027-02-17', '2027-02-18')).toEqual([
    5, 10, 10, 10,
  ]);
});

test('keeps paying after the clock was set years ahead and corrected', async () => {
  expect(await listBalancesAfterOpening('2031-01-01', '2027-02-17', '2027-02-18')).toEqual([5, 10, 15]);
});

test('neither refunds an unchecked item nor pays for checking it again that day', async () => {
  const { store } = await createTestStore({ jobs: [buildJob({ workItems: [{ startDate: '2027-02-17' }] })] });

  const balances = [true, false, true].map((isDone) => {
    store.runCommand(setWorkItemDone, { jobId: 'job-1', itemId: 'job-1-item-1', isDone });
    return store.state.jelly.balance;
  });

  expect(balances).toEqual([2, 2, 2]);
});

test('pays for a ghost after the daily cap is reached', async () => {
  const { store } = await createTestStore();
  for (const paymentId of ['1', '2', '3', '4', '5']) {
    store.runCommand((context) => grantJellyReward(context, 'paymentConfirmed', paymentId), undefined);
  }

  store.runCommand(catchGhost, 1);

  expect(store.state.jelly).toEqual({ balance: 30, earnedToday: 20 });
});

test.each([
  ['the same appearance twice', [1, 1], 10],
  ['a fourth appearance', [1, 2, 3, 4], 30],
])('does not pay for catching %s', async (_description, appearanceNumbers, expectedBalance) => {
  const { store } = await createTestStore();

  for (const appearanceNumber of appearanceNumbers) store.runCommand(catchGhost, appearanceNumber);

  expect(store.state.jelly.balance).toBe(expectedBalance);
});

test.each([
  ['2027-02-16T06:59:59', 0],
  ['2027-02-16T07:00:00', 10],
  ['2027-02-17T06:59:59', 10],
  ['2027-02-17T07:00:00', 0],
])('a catch at %s in Los Angeles pays %i for the event of February 17', async (now, expectedBalance) => {
  const { store } = await createTestStore({ now, timeZone: 'America/Los_Angeles' });

  store.runCommand(catchGhost, 1);

  expect(store.state.jelly.balance).toBe(expectedBalance);
});
