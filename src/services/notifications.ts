export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  /** Creates or renames the Android channel. Android 13 asks for permission only after one exists. */
  setChannelName(name: string): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Makes `notifications` the only pending ones. */
  replacePending(notifications: LocalNotification[]): Promise<void>;
  /** Removes the delivered notifications whose ids are not in `retainedIds`. */
  dismissDelivered(retainedIds: string[]): Promise<void>;
  /** Calls `listener` with the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
