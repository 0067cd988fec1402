import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { getClosedAddress } from '../../tests/support/closed-port.js';
import { startHttpListener } from '../http/listener.js';
import { encryptSecret } from '../tenants/secret-encryption.js';
import { createMembershipClient, tokenUrlSchema } from './membership-client.js';

const ENCRYPTION_KEY = randomBytes(32);
const UNAVAILABLE_ERROR = { code: 'membership_system_unavailable' };

async function startTokenEndpoint(handler) {
  const listener = await startHttpListener(handler, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => listener.close(0));
  return listener.url;
}

function startJsonEndpoint(status, body, headers = {}) {
  return startTokenEndpoint((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'application/json;charset=UTF-8', ...headers });
    response.end(JSON.stringify(body));
  });
}

function verifyPassword(systemFields, timeoutMs = 60_000) {
  const system = { clientId: null, encryptedClientSecret: null, scope: null, ...systemFields };
  return createMembershipClient(ENCRYPTION_KEY, timeoutMs).verifyPassword(
    system,
    'dana',
    'password',
  );
}

test.each([
  ['a lowercase token_type', { token_type: 'bearer' }],
  ['vendor fields', { Permissions: [{ AccountId: 1 }], '.issued': 'Fri, 08 Jan 2027', userId: 7 }],
  ['expires_in as a string', { expires_in: '1199' }],
  ['null optional fields', { refresh_token: null, scope: null }],
  ['no token_type', { token_type: undefined }],
  ['an id_token', { id_token: 'header.payload.signature' }],
])('returns true for a token response with %s', async (_description, fields) => {
  const tokenUrl = await startJsonEndpoint(200, {
    access_token: 'token',
    token_type: 'Bearer',
    ...fields,
  });

  expect(await verifyPassword({ tokenUrl })).toBe(true);
});

test.each([
  ['400', 400, {}],
  ['401', 401, {}],
  ['401 with a challenge', 401, { 'WWW-Authenticate': 'Bearer error="invalid_grant"' }],
])('returns false for invalid_grant in a %s', async (_description, status, headers) => {
  const tokenUrl = await startJsonEndpoint(status, { error: 'invalid_grant' }, headers);

  expect(await verifyPassword({ tokenUrl })).toBe(false);
});

test.each([
  ['a 200 without a token', 200, { error: 'login_failed' }],
  ['a 200 with an empty token', 200, { access_token: '' }],
  ['a 400 with a token', 400, { access_token: 'token' }],
  ['a 400 with invalid_scope', 400, { error: 'invalid_scope' }],
  ['a 401 without an error code', 401, {}],
  ['a 429', 429, { error: 'slow_down' }],
  ['a 500 with invalid_grant', 500, { error: 'invalid_grant' }],
])('reports %s as unavailable', async (_description, status, body) => {
  const tokenUrl = await startJsonEndpoint(status, body);

  await expect(verifyPassword({ tokenUrl })).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test("names the endpoint's status in the error's cause", async () => {
  const tokenUrl = await startTokenEndpoint((_request, response) => response.writeHead(404).end());

  await expect(verifyPassword({ tokenUrl })).rejects.toMatchObject({
    cause: { message: expect.stringContaining('status 404') },
  });
});

test('reports a timeout as unavailable', async () => {
  const tokenUrl = await startTokenEndpoint(() => {});

  await expect(verifyPassword({ tokenUrl }, 100)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('applies the timeout to a response body that never ends', async () => {
  const tokenUrl = await startTokenEndpoint((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' }).write('{');
  });

  await expect(verifyPassword({ tokenUrl }, 500)).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('reports a refused connection as unavailable', async () => {
  const tokenUrl = `http://${await getClosedAddress()}/token`;

  await expect(verifyPassword({ tokenUrl })).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('does not follow a redirect with the password', async () => {
  const targetUrl = await startJsonEndpoint(200, { access_token: 'token', token_type: 'Bearer' });
  const tokenUrl = await startJsonEndpoint(307, {}, { Location: targetUrl });

  await expect(verifyPassword({ tokenUrl })).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('reports a client secret that another key encrypted as unavailable', async () => {
  const tokenUrl = await startJsonEndpoint(400, { error: 'invalid_grant' });
  const encryptedClientSecret = await encryptSecret('secret', randomBytes(32));

  await expect(
    verifyPassword({ tokenUrl, clientId: 'client-1', encryptedClientSecret }),
  ).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test.each([
  ['https://oauth.members.example/token', true],
  ['http://127.0.0.1:8080/token', true],
  ['http://localhost/token', true],
  ['http://[::1]/token', true],
  ['http://oauth.members.example/token', false],
  ['http://127.0.0.1.members.example/token', false],
  ['ftp://127.0.0.1/token', false],
])('tokenUrlSchema accepts %s: %s', (url, isValid) => {
  expect(tokenUrlSchema.safeParse(url).success).toBe(isValid);
});
