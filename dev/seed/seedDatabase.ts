import type { ApiEndpoint } from '../clients/accounts';
import { runQuery, truncateTables } from '../services/database';
import { runServerCommand } from '../services/goServer';
import { seedActivity } from './activityHistory';
import { seedMeasurements } from './measurementHistory';
import { seedMissionProgress, seedRedemptions } from './rewardHistory';
import { seedAccounts } from './seedAccounts';
import { TEST_LOGINS } from './testLogins';

// The API counts no period that ended before the account or the mission was created.
const BACKDATE_CREATION = `
  UPDATE users SET created_at = created_at - interval '1 year';
  UPDATE missions SET created_at = created_at - interval '4 weeks',
    effective_at = effective_at - interval '4 weeks'`;

// The API stamps every claim with the present time.
const BACKDATE_CLAIMS = `
  UPDATE point_entries SET created_at = created_at - (current_date - period_start) * interval '1 day'
  WHERE reason = 'mission'`;

// The first sign-in would otherwise be notified of the whole history, with fewer codes left.
const DELETE_SIDE_EFFECTS = 'DELETE FROM events; DELETE FROM rate_limit_counters';

export async function checkDatabaseEmpty(databaseUrl: string): Promise<boolean> {
  const rows = await runQuery(
    databaseUrl,
    'SELECT FROM users UNION ALL SELECT FROM stations LIMIT 1',
  );
  return rows.length === 0;
}

/** Fills an empty database, and empties it again on failure so that the next start retries. */
export async function seedDatabase(endpoint: ApiEndpoint, databaseUrl: string): Promise<void> {
  try {
    await runServerCommand(databaseUrl, 'grant-operator', TEST_LOGINS.operator.email);
    const { member, operator, station } = await seedAccounts(endpoint);
    await runQuery(databaseUrl, BACKDATE_CREATION);
    await seedMeasurements(member, station);
    await seedActivity(member);
    await seedMissionProgress(member);
    await runQuery(databaseUrl, BACKDATE_CLAIMS);
    await seedRedemptions(member, operator);
    await runQuery(databaseUrl, DELETE_SIDE_EFFECTS);
  } catch (error) {
    await truncateTables(databaseUrl);
    throw error;
  }
}
