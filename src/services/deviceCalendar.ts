export type DeviceCalendar = Record<never, never>;
