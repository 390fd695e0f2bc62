import axios from 'axios';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import type { Schemas } from '../../src/services/api/types';
import type { Inbox } from '../services/Inbox';

/** A running API server, and the inbox that receives its emails. */
export interface ApiEndpoint {
  apiUrl: string;
  inbox: Inbox;
}

export interface TestAccount {
  email: string;
  token: string;
  user: Schemas['User'];
  api: ApiClient;
}

function createClient(apiUrl: string, token?: string): ApiClient {
  const sendRequest = axios.getAdapter('http');
  // Loopback requests must not follow the HTTP_PROXY variable.
  return createApiClient({
    apiUrl,
    token,
    httpAdapter: config => sendRequest({ ...config, proxy: false }),
  });
}

/** Signs in with an email code, which creates the account when it does not exist. */
export async function signIn(
  { apiUrl, inbox }: ApiEndpoint,
  email: string,
  language: Schemas['Language'] = 'en',
): Promise<TestAccount> {
  const anonymousApi = createClient(apiUrl);
  inbox.deleteMessage(email);
  await anonymousApi.post('/auth/email-codes', { body: { email, language } });
  const code = await inbox.readEmailCode(email);
  const { token, user } = await anonymousApi.post('/auth/email-codes/verify', {
    body: { email, code },
  });
  inbox.deleteMessage(email);
  return { email, token, user, api: createClient(apiUrl, token) };
}

/** Signs in, accepts the disclaimer and saves a profile: by default male, 40 years old, 172 cm. */
export async function createOnboardedAccount(
  endpoint: ApiEndpoint,
  email: string,
  profile: Partial<Schemas['Profile']> = {},
): Promise<TestAccount> {
  const account = await signIn(endpoint, email, profile.language);
  await account.api.post('/me/consents', { body: { disclaimer: true, healthData: true } });
  const birthDate = subDays(subYears(new Date(), 40), 100);
  const user = await account.api.put('/me/profile', {
    body: {
      birthDate: format(birthDate, 'yyyy-MM-dd'),
      sex: 'm',
      heightCm: 172,
      language: 'en',
      timeZone: 'Asia/Seoul',
      ...profile,
    },
  });
  return { ...account, user };
}
