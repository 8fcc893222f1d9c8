import { useStore, useStoreState } from './useStore';
import type { Query } from '../database/database';

/** Returns the result of `query`, and renders again after each commit. `query` must be a module-level function. */
export function useQuery<Arguments extends unknown[], Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  useRevision();
  return useStore().runQuery(query, ...queryArguments);
}

function useRevision(): number {
  return useStoreState().revision;
}
