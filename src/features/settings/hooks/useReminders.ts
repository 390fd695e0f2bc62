import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useDependencies } from '../../../platform/dependencies';
import { usePreference } from '../../../services/account/usePreferences';
import { useApi } from '../../../services/api/useApi';
import { buildReminders } from '../utils/reminders';

function useHasUnclaimedPoints(isEnabled: boolean): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['missions', 'hasUnclaimedPoints'],
    async queryFn({ signal }) {
      const { items } = await api.get('/missions', { signal });
      return items.some(mission => mission.status === 'completed');
    },
    enabled: isEnabled,
  });
  return isEnabled && data === true;
}

/** Keeps the phone's scheduled reminders equal to the member's preferences and missions. */
export function useReminders(): void {
  const { t } = useTranslation('notifications');
  const { notifications } = useDependencies();
  const remindsWater = usePreference('remindsWater');
  const hasUnclaimedPoints = useHasUnclaimedPoints(usePreference('remindsUnclaimedPoints'));

  const scheduleReminders = useCallback(() => {
    notifications.replaceReminders(
      buildReminders({ t, now: new Date(), remindsWater, hasUnclaimedPoints }),
    );
  }, [hasUnclaimedPoints, notifications, remindsWater, t]);

  useEffect(scheduleReminders, [scheduleReminders]);
  // The points reminder may have been delivered, or the permission granted, in the meantime.
  useOnForeground(scheduleReminders);
}
