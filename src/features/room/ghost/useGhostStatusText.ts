import type { GhostStatus } from '../../../domain/room/ghostEvent';
import { useLocalization } from '../../../i18n/useLocalization';

/** Returns the catches left, or the date of the next event. */
export function useGhostStatusText(status: GhostStatus): string {
  const { t, formatDate } = useLocalization();
  if (status.kind === 'visiting') return t('room.ghost.remaining', { count: status.remainingCount });
  // The next event is at most 11 days away, so its year is never shown.
  return t('room.ghost.nextVisit', { date: formatDate(status.nextEventDate, status.nextEventDate) });
}
