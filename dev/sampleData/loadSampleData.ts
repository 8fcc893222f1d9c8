import { DateTime } from 'luxon';

import { buildJob, type JobDefinition, type PaymentDefinition } from './buildJob';
import { listCrowdedJobs } from './crowdedJobs';
import { listMonthlyJobs } from './monthlyJobs';
import { listProjectJobs } from './projectJobs';
import { createSampleContext } from './sampleContext';
import { insertSampleRoom } from './sampleRoom';
import { SAMPLE_SENDERS } from './sampleSender';
import { listSampleTags } from './sampleTags';
import { saveInvoiceSender } from '../../src/database/commands/invoices';
import { grantDailyOpenJelly } from '../../src/database/commands/jelly';
import { saveJob } from '../../src/database/commands/jobs';
import { updateSettings } from '../../src/database/commands/settings';
import { saveTag } from '../../src/database/commands/tags';
import type { CommandContext } from '../../src/database/database';
import { addDays, getLocalDate, type IsoDate } from '../../src/domain/dates';
import { resolvePayday } from '../../src/domain/payday';
import type { Services } from '../../src/services/services';
import { createStore } from '../../src/store/createStore';

/** The days from the estimate date to the receipt, by tag id. */
const PAYMENT_DELAY_DAYS: Record<string, number> = { studio: 3, academy: -2, cafe: 1 };

/** Stores a year of a photographer who also teaches and designs, ending at the clock's date. */
export async function loadSampleData(
  services: Pick<Services, 'clock' | 'generateId' | 'sqlite' | 'system'>,
  dataSet: 'sample' | 'crowded' = 'sample',
): Promise<void> {
  const store = await createStore(services);
  const sampleContext = createSampleContext(services.system.getLanguage(), store.state.currentDate);
  const definitions = [
    ...listMonthlyJobs(sampleContext),
    ...listProjectJobs(sampleContext),
    ...(dataSet === 'crowded' ? listCrowdedJobs(sampleContext) : []),
  ];

  store.runCommand((context) => {
    updateSettings(context, { hasAnsweredRateQuestion: true });
    for (const tag of listSampleTags(sampleContext)) saveTag(context, tag);
    definitions.forEach((definition, index) =>
      insertSampleJob(context, { id: `sample-${index + 1}`, ...definition }),
    );
    saveInvoiceSender(context, SAMPLE_SENDERS[sampleContext.language]);
    insertSampleRoom(context);
    grantDailyOpenJelly(context);
  }, undefined);
}

/** Saves the job as of its first work date, with its past items done and its past payments received. */
function insertSampleJob(
  context: CommandContext,
  { workItems = [], payments = [], ...fields }: JobDefinition,
): void {
  const currentDate = getLocalDate(context.now);
  const delayDays = PAYMENT_DELAY_DAYS[fields.tagId ?? ''] ?? 0;
  const job = buildJob({
    ...fields,
    status: workItems.every((item) => item.startDate < currentDate) ? 'done' : 'open',
    workItems: workItems.map((item) => ({
      ...item,
      doneAt: item.startDate < currentDate ? Date.parse(item.startDate) : null,
    })),
    payments: payments.map((payment) => ({
      receipts: listPastReceipts(payment, delayDays, currentDate),
      ...payment,
    })),
  });
  const firstWorkTime = DateTime.fromISO(workItems[0]?.startDate ?? currentDate, { zone: context.now.zone });
  saveJob({ ...context, now: DateTime.min(firstWorkTime, context.now.minus({ days: 1 })) }, job);
}

function listPastReceipts({ payday }: PaymentDefinition, delayDays: number, currentDate: IsoDate) {
  if (!payday) return [];
  const date = addDays(resolvePayday(payday).estimateDate, delayDays);
  return date < currentDate ? [{ date }] : [];
}
