import type { deviceCalendar as english } from '../en/deviceCalendar';

export const deviceCalendar: typeof english = {};
