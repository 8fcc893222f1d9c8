import { useEffect } from 'react';

import { useServices } from '../../services/services';
import { useStore } from '../../store/useStore';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Moves the store's dates at midnight and on return to the foreground. It checks at the start of every
 * minute, because the user can change the clock or the time zone while a longer timeout is pending.
 */
export function useDateRollover(): void {
  const store = useStore();
  const { clock, system } = useServices();

  useEffect(() => system.subscribeToForeground(store.refreshDates), [system, store]);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function checkDates() {
      store.refreshDates();
      timeoutId = setTimeout(
        checkDates,
        MILLISECONDS_PER_MINUTE - (clock.getNow().toMillis() % MILLISECONDS_PER_MINUTE),
      );
    }
    checkDates();
    return () => clearTimeout(timeoutId);
  }, [clock, store]);
}
