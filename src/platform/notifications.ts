/** The screen that a notification opens. */
export type NotificationTarget =
  | { type: 'measurementSession'; id: string }
  | { type: 'redemption'; id: string }
  | { type: 'missions' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. Its name appears in the system settings. */
  channel: { id: string; name: string };
  target: NotificationTarget;
}

export interface Reminder extends LocalNotification {
  /** Time of the first delivery, in milliseconds since the epoch. Must be in the future. */
  timestamp: number;
  repeatsDaily: boolean;
}

export interface Notifications {
  display(notification: LocalNotification): Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes displayed notifications and scheduled reminders. */
  cancelAll(): Promise<void>;
  /** Also delivers a press that occurred before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
