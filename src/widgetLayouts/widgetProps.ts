import { range, uniq } from 'es-toolkit';
import type { WidgetTimelineEntry } from 'expo-widgets';

import type { StoredSnapshot, WidgetProps } from './layoutTypes';
import type { WidgetName, WidgetSnapshot } from '../services/widgetSnapshot';

const MILLISECONDS_PER_HOUR = 3_600_000;
/** WidgetKit renders and stores every entry in advance, so after these it gets only the times of changes. */
const HOURLY_ENTRY_COUNT = 24;

export function selectStoredSnapshot(
  { language, expiresAt, entries }: WidgetSnapshot,
  name: WidgetName,
  imageDirectoryUri: string,
): StoredSnapshot {
  return { language, expiresAt, imageDirectoryUri, entries: entries[name] };
}

export function createWidgetProps(snapshot: StoredSnapshot): WidgetProps {
  return { snapshot: JSON.stringify(snapshot) };
}

/** Returns the iOS timeline. Each of its entries holds one snapshot entry, and the last one has expired. */
export function createWidgetTimeline(snapshot: StoredSnapshot): WidgetTimelineEntry<WidgetProps>[] {
  const { entries, expiresAt } = snapshot;
  const changeTimestamps = entries.map((entry) => entry.startsAt);
  const firstHour = Math.floor(Math.min(...changeTimestamps) / MILLISECONDS_PER_HOUR) + 1;
  const hourTimestamps = range(HOURLY_ENTRY_COUNT).map(
    (index) => (firstHour + index) * MILLISECONDS_PER_HOUR,
  );

  return uniq([...changeTimestamps, ...hourTimestamps, expiresAt])
    .sort((first, second) => first - second)
    .map((timestamp) => {
      const currentEntries = entries.filter((entry) => entry.startsAt <= timestamp).slice(-1);
      return {
        date: new Date(timestamp),
        props: createWidgetProps({ ...snapshot, entries: currentEntries }),
      };
    });
}
