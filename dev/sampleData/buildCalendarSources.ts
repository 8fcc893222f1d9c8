import { buildJob, type JobDefinition } from './buildJob';
import { convertRowToJobSummary } from '../../src/database/queries/jobSummaries';
import type { CalendarSources } from '../../src/domain/calendarEntries';
import type { DeviceEvent } from '../../src/domain/deviceEvent';
import { createPaymentEntry } from '../../src/domain/paymentEntry';

/** Builds what the calendar reads for one job on February 17, 2027, without a database. */
export function buildCalendarSources(
  definition: JobDefinition = {},
  deviceEvents: DeviceEvent[] = [],
): CalendarSources {
  const job = buildJob(definition);
  const summary = convertRowToJobSummary({ job, tag: null });
  return {
    workItems: job.workItems.map((item) => ({ ...item, job: summary })),
    payments: job.payments.map((payment) => createPaymentEntry(job, payment)),
    deviceEvents,
    currentDate: '2027-02-17',
  };
}
