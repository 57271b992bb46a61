/** "undetermined" means that the system's prompt can still be shown. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

/** The system stores all of this unencrypted. */
export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
}

export interface NotificationRequest extends ScheduledNotification {
  /** The item that a tap opens. */
  itemId: string;
  /** Epoch milliseconds. */
  triggerAt: number;
  /** `triggerAt` on the local clock, for a system that can follow a time-zone change by itself. */
  localTime: { date: string; hour: number };
}

/** Local notifications. */
export interface Notifications {
  /** The IANA name of the phone's current time zone. */
  getTimeZone: () => string;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  /** Creates or renames the category that Android lists in its settings. Call it before asking or scheduling. */
  registerChannel: (name: string) => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes both scheduled and delivered notifications. */
  clearNotifications: () => Promise<void>;
  /** `listener` also receives the tap that launched the app. */
  addTapListener: (listener: (itemId: string) => void) => void;
}
