import { createTestStore, type TestStoreOptions } from './createTestStore';
import { jellyLedger } from '../../src/database/schema';

/** Opens a test store whose ledger holds `balance` jelly from a date long before the clock's. */
export async function createStoreWithJelly(balance: number, options?: TestStoreOptions) {
  const { store, services } = await createTestStore(options);
  const entry = { koreaDate: '2020-01-01', reason: 'dailyOpen', referenceId: '', amount: balance } as const;
  store.runCommand(({ database }) => database.insert(jellyLedger).values(entry).run(), undefined);
  return { store, services };
}
