import { DateTime } from 'luxon';

import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setNow(isoDateTime: string): void;
}

/** A stopped clock. An `isoDateTime` without an offset is read in `timeZone`. */
export function createFakeClock(isoDateTime: string, timeZone: string): FakeClock {
  let now = DateTime.fromISO(isoDateTime, { zone: timeZone });
  return {
    getNow: () => now,
    setNow(nextIsoDateTime) {
      now = DateTime.fromISO(nextIsoDateTime, { zone: timeZone });
    },
  };
}
