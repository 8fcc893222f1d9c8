import { resetAllRows } from './backups';
import { placeProp, purchaseProp, removePlacement } from './roomProps';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildPlacedProp } from '../../../dev/testing/placedProps';
import { createStoreWithJelly } from '../../../dev/testing/roomFixtures';
import { findPlacedProp, STARTER_PLACEMENTS } from '../../domain/room/room';
import { getRoom } from '../queries/room';

test('charges once for a repeated purchase', async () => {
  const { store } = await createStoreWithJelly(100);

  store.runCommand(purchaseProp, 'lamp');
  store.runCommand(purchaseProp, 'lamp');

  expect(store.state.jelly.balance).toBe(75);
});

test('refuses a purchase that the balance does not cover', async () => {
  const { store } = await createStoreWithJelly(24);

  expect(store.runCommand(purchaseProp, 'lamp')).toBe(false);
  expect(store.runQuery(getRoom).ownedPropIds).not.toContain('lamp');
});

test('charges nothing when granting the prop fails', async () => {
  const { store, services } = await createStoreWithJelly(100);
  services.sqlite.subscribeToStatements((sql) => {
    if (sql.startsWith('insert into "owned_prop"')) throw new Error('disk I/O error');
  });

  expect(() => store.runCommand(purchaseProp, 'lamp')).toThrow();
  expect((await createTestStore({ services })).store.state.jelly.balance).toBe(100);
});

test.each([
  ['2027-01-14T06:59:59', false],
  ['2027-01-14T07:00:00', true],
  ['2027-02-28T06:59:59', true],
  ['2027-02-28T07:00:00', false],
])('at %s in Los Angeles, a Seollal purchase returns %s', async (now, isPurchased) => {
  const { store } = await createStoreWithJelly(100, { now, timeZone: 'America/Los_Angeles' });

  expect(store.runCommand(purchaseProp, 'luckyPouch')).toBe(isPurchased);
});

test('places a purchased prop that has no free placement instead of the prop in its way', async () => {
  const { store } = await createStoreWithJelly(100);

  store.runCommand(purchaseProp, 'pawRug');

  expect(findPlacedProp(store.runQuery(getRoom), 'pawRug')).toEqual(buildPlacedProp('pawRug', 2, 1));
  expect(findPlacedProp(store.runQuery(getRoom), 'rug')).toBeUndefined();
});

test('returns to the starter props after all data is cleared', async () => {
  const { store } = await createStoreWithJelly(100);
  store.runCommand(purchaseProp, 'lamp');
  store.runCommand(removePlacement, 'plant');

  store.runCommand(resetAllRows, undefined);

  expect(store.runQuery(getRoom).placedProps).toEqual(STARTER_PLACEMENTS);
});

test('keeps the other starter props when one is put away', async () => {
  const { store } = await createTestStore();

  store.runCommand(removePlacement, 'plant');

  expect(store.runQuery(getRoom).placedProps.map(({ propId }) => propId)).toEqual([
    'window',
    'rug',
    'cushion',
    'bowl',
  ]);
});

test.each([
  [buildPlacedProp('lamp', 3, 3), 'is not owned'],
  [buildPlacedProp('bowl', 0, 0), 'is blocked'],
])('refuses to place %j, which %s', async (placedProp, expectedMessage) => {
  const { store } = await createTestStore();

  expect(() => store.runCommand(placeProp, placedProp)).toThrow(expectedMessage);
});
