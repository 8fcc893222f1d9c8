import { createContext, use, type ComponentType } from 'react';

import type { ChartProps } from './chart';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceCalendar } from './deviceCalendar';
import type { Dialogs } from './dialogs';
import type { DocumentServices } from './documents';
import type { FileServices } from './files';
import type { Haptics } from './haptics';
import type { Notifications } from './notifications';
import type { Sqlite } from './sqlite';
import type { System } from './system';
import type { TimePickerProps } from './timePicker';
import type { Widgets } from './widgets';

/** Every device capability that the app uses. An entry point builds it and passes it to `Root`. */
export interface Services extends FileServices, DocumentServices {
  clipboard: Clipboard;
  clock: Clock;
  deviceCalendar: DeviceCalendar;
  dialogs: Dialogs;
  generateId: () => string;
  haptics: Haptics;
  notifications: Notifications;
  sqlite: Sqlite;
  system: System;
  widgets: Widgets;
  Chart: ComponentType<ChartProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
