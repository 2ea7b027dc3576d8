export interface LocalNotification {
  /** One with the same id is replaced. */
  id: string;
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link: string;
}

/** `blocked` can be undone only in the device's settings. Some browsers have no notifications at all. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

/** Notifications that the device raises by itself, with no push service. */
export interface Notifier {
  readPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. A browser allows that only during a tap. */
  askPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  setUnreadCount(count: number): Promise<void>;
  /** Calls the handler with a tapped notification's link. Returns the function that stops it. */
  onOpen(handler: (link: string) => void): () => void;
  /** Removes the count, and all that is shown or scheduled. */
  clear(): Promise<void>;
}
