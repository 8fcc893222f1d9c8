import { DateTime } from 'luxon';

import { createTestStore, type TestStoreOptions } from './createTestStore';
import type { DeviceEvent } from '../../src/domain/deviceEvent';
import { syncWidgets } from '../../src/features/widgets/syncWidgets';
import { getLocalization } from '../../src/i18n/localization';
import type { WidgetContents, WidgetName, WidgetSnapshot } from '../../src/services/widgetSnapshot';

export interface TestSnapshotOptions extends TestStoreOptions {
  deviceEvents?: DeviceEvent[];
}

/** Returns the widget snapshot that the app writes for the given data. */
export async function createTestSnapshot({ deviceEvents = [], ...options }: TestSnapshotOptions = {}) {
  const { store, services } = await createTestStore(options);
  Object.assign(services.deviceCalendar.state, { permission: 'granted', events: deviceEvents });
  await syncWidgets(store, services, getLocalization(services.system.getLanguage()));
  return services.widgets.getSnapshot();
}

export function parseSeoulTime(isoDateTime: string): number {
  return DateTime.fromISO(isoDateTime, { zone: 'Asia/Seoul' }).toMillis();
}

/** Returns what the widget `name` shows at `seoulTime`, which defaults to the fake clock's default. */
export function getWidgetContent<Name extends WidgetName>(
  snapshot: WidgetSnapshot,
  name: Name,
  seoulTime = '2027-02-17T09:41',
): WidgetContents[Name] {
  const entry = snapshot.entries[name].findLast(({ startsAt }) => startsAt <= parseSeoulTime(seoulTime));
  if (!entry) throw new RangeError(`${name} has no entry at ${seoulTime}`);
  return entry.content;
}
