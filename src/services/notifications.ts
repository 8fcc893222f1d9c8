export type Notifications = Record<never, never>;
