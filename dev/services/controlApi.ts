import express, { type ErrorRequestHandler, type Express } from 'express';
import { ApiError } from '../../src/services/api/ApiError';
import { signIn, type ApiEndpoint, type TestAccount } from '../clients/accounts';
import { TEST_LOGINS } from '../seed/testLogins';
import { connectStation } from '../station/connectStation';
import { createItems } from '../station/readings';
import type { StandInStation } from '../station/StandInStation';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const isApiError = error instanceof ApiError;
  response
    .status((isApiError && error.status) || 500)
    .json({ message: isApiError ? `${error.code}: ${error.message}` : error.message });
};

/** The HTTP API behind the preview's controls and `npm run station`. */
export function createControlApi(endpoint: ApiEndpoint): Express {
  const { apiUrl, inbox } = endpoint;
  const accounts = new Map<string, TestAccount>();
  let station: StandInStation | undefined;

  // Tokens are reused, because the server limits the email codes of one address.
  async function getAccount(email: string): Promise<TestAccount> {
    const cached = accounts.get(email);
    const user = await cached?.api.get('/me').catch(() => undefined);
    const account = cached && user ? { ...cached, user } : await signIn(endpoint, email);
    accounts.set(email, account);
    return account;
  }

  return express()
    .use(express.json())
    .get('/messages', (_request, response) => {
      response.json(inbox.listMessages().map(({ recipient, code }) => ({ recipient, code })));
    })
    .get('/messages/:recipient', (request, response) => {
      const message = inbox
        .listMessages()
        .find(item => item.recipient === request.params.recipient);
      response.status(message ? 200 : 404).set('Content-Security-Policy', 'sandbox');
      response.send(message?.html);
    })
    .post('/sign-ins', async (request, response) => {
      const { token, user } = await getAccount(request.body.email);
      response.json({ token, user });
    })
    .post('/station-uploads', async (request, response) => {
      const { memberCode, values } = request.body;
      station ??= await connectStation(apiUrl, await getAccount(TEST_LOGINS.operator.email));
      try {
        response.json({ sessionId: await station.upload(memberCode, createItems(values)) });
      } catch (error) {
        // An operator has rotated the key; the next upload connects again.
        if (error instanceof ApiError && error.code === 'station_key_invalid') {
          station = undefined;
        }
        throw error;
      }
    })
    .use(sendError);
}
