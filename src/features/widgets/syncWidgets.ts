import { difference } from 'es-toolkit';

import { buildWidgetSnapshot, getSourceRange, type WidgetSources } from './buildWidgetSnapshot';
import { getRoomImageName, renderCatImage, renderRoomImage } from './widgetImages';
import { getCalendarRecords } from '../../database/queries/calendarRecords';
import { listDoneEventKeys } from '../../database/queries/doneEventKeys';
import { getReceivedAmount, listOutstandingBalances } from '../../database/queries/monthTotals';
import { getRoom } from '../../database/queries/room';
import { addMonths, getLocalDate, getYearMonth } from '../../domain/dates';
import type { Localization } from '../../i18n/localization';
import type { Services } from '../../services/services';
import { CAT_IMAGE_NAME } from '../../services/widgetSnapshot';
import type { Store } from '../../store/createStore';
import { readDeviceCalendar } from '../deviceCalendar/readDeviceCalendar';

type WidgetServices = Pick<Services, 'clock' | 'deviceCalendar' | 'widgets'>;

/** Writes a new snapshot and any image that it needs, and deletes the images that it does not. */
export async function syncWidgets(
  store: Store,
  services: WidgetServices,
  localization: Localization,
): Promise<void> {
  const { widgets } = services;
  const sources = await readSources(store, services);
  const room = store.runQuery(getRoom);
  const imageName = getRoomImageName(room);
  const storedImageNames = widgets.listImageNames();
  try {
    if (!storedImageNames.includes(CAT_IMAGE_NAME)) {
      await widgets.writeImage(CAT_IMAGE_NAME, renderCatImage());
    }
    if (!storedImageNames.includes(imageName)) await widgets.writeImage(imageName, renderRoomImage(room));
  } finally {
    // A failed image write must not leave an old schedule, or amounts that the user has just hidden.
    const isEmpty = room.placedProps.length === 0;
    widgets.writeSnapshot(buildWidgetSnapshot({ ...sources, localization, room: { imageName, isEmpty } }));
  }
  for (const name of difference(widgets.listImageNames(), [CAT_IMAGE_NAME, imageName])) {
    widgets.deleteImage(name);
  }
}

async function readSources(
  store: Store,
  { clock, deviceCalendar }: WidgetServices,
): Promise<Omit<WidgetSources, 'localization' | 'room'>> {
  const now = clock.getNow();
  const currentDate = getLocalDate(now);
  const { firstWeekday, visibleCalendarIds } = store.state.settings;
  const range = getSourceRange(currentDate, firstWeekday);
  // The calendar screen reports a failed read. The widgets then show the jobs alone, as that screen does.
  const deviceEvents = await readDeviceCalendar(deviceCalendar, visibleCalendarIds, range).then(
    ({ events }) => events,
    () => [],
  );
  const eventKeys = deviceEvents.map((event) => event.key);
  const yearMonths = [0, 1].map((monthCount) => addMonths(getYearMonth(currentDate), monthCount));
  return {
    now,
    firstWeekday,
    calendar: { ...store.runQuery(getCalendarRecords, range), deviceEvents, currentDate },
    scheduleTypes: store.state.scheduleTypes,
    doneEventKeys: store.runQuery(listDoneEventKeys, eventKeys),
    receivedAmountByMonth: Object.fromEntries(
      yearMonths.map((yearMonth) => [yearMonth, store.runQuery(getReceivedAmount, yearMonth)]),
    ),
    balances: store.runQuery(listOutstandingBalances),
    shouldHideAmounts: store.state.settings.shouldHideWidgetAmounts,
  };
}
