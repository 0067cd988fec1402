import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/membership-system.js';
import { DEV_ENCRYPTION_KEY } from '../../dev/stand-ins.js';
import { countRows } from '../../tests/support/factories.js';
import { insertStaffAccount, postLogin } from '../../tests/support/sign-in.js';
import { setUpTestServer } from '../../tests/support/test-server.js';
import { encryptSecret } from '../tenants/secret-encryption.js';
import { createMembershipClient } from './membership-client.js';

const server = await setUpTestServer();
const tokenRequests = server.membershipSystem.requests;

beforeEach(() => {
  tokenRequests.length = 0;
});

test('returns the tokens, the tenant and the staff user', async () => {
  const staff = await insertStaffAccount(server);

  const response = await postLogin(server, staff);

  expect(response.status).toBe(200);
  expect(response.body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    tenant: {
      id: staff.tenantId,
      slug: staff.tenant.slug,
      name: 'Riverbend Chamber',
      timeZone: 'America/Chicago',
      currency: 'USD',
      paymentsEnabled: true,
      processorAccountId: staff.tenant.processorAccountId,
      terminalLocationId: staff.tenant.terminalLocationId,
    },
    staffUser: {
      id: staff.staffUserId,
      tenantId: staff.tenantId,
      authSubject: staff.username,
      displayName: 'Dana Cole',
      email: staff.username,
    },
  });
});

test('returns an access token that GET /me accepts', async () => {
  const { body: session } = await postLogin(server, await insertStaffAccount(server));

  const response = await server.api.get('/me').auth(session.accessToken, { type: 'bearer' });

  expect(response.body).toEqual({ tenant: session.tenant, staffUser: session.staffUser });
});

test('returns 401 and issues no token for a wrong password', async () => {
  const staff = await insertStaffAccount(server);

  const response = await postLogin(server, staff, { password: 'wrong' });

  expect(response.status).toBe(401);
  expect(response.body.code).toBe('invalid_credentials');
  expect(await countRows(staff, 'refresh_tokens')).toBe(0);
});

test('returns 401 without a token request for a member who is not a staff user', async () => {
  const response = await postLogin(server, { username: 'ana@brightbakery.example' });

  expect(response.body.code).toBe('invalid_credentials');
  expect(tokenRequests).toEqual([]);
});

test('returns 401 for a disabled staff user', async () => {
  const staff = await insertStaffAccount(server, {}, { disabledAt: new Date() });

  const response = await postLogin(server, staff);

  expect(response.body.code).toBe('invalid_credentials');
});

test('matches a padded username in any letter case, and sends the stored spelling', async () => {
  const staff = await insertStaffAccount(server);

  const response = await postLogin(server, { username: ` ${staff.username.toUpperCase()} ` });

  expect(response.status).toBe(200);
  expect(tokenRequests[0].parameters.username).toBe(staff.username);
});

test('sends the password unchanged', async () => {
  const password = ' p&ss=wörd+100% ';

  await postLogin(server, await insertStaffAccount(server), { password });

  expect(tokenRequests[0].parameters.password).toBe(password);
});

describe('token request', () => {
  test('has HTTP Basic credentials and a scope, as Wild Apricot and MemberClicks take it', async () => {
    const encryptedClientSecret = await encryptSecret('s3cr+t/=_-', DEV_ENCRYPTION_KEY);
    const staff = await insertStaffAccount(server, {
      clientId: 'client-1',
      encryptedClientSecret,
      scope: 'auto',
    });

    await postLogin(server, staff).expect(200);

    expect(tokenRequests).toEqual([
      {
        authorization: `Basic ${btoa('client-1:s3cr+t/=_-')}`,
        parameters: {
          grant_type: 'password',
          username: staff.username,
          password: DEV_PASSWORD,
          scope: 'auto',
        },
      },
    ]);
  });

  test('has only the grant type, username and password, as iMIS takes it', async () => {
    const staff = await insertStaffAccount(server);

    await postLogin(server, staff).expect(200);

    expect(tokenRequests).toEqual([
      {
        authorization: undefined,
        parameters: { grant_type: 'password', username: staff.username, password: DEV_PASSWORD },
      },
    ]);
  });
});

describe('with a failing membership system', () => {
  test.each(['server_error', 'invalid_client', 'html_page'])(
    'returns 503 for %s',
    async failure => {
      const staff = await insertStaffAccount(server);
      server.membershipSystem.injectFailure(failure);

      const response = await postLogin(server, staff);

      expect(response.status).toBe(503);
      expect(response.body.code).toBe('membership_system_unavailable');
    },
  );

  test('holds no database connection while the token request hangs', async () => {
    const staff = await insertStaffAccount(server);
    const instance = await server.startInstance({
      membershipClient: createMembershipClient(DEV_ENCRYPTION_KEY, 60_000),
    });
    server.membershipSystem.injectFailure('hang');

    const request = postLogin(instance, staff);
    request.end(() => {});
    await expect.poll(() => tokenRequests).toHaveLength(1);

    expect(server.pool.idleCount).toBe(server.pool.totalCount);
    request.abort();
  });
});

describe('with one username in two tenants', () => {
  let firstStaff;
  let secondStaff;

  beforeEach(async () => {
    const authSubject = `dana-${randomUUID()}`;
    firstStaff = await insertStaffAccount(server, { scope: 'first' }, { authSubject });
    secondStaff = await insertStaffAccount(server, { scope: 'second' }, { authSubject });
  });

  test('returns 400 without a token request when organization is absent', async () => {
    const response = await postLogin(server, firstStaff);

    expect(response.status).toBe(400);
    expect(response.body.code).toBe('organization_required');
    expect(tokenRequests).toEqual([]);
  });

  test('signs in to the tenant whose slug is organization, in any letter case', async () => {
    const response = await postLogin(server, secondStaff, {
      organization: secondStaff.tenant.slug.toUpperCase(),
    });

    expect(response.body.tenant.id).toBe(secondStaff.tenantId);
  });

  test('does not try a rejected password at the other tenant', async () => {
    await postLogin(server, secondStaff, {
      organization: secondStaff.tenant.slug,
      password: 'wrong',
    }).expect(401);

    expect(tokenRequests.map(request => request.parameters.scope)).toEqual(['second']);
  });

  test('returns 401 for an unknown organization', async () => {
    const response = await postLogin(server, firstStaff, { organization: 'unknown' });

    expect(response.body.code).toBe('invalid_credentials');
  });

  test('still requires organization when one of the staff users is disabled', async () => {
    await server.pool.query('UPDATE staff_users SET disabled_at = now() WHERE id = $1', [
      firstStaff.staffUserId,
    ]);

    const response = await postLogin(server, firstStaff);

    expect(response.body.code).toBe('organization_required');
  });
});
