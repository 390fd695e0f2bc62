import { subDays } from 'date-fns/subDays';
import type { ApiEndpoint } from '../clients/accounts';
import { seedActivity } from '../seed/activityHistory';
import { seedAccounts } from '../seed/seedAccounts';
import { createItems, READINGS } from '../station/readings';

/** Uploads only the readings that the fixtures classify. */
export async function seedMemoryServer(endpoint: ApiEndpoint): Promise<void> {
  const { member, station } = await seedAccounts(endpoint);
  const visits = [
    { daysAgo: 150, values: READINGS.urgent },
    { daysAgo: 60, values: READINGS.high },
    { daysAgo: 1, values: READINGS.checkup },
  ];
  for (const { daysAgo, values } of visits) {
    await station.uploadFor(member, createItems(values), {
      measuredAt: subDays(new Date(), daysAgo),
    });
  }
  await seedActivity(member);
}
