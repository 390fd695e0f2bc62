import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  Reminder,
} from '../../src/platform/notifications';

export class FakeNotifications implements Notifications {
  displayed: LocalNotification[] = [];
  reminders: Reminder[] = [];
  private readonly changeListeners = new Set<() => void>();
  private pressListener?: (target: NotificationTarget) => void;
  private undeliveredTarget?: NotificationTarget;

  async display(notification: LocalNotification): Promise<void> {
    this.displayed = [...this.displayed.filter(({ id }) => id !== notification.id), notification];
    this.notifyChange();
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders;
    this.notifyChange();
  }

  async cancelAll(): Promise<void> {
    this.displayed = [];
    this.reminders = [];
    this.undeliveredTarget = undefined;
    this.notifyChange();
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void {
    this.pressListener = listener;
    if (this.undeliveredTarget) {
      listener(this.undeliveredTarget);
      this.undeliveredTarget = undefined;
    }
    return () => {
      this.pressListener = undefined;
    };
  }

  /** Simulates a press, which also dismisses the notification. */
  press(notification: Pick<LocalNotification, 'id' | 'target'>): void {
    this.displayed = this.displayed.filter(({ id }) => id !== notification.id);
    this.notifyChange();
    if (this.pressListener) {
      this.pressListener(notification.target);
    } else {
      this.undeliveredTarget = notification.target;
    }
  }

  /** Calls `listener` when `displayed` or `reminders` changes. */
  subscribe(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private notifyChange(): void {
    this.changeListeners.forEach(listener => listener());
  }
}
