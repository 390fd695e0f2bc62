import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useDependencies } from '../../../platform/dependencies';
import { usePreference } from '../../../services/account/usePreferences';
import { useHasUnclaimedPoints } from '../../missions';
import { buildReminders } from '../utils/reminders';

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
