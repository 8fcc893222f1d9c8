import { sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';

import { getYear, KOREA_TIME_ZONE, type IsoDate } from '../dates';
import type { Season } from './propCatalog';

/** Runs from midnight on `startDate`, inclusive, to midnight on `endDate`, exclusive, in Korea time. */
export interface Sale {
  season: Season;
  startDate: IsoDate;
  endDate: IsoDate;
}

/** As `MM-DD`. The Seollal and Chuseok windows contain every date that those lunar holidays can fall on. */
const SALE_WINDOWS: Record<Season, { start: string; end: string }> = {
  seollal: { start: '01-15', end: '03-01' },
  cherryBlossom: { start: '03-01', end: '06-01' },
  summer: { start: '06-01', end: '09-01' },
  chuseok: { start: '09-01', end: '10-13' },
  halloween: { start: '10-13', end: '11-15' },
  winter: { start: '11-15', end: '01-15' },
};

/** Returns the sale of `season` that is open on `koreaDate`, or else its next one. */
export function getSale(season: Season, koreaDate: IsoDate): Sale {
  const { start, end } = SALE_WINDOWS[season];
  const year = getYear(koreaDate);
  const endYear = koreaDate < `${year}-${end}` ? year : year + 1;
  const startYear = start < end ? endYear : endYear - 1;
  return { season, startDate: `${startYear}-${start}`, endDate: `${endYear}-${end}` };
}

/** Returns one sale per season: the open one, then the others in the order that they open. */
export function listSales(koreaDate: IsoDate): Sale[] {
  const seasons = Object.keys(SALE_WINDOWS) as Season[];
  return sortBy(
    seasons.map((season) => getSale(season, koreaDate)),
    ['startDate'],
  );
}

export function isSaleOpen({ startDate, endDate }: Sale, koreaDate: IsoDate): boolean {
  return startDate <= koreaDate && koreaDate < endDate;
}

/** Counts the seconds from `now` to the start of `koreaDate` in Korea, and returns 0 after it. */
export function countSecondsUntil(koreaDate: IsoDate, now: DateTime): number {
  const startTime = DateTime.fromISO(koreaDate, { zone: KOREA_TIME_ZONE });
  return Math.max(0, Math.ceil(startTime.toSeconds() - now.toSeconds()));
}
