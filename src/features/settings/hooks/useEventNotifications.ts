import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../platform/dependencies';
import type { LocalNotification } from '../../../platform/notifications';
import { useAccount } from '../../../services/account/AccountContext';
import type { PushEvent } from '../../../services/push/PushChannel';
import { usePushEvents } from '../../../services/push/usePushEvents';

const EVENT_TOPICS = {
  'measurement_session.created': {
    name: 'results',
    preference: 'notifiesResults',
    targetType: 'measurementSession',
  },
  'redemption.updated': { name: 'gifts', preference: 'notifiesGifts', targetType: 'redemption' },
} as const;

/** The text is the same for every event of a type, because a lock screen shows it to anyone. */
function buildNotification(t: TFunction<'notifications'>, event: PushEvent): LocalNotification {
  const { name, targetType } = EVENT_TOPICS[event.type];
  return {
    id: event.refId,
    title: t(`${name}.title`),
    body: t(`${name}.body`),
    channel: { id: name, name: t(`channels.${name}`) },
    target: { type: targetType, id: event.refId },
  };
}

export function useEventNotifications(): void {
  const { t } = useTranslation('notifications');
  const { notifications, permissions } = useDependencies();
  const { preferences } = useAccount();

  usePushEvents(async event => {
    const isEnabled =
      event.type in EVENT_TOPICS && preferences.getState()[EVENT_TOPICS[event.type].preference];
    if (!isEnabled) {
      return;
    }
    // The first event is when the prompt makes sense to the member. After that, only Settings asks.
    const { hasRequestedNotifications } = preferences.getState();
    preferences.setState({ hasRequestedNotifications: true });
    const status = await (hasRequestedNotifications
      ? permissions.check('notifications')
      : permissions.request('notifications'));
    if (status === 'granted') {
      await notifications.display(buildNotification(t, event));
    }
  });
}
