import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio/vanilla';

import { useStore } from './useStore';
import type { Query } from '../database/database';

/** Returns the result of `query`, and renders again after each commit. `query` must be a module-level function. */
export function useQuery<Arguments extends unknown[], Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  useRevision();
  return useStore().runQuery(query, ...queryArguments);
}

/** A screen that is not focused skips commits, and catches up when it gets the focus again. */
function useRevision(): number {
  const { state } = useStore();
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromState = subscribe(state, () => navigation.isFocused() && onChange(), true);
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromState();
      };
    },
    [navigation, state],
  );

  return useSyncExternalStore(subscribeWhileFocused, () => state.revision);
}
