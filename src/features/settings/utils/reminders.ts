import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../../../constants/time';
import type { Reminder } from '../../../platform/notifications';

export const WATER_REMINDER_HOURS = [10, 14, 18];
export const POINTS_REMINDER_HOUR = 20;

interface ReminderOptions {
  t: TFunction<'notifications'>;
  now: Date;
  remindsWater: boolean;
  hasUnclaimedPoints: boolean;
}

/** Returns the first local `hour`:00 that is at least a minute ahead, so it is still future when scheduled. */
function getNextTimestamp(now: Date, hour: number): number {
  const today = set(now, { hours: hour, minutes: 0, seconds: 0, milliseconds: 0 });
  return (today.getTime() - now.getTime() >= MINUTE_MS ? today : addDays(today, 1)).getTime();
}

export function buildReminders(options: ReminderOptions): Reminder[] {
  const { t, now, remindsWater, hasUnclaimedPoints } = options;
  const common = {
    channel: { id: 'reminders', name: t('channels.reminders') },
    target: { type: 'missions' },
  } as const;

  const waterReminders = WATER_REMINDER_HOURS.map(hour => ({
    ...common,
    id: `water-${hour}`,
    title: t('water.title'),
    body: t('water.body'),
    timestamp: getNextTimestamp(now, hour),
    repeatsDaily: true,
  }));
  // It does not repeat, because the points may expire while the app stays closed.
  const pointsReminder = {
    ...common,
    id: 'unclaimed-points',
    title: t('unclaimedPoints.title'),
    body: t('unclaimedPoints.body'),
    timestamp: getNextTimestamp(now, POINTS_REMINDER_HOUR),
    repeatsDaily: false,
  };

  return [...(remindsWater ? waterReminders : []), ...(hasUnclaimedPoints ? [pointsReminder] : [])];
}
