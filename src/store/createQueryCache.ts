import type { Database, Query } from '../database/database';

/** Shares one result between every caller of the same query with the same arguments. */
export function createQueryCache(database: Database) {
  let resultsByQuery = new WeakMap<object, Map<string, unknown>>();

  function runQuery<Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
    ...queryArguments: Arguments
  ): Result {
    const results = resultsByQuery.get(query) ?? new Map<string, unknown>();
    resultsByQuery.set(query, results);
    const cacheKey = JSON.stringify(queryArguments);
    if (!results.has(cacheKey)) results.set(cacheKey, query(database, ...queryArguments));
    return results.get(cacheKey) as Result;
  }

  return {
    runQuery,
    clear() {
      resultsByQuery = new WeakMap();
    },
  };
}
