import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { DateTime } from 'luxon';

import { Chart } from './Chart';
import { createDeviceCalendar } from './deviceCalendar';
import { dialogs } from './dialogs';
import { createDocumentServices } from './documents';
import { createFileServices } from './files';
import { haptics } from './haptics';
import { createNotifications } from './notifications';
import { sqlite } from './sqlite';
import { system } from './system';
import { TimePicker } from './TimePicker';
import { createWidgets } from './widgets';
import type { Services } from '../services/services';

export function createDeviceServices(): Services {
  return {
    ...createFileServices(),
    ...createDocumentServices(),
    clipboard: { readText: () => getStringAsync() },
    clock: { getNow: () => DateTime.now() },
    deviceCalendar: createDeviceCalendar(),
    dialogs,
    generateId: randomUUID,
    haptics,
    notifications: createNotifications(),
    sqlite,
    system,
    widgets: createWidgets(),
    Chart,
    TimePicker,
  };
}
