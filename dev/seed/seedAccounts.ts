import { createOnboardedAccount, type ApiEndpoint, type TestAccount } from '../clients/accounts';
import { connectStation } from '../station/connectStation';
import type { StandInStation } from '../station/StandInStation';
import { seedCatalog } from './catalog';
import { TEST_LOGINS } from './testLogins';

interface SeededAccounts {
  member: TestAccount;
  operator: TestAccount;
  station: StandInStation;
}

/** Creates the test logins and the catalog. The operator's email must already have its role. */
export async function seedAccounts(endpoint: ApiEndpoint): Promise<SeededAccounts> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const operator = await createOnboardedAccount(endpoint, TEST_LOGINS.operator.email, { timeZone });
  const member = await createOnboardedAccount(endpoint, TEST_LOGINS.member.email, { timeZone });
  await seedCatalog(operator);
  return { member, operator, station: await connectStation(endpoint.apiUrl, operator) };
}
