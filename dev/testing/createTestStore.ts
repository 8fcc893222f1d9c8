import { notInArray } from 'drizzle-orm';

import { saveInvoiceSender } from '../../src/database/commands/invoices';
import { saveJob } from '../../src/database/commands/jobs';
import { updateSettings } from '../../src/database/commands/settings';
import { saveTag } from '../../src/database/commands/tags';
import { jellyLedger } from '../../src/database/schema';
import type { InvoiceSender } from '../../src/domain/invoiceSender';
import type { Job } from '../../src/domain/job';
import type { Settings } from '../../src/domain/settings';
import type { Tag } from '../../src/domain/tag';
import { createStore } from '../../src/store/createStore';
import { createFakeServices, type FakeDeviceOptions, type FakeServices } from '../fakes/createFakeServices';

export interface TestStoreOptions extends FakeDeviceOptions {
  /** A device that the test has prepared or used before. Without it, a new one is built from the other options. */
  services?: FakeServices;
  tags?: Tag[];
  jobs?: Job[];
  settings?: Partial<Settings>;
  invoiceSender?: InvoiceSender;
}

/** Opens a store on real in-memory SQLite that holds the given records. Seeded jobs earn no jelly. */
export async function createTestStore({
  tags = [],
  jobs = [],
  settings = {},
  invoiceSender,
  ...options
}: TestStoreOptions = {}) {
  const services = options.services ?? createFakeServices(options);
  const store = await createStore(services);
  store.runCommand((context) => {
    const ledgerRows = context.database.select().from(jellyLedger).all();
    updateSettings(context, settings);
    if (invoiceSender) saveInvoiceSender(context, invoiceSender);
    for (const tag of tags) saveTag(context, tag);
    for (const job of jobs) saveJob(context, job);
    context.database
      .delete(jellyLedger)
      .where(
        notInArray(
          jellyLedger.id,
          ledgerRows.map((row) => row.id),
        ),
      )
      .run();
  }, undefined);
  return { store, services };
}
