import { isEqual } from 'es-toolkit';
import { proxy, ref } from 'valtio/vanilla';

import { createQueryCache } from './createQueryCache';
import type { Command, Database, Query, SqliteConnection } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';
import { getJellyStatus } from '../database/queries/jelly';
import { listScheduleTypes } from '../database/queries/scheduleTypes';
import { getSettings } from '../database/queries/settings';
import { listTags } from '../database/queries/tags';
import { getKoreaDate, getLocalDate, type IsoDate } from '../domain/dates';
import type { JellyStatus } from '../domain/jelly';
import type { ScheduleType } from '../domain/scheduleType';
import type { Settings } from '../domain/settings';
import type { Tag } from '../domain/tag';
import type { Clock } from '../services/clock';
import type { Services } from '../services/services';

/** The small state that the store mirrors from the database and the clock. */
export interface StoreState {
  /** Increments after every commit. */
  revision: number;
  currentDate: IsoDate;
  koreaDate: IsoDate;
  settings: Settings;
  tags: Tag[];
  scheduleTypes: ScheduleType[];
  jelly: JellyStatus;
}

export interface Store {
  /** A valtio proxy. A field keeps its identity until its value changes. */
  state: Readonly<StoreState>;
  connection: SqliteConnection;
  /** Returns the result of `query`, cached until the next commit. */
  runQuery<Arguments extends unknown[], Result>(
    query: Query<Arguments, Result>,
    ...queryArguments: Arguments
  ): Result;
  /** Runs `command` in one transaction, and throws after the rollback when it fails. Screens call `useExecuteCommand`. */
  runCommand<Input, Output>(command: Command<Input, Output>, input: Input): Output;
  /** Updates `currentDate` and `koreaDate` when the clock has crossed a midnight. */
  refreshDates(): void;
}

export async function createStore({
  sqlite,
  clock,
  generateId,
}: Pick<Services, 'sqlite' | 'clock' | 'generateId'>): Promise<Store> {
  const connection = await sqlite.openDatabase();
  const database = await migrateDatabase(connection);
  const queryCache = createQueryCache(database);
  const state = proxy(readState(database, clock, 0));

  function applyState(nextState: StoreState): void {
    const changedEntries = Object.entries(nextState).filter(
      ([key, value]) => !isEqual(state[key as keyof StoreState], value),
    );
    Object.assign(state, Object.fromEntries(changedEntries));
  }

  return {
    state,
    connection,
    runQuery: queryCache.runQuery,
    runCommand(command, input) {
      // The state is read inside the transaction, so that a failed read also rolls the write back.
      const { output, nextState } = database.transaction((transaction) => ({
        output: command({ database: transaction, now: clock.getNow(), generateId }, input),
        nextState: readState(transaction, clock, state.revision + 1),
      }));
      queryCache.clear();
      applyState(nextState);
      return output;
    },
    refreshDates() {
      const now = clock.getNow();
      if (getLocalDate(now) === state.currentDate && getKoreaDate(now) === state.koreaDate) return;
      applyState(readState(database, clock, state.revision));
    },
  };
}

/** `ref` keeps valtio from proxying the objects, which are replaced and never mutated. */
function readState(database: Database, clock: Clock, revision: number): StoreState {
  const now = clock.getNow();
  const koreaDate = getKoreaDate(now);
  return {
    currentDate: getLocalDate(now),
    koreaDate,
    settings: ref(getSettings(database)),
    tags: ref(listTags(database)),
    scheduleTypes: ref(listScheduleTypes(database)),
    jelly: ref(getJellyStatus(database, koreaDate)),
    revision,
  };
}
