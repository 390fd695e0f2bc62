import { i18n } from '../../../i18n';
import { buildReminders } from './reminders';

const options = {
  t: i18n.getFixedT('en', 'notifications'),
  now: new Date(2027, 0, 10, 12, 0),
  remindsWater: false,
  hasUnclaimedPoints: false,
};

describe('buildReminders', () => {
  it('starts each daily water reminder at its next occurrence', () => {
    expect(buildReminders({ ...options, remindsWater: true })).toMatchObject([
      { timestamp: new Date(2027, 0, 11, 10).getTime(), repeatsDaily: true },
      { timestamp: new Date(2027, 0, 10, 14).getTime(), repeatsDaily: true },
      { timestamp: new Date(2027, 0, 10, 18).getTime(), repeatsDaily: true },
    ]);
  });

  it('reminds of unclaimed points once, at 20:00', () => {
    expect(buildReminders({ ...options, hasUnclaimedPoints: true })).toMatchObject([
      { timestamp: new Date(2027, 0, 10, 20).getTime(), repeatsDaily: false },
    ]);
  });

  it('moves a reminder that is due within a minute to the next day', () => {
    const now = new Date(2027, 0, 10, 19, 59, 59);

    expect(buildReminders({ ...options, now, hasUnclaimedPoints: true })).toMatchObject([
      { timestamp: new Date(2027, 0, 11, 20).getTime() },
    ]);
  });
});
