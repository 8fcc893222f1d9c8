import type { Notifications } from '../services/notifications';

export function createNotifications(): Notifications {
  return {};
}
