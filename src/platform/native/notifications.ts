import notifee, {
  AndroidImportance,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  Reminder,
} from '../notifications';

async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, channel, target } = notification;
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title,
    body,
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders) {
    await notifee.createTriggerNotification(await prepareNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestamp,
      repeatFrequency: reminder.repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
    });
  }
}

/** Must be called while the entry point loads, because it registers the background handler. */
export function createNotifications(): Notifications {
  let pressListener: ((target: NotificationTarget) => void) | undefined;
  let undeliveredTarget: NotificationTarget | undefined;
  let lastOperation = Promise.resolve();

  /** An overlapping replacement could schedule a reminder after a later call has cancelled it. */
  function runInSequence(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function deliverPress(notification: Notification | undefined): void {
    const serializedTarget = notification?.data?.target;
    if (typeof serializedTarget !== 'string') {
      return;
    }
    const target = JSON.parse(serializedTarget) as NotificationTarget;
    if (pressListener) {
      pressListener(target);
    } else {
      undeliveredTarget = target;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event instead.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => deliverPress(initial?.notification));
  }

  return {
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    replaceReminders: reminders => runInSequence(() => replaceReminders(reminders)),
    cancelAll() {
      undeliveredTarget = undefined;
      return runInSequence(() => notifee.cancelAllNotifications());
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredTarget) {
        listener(undeliveredTarget);
        undeliveredTarget = undefined;
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
