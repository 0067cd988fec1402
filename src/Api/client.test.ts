import { createFakeBackend } from '../../dev/fake-backend/fake-backend';
import { createFakeNetwork } from '../../dev/services/fake-network';
import { createTestTenant } from '../../tests/support/fake-tenant';
import { createSessionClient } from './client';
import { classifyFailure } from './failure';
import { createTask, getProfile, listEvents, listTasks } from './generated';

const REFRESH = 'POST /auth/refresh';

jest.useFakeTimers();

function createTestClient() {
  const tenant = createTestTenant();
  const { apiUrl, auth, httpAdapter } = createFakeBackend(tenant.records);
  const network = createFakeNetwork(httpAdapter);
  const abortController = new AbortController();
  const onRefreshRejected = jest.fn();
  const onReachability = jest.fn();
  const client = createSessionClient({
    services: { apiUrl, httpAdapter: network.httpAdapter },
    tokens: auth.signIn(tenant.credentials),
    signal: abortController.signal,
    onRefreshRejected,
    onReachability,
  });
  return { client, auth, network, abortController, onRefreshRejected, onReachability };
}

function getRequestFailure(client) {
  return getProfile({ client }).then(() => null, classifyFailure);
}

describe('an expired access token', () => {
  test('is refreshed, and the request is resent with its body and idempotency key', async () => {
    const { client, auth, network } = createTestClient();
    auth.expireAccessTokens();

    await createTask({ client, headers: { 'Idempotency-Key': 'key-1' }, body: { title: 'Call' } });

    const expectedRequest = { idempotencyKey: 'key-1', body: { title: 'Call' } };
    expect(network.getRequests('POST /tasks')).toMatchObject([expectedRequest, expectedRequest]);
  });

  test('is refreshed once for concurrent requests', async () => {
    const { client, auth, network } = createTestClient();
    auth.expireAccessTokens();

    await Promise.all([getProfile({ client }), listTasks({ client }), listEvents({ client })]);

    expect(network.getRequests(REFRESH)).toHaveLength(1);
  });

  test('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const { client, auth, network } = createTestClient();
    auth.expireAccessTokens();
    const releaseResponse = network.holdNextResponse('GET /tasks');
    const slowRequest = listTasks({ client });
    await getProfile({ client });

    releaseResponse();
    await slowRequest;

    expect(network.getRequests(REFRESH)).toHaveLength(1);
  });

  test('is refreshed by the next request after a refresh got no response', async () => {
    const { client, auth, network } = createTestClient();
    auth.expireAccessTokens();
    network.injectFault(REFRESH, 'lose-response');
    await getRequestFailure(client);

    expect(await getRequestFailure(client)).toBeNull();
  });

  test('fails the request if the new token also gets 401', async () => {
    const { client, network } = createTestClient();
    network.injectFault('GET /me', { status: 401 }, Infinity);

    expect(await getRequestFailure(client)).toMatchObject({ status: 401 });
  });
});

describe('onRefreshRejected', () => {
  test('is called once when the server refuses the refresh token', async () => {
    const { client, auth, onRefreshRejected } = createTestClient();
    auth.revokeSessions();

    await Promise.all([getRequestFailure(client), getRequestFailure(client)]);

    expect(onRefreshRejected).toHaveBeenCalledTimes(1);
  });

  test.each([
    'drop-request',
    { status: 200, body: '<html>Guest Wi-Fi</html>' },
    { status: 401, body: '<html>Proxy sign-in</html>' },
    { status: 500, body: { code: 'internal_error', message: 'Internal error' } },
    { status: 503, body: { code: 'database_unavailable', message: 'PostgreSQL is unreachable' } },
  ])('is not called when the refresh gets %j', async fault => {
    const { client, auth, network, onRefreshRejected } = createTestClient();
    auth.expireAccessTokens();
    network.injectFault(REFRESH, fault);

    await getRequestFailure(client);

    expect(onRefreshRejected).not.toHaveBeenCalled();
  });
});

describe('reachability', () => {
  test('a captive portal is classified as unreachable', async () => {
    const { client, network } = createTestClient();
    network.setCondition('captive-portal');

    expect(await getRequestFailure(client)).toMatchObject({ kind: 'unreachable' });
  });

  test('a request times out after 15 seconds', async () => {
    const { client, network } = createTestClient();
    network.setCondition('hanging');

    const failure = getRequestFailure(client);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await failure).toEqual({ kind: 'unreachable', message: 'timeout of 15000ms exceeded' });
  });

  test.each([
    ['drop-request', false],
    [{ status: 502, body: '<html>Bad gateway</html>' }, false],
    [{ status: 511, body: '<html>Guest Wi-Fi</html>' }, false],
    [{ status: 404, body: { code: 'not_found', message: 'Not found' } }, true],
  ])('%j reports isServerReachable %s', async (fault, isServerReachable) => {
    const { client, network, onReachability } = createTestClient();
    network.injectFault('GET /me', fault);

    await getRequestFailure(client);

    expect(onReachability.mock.calls).toEqual([[isServerReachable]]);
  });
});

test('no request is sent after the signal is aborted', async () => {
  const { client, network, abortController } = createTestClient();

  abortController.abort();
  await getRequestFailure(client);

  expect(network.getRequests('GET /me')).toEqual([]);
});
