import { saveJob } from './jobs';
import { deleteScheduleType, saveScheduleType } from './scheduleTypes';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { findJob } from '../queries/jobs';

const DEPOSIT_TYPE = { id: 'deposit', name: 'Deposit', color: 'lime', isPayment: true };

async function createStoreWithDeposit() {
  const { store } = await createTestStore();
  const payday = { typeId: 'deposit', kind: 'monthEnd', yearMonth: '2027-03' };
  store.runCommand(saveScheduleType, DEPOSIT_TYPE);
  store.runCommand(saveJob, buildJob({ payments: [{ enteredAmount: 1000, payday }] }));
  return store;
}

test('adds a type after the existing ones', async () => {
  const store = await createStoreWithDeposit();

  expect(store.state.scheduleTypes[5]).toEqual(DEPOSIT_TYPE);
});

test('keeps the position of an edited type', async () => {
  const { store } = await createTestStore();

  store.runCommand(saveScheduleType, { id: 'deadline', name: 'Due', color: 'rose', isPayment: false });

  expect(store.state.scheduleTypes[0].name).toBe('Due');
});

test('changes isPayment of an unused type', async () => {
  const { store } = await createTestStore();
  store.runCommand(saveScheduleType, DEPOSIT_TYPE);

  store.runCommand(saveScheduleType, { ...DEPOSIT_TYPE, isPayment: false });

  expect(store.state.scheduleTypes[5].isPayment).toBe(false);
});

test.each([
  ['a type in use', 'deposit', 'locked: inUse'],
  ['a preset', 'payment', 'locked: preset'],
])('refuses to change isPayment of %s', async (_description, id, expectedMessage) => {
  const store = await createStoreWithDeposit();

  expect(() => store.runCommand(saveScheduleType, { ...DEPOSIT_TYPE, id, isPayment: false })).toThrow(
    expectedMessage,
  );
});

test('moves the paydays of a deleted type', async () => {
  const store = await createStoreWithDeposit();

  store.runCommand(deleteScheduleType, { typeId: 'deposit', replacementTypeId: 'payment' });

  expect(store.runQuery(findJob, 'job-1').payments[0].payday).toEqual({
    typeId: 'payment',
    kind: 'monthEnd',
    yearMonth: '2027-03',
  });
});

test.each([
  ['a preset', { typeId: 'contact', replacementTypeId: null }, 'is a preset'],
  ['a type in use without a replacement', { typeId: 'deposit', replacementTypeId: null }, 'FOREIGN KEY'],
  [
    'a type whose replacement is of the other kind',
    { typeId: 'deposit', replacementTypeId: 'visit' },
    'differ in isPayment',
  ],
])('refuses to delete %s', async (_description, input, expectedMessage) => {
  const store = await createStoreWithDeposit();

  expect(() => store.runCommand(deleteScheduleType, input)).toThrow(expectedMessage);
});
