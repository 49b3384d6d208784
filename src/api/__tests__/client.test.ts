import { failWithNetworkError, failWithTimeout, refuseWith, type Handlers } from '@dev/api/handlers';
import { createInMemoryApi } from '@dev/api/inMemoryApi';
import { createFakeSecureStorage } from '@dev/device/fakeServices';

import { createApiClient } from '../client';
import { ApiError } from '../errors';
import { isTransientError } from '../queryClient';
import { restoreSession, SESSION_TOKEN_KEY } from '../session';

function createClient(handlers?: Handlers) {
  const api = createInMemoryApi(handlers);
  const onUnauthorized = jest.fn();
  return { api, onUnauthorized, client: createApiClient(api.connection, onUnauthorized) };
}

function restoreToken(token: string) {
  return restoreSession(createFakeSecureStorage({ [SESSION_TOKEN_KEY]: token }));
}

it('sends the session token as a bearer header', async () => {
  const { api, client } = createClient();
  await restoreToken('stored-token');

  await client.get('/health', {});

  expect(api.requests[0].header.Authorization).toBe('Bearer stored-token');
});

it('gives each request a timeout of 20 seconds', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {} });

  await createApiClient({ baseURL: 'https://api.farewing.test', adapter }, jest.fn()).get('/health', {});

  expect(adapter.mock.calls[0][0].timeout).toBe(20_000);
});

it("rejects a refusal with the server's message", async () => {
  const { client } = createClient({ 'get /health': refuseWith(409, { message: 'You have 20 alerts.' }) });

  await expect(client.get('/health', {})).rejects.toMatchObject({
    status: 409,
    message: 'You have 20 alerts.',
  });
});

it.each([
  ['timeout', failWithTimeout],
  ['offline', failWithNetworkError],
])('classifies a request without a response as %s', async (kind, handler) => {
  await expect(createClient({ 'get /health': handler }).client.get('/health', {})).rejects.toMatchObject({
    kind,
  });
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const { client, onUnauthorized } = createClient({
    'get /health': () => restoreToken('new-token').then(refuseWith(401, { message: 'Expired' })),
  });
  await restoreToken('old-token');

  await expect(client.get('/health', {})).rejects.toThrow('Expired');

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it.each([
  [408, true],
  [429, true],
  [503, true],
  [404, false],
  [422, false],
])('treats status %i as transient: %s', (status, expected) => {
  expect(isTransientError(new ApiError('response', status))).toBe(expected);
});
