import type { AxiosAdapter } from 'axios';
import { StubApi, StubError } from '../../../dev/standIns/StubApi';
import { createApiClient } from './client';

const apiUrl = 'https://api.example.com';

function createClient() {
  const stub = new StubApi();
  const httpAdapter = jest.fn(stub.adapter);
  const onTokenInvalid = jest.fn();
  const api = createApiClient({ apiUrl, httpAdapter, token: 'token-1', onTokenInvalid });
  return { api, httpAdapter, onTokenInvalid, stub };
}

function createFailingClient(error: StubError) {
  const client = createClient();
  client.stub.on('GET /me', () => {
    throw error;
  });
  return client;
}

describe('createApiClient', () => {
  it('sends the bearer token, with a timeout of 15 seconds', async () => {
    const { api, httpAdapter, stub } = createClient();
    stub.on('GET /me', () => ({}));

    await api.get('/me');

    expect(httpAdapter.mock.calls[0][0]).toMatchObject({
      timeout: 15_000,
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  it('percent-encodes a path parameter', async () => {
    const { api, httpAdapter, stub } = createClient();
    stub.on('DELETE /me/passkeys/{id}', () => undefined);

    await api.delete('/me/passkeys/{id}', { path: { id: '../a?b' } });

    expect(httpAdapter.mock.calls[0][0].url).toBe('/me/passkeys/..%2Fa%3Fb');
  });

  it('rejects with the code and field of a refusal', async () => {
    const { api } = createFailingClient(
      new StubError(422, 'value_out_of_range', { field: 'heightCm' }),
    );

    await expect(api.get('/me')).rejects.toMatchObject({
      code: 'value_out_of_range',
      field: 'heightCm',
      status: 422,
      isRetryable: false,
    });
  });

  it.each([
    ['network', StubError.network()],
    ['timeout', StubError.timeout()],
    ['rate_limited', new StubError(429, 'rate_limited')],
    ['service_unavailable', new StubError(503, 'service_unavailable')],
  ])('marks %s as retryable', async (code, error) => {
    const { api } = createFailingClient(error);

    await expect(api.get('/me')).rejects.toMatchObject({ code, isRetryable: true });
  });

  it('reports the HTML error page of a proxy as service_unavailable', async () => {
    const httpAdapter: AxiosAdapter = config =>
      Promise.reject({
        isAxiosError: true,
        response: { status: 502, data: '<h1>Bad Gateway</h1>', headers: {}, config },
      });

    await expect(createApiClient({ apiUrl, httpAdapter }).get('/me')).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('calls onTokenInvalid for token_invalid', async () => {
    const { api, onTokenInvalid } = createFailingClient(new StubError(401, 'token_invalid'));

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'token_invalid' });
    expect(onTokenInvalid).toHaveBeenCalledTimes(1);
  });

  it('does not call onTokenInvalid for another 401', async () => {
    const { api, onTokenInvalid } = createFailingClient(new StubError(401, 'passkey_invalid'));

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'passkey_invalid' });
    expect(onTokenInvalid).not.toHaveBeenCalled();
  });

  it('keeps the token out of an error', async () => {
    const { api } = createFailingClient(StubError.network());

    const error = await api.get('/me').catch((thrown: unknown) => thrown);

    expect(JSON.stringify(error)).not.toContain('token-1');
  });
});
