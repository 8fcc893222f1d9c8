import { eq } from 'drizzle-orm';
import { union } from 'es-toolkit';

import type { DeviceEvent } from '../../domain/deviceEvent';
import type { CommandContext, Database } from '../database';
import { isEventDone } from '../queries/doneEventKeys';
import { getSettings } from '../queries/settings';
import { doneEvents } from '../schema';
import { grantJellyReward } from './jelly';
import { updateSettings } from './settings';

export function setEventDone(
  context: CommandContext,
  { eventKey, isDone }: { eventKey: string; isDone: boolean },
): void {
  writeDoneState(context.database, eventKey, isDone);
  if (isDone) grantJellyReward(context, 'itemDone', eventKey);
}

/** Keeps `savedEvent` checked if it was under `previousKey`, and shows its calendar if that was hidden. */
export function recordSavedEvent(
  context: CommandContext,
  { savedEvent, previousKey }: { savedEvent: DeviceEvent; previousKey: string | null },
): void {
  const { database } = context;
  if (previousKey !== null && isEventDone(database, previousKey)) {
    writeDoneState(database, previousKey, false);
    writeDoneState(database, savedEvent.key, true);
  }
  const { visibleCalendarIds } = getSettings(database);
  if (visibleCalendarIds !== null) {
    updateSettings(context, { visibleCalendarIds: union(visibleCalendarIds, [savedEvent.calendar.id]) });
  }
}

function writeDoneState(database: Database, eventKey: string, isDone: boolean): void {
  if (isDone) database.insert(doneEvents).values({ eventKey }).onConflictDoNothing().run();
  else database.delete(doneEvents).where(eq(doneEvents.eventKey, eventKey)).run();
}
