import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEV_ENCRYPTION_KEY } from '../../dev/stand-ins.js';
import { postIntent } from '../payments/payment-steps.js';
import { insertStaffAccount, postLogin } from '../support/sign-in.js';
import {
  setUpTestServer,
  signInColleague,
  signInStaff,
  signInToNewTenant,
} from '../support/test-server.js';
import { createAdmin } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

function addStaffUser() {
  return admin.runForTenant(
    staff,
    'staff',
    'add',
    `--username=${staff.username}`,
    '--name=Dana Cole',
    '--email=dana@riverbend.example',
  );
}

describe('tenant settings', () => {
  beforeEach(() => {
    staff = { tenant: { slug: randomUUID() }, username: randomUUID() };
  });

  function createAdminWithSecret(secret, encryptionKey = DEV_ENCRYPTION_KEY.toString('base64')) {
    return createAdmin(server, {
      environment: { MEMBERSHIP_CLIENT_SECRET: secret, ENCRYPTION_KEY: encryptionKey },
    });
  }

  /** An entry of `options` overrides the default with the same name. */
  function createTenant({ runCommand }, ...options) {
    return runCommand(
      'tenant',
      'create',
      `--slug=${staff.tenant.slug}`,
      '--name=Riverbend Chamber',
      '--time-zone=america/chicago',
      `--token-url=${server.membershipSystem.tokenUrl}`,
      ...options,
    );
  }

  /** Signs in, and returns the client credentials and scope that the membership system received. */
  async function captureTokenRequest() {
    await addStaffUser();
    await postLogin(server, staff).expect(200);
    const { authorization, parameters } = server.membershipSystem.requests.at(-1);
    return {
      credentials: authorization && atob(authorization.replace('Basic ', '')),
      scope: parameters.scope,
    };
  }

  test('tenant create and staff add let a staff user sign in', async () => {
    await createTenant(admin);
    await addStaffUser();

    const response = await postLogin(server, staff);

    expect(response.body).toMatchObject({
      tenant: { name: 'Riverbend Chamber', timeZone: 'America/Chicago', paymentsEnabled: false },
      staffUser: { displayName: 'Dana Cole' },
    });
  });

  test.each([
    ['--slug=River Bend', 'letters, digits, hyphens'],
    ['--time-zone=Chicago', 'not an IANA time zone'],
    ['--time-zone=EST', 'not an IANA time zone'],
    ['--token-url=http://members.example/token', 'Expected an https:// URL'],
  ])('tenant create refuses %s', async (option, expectedMessage) => {
    await expect(createTenant(admin, option)).rejects.toThrow(expectedMessage);
  });

  test('tenant create requires ENCRYPTION_KEY to store a secret', async () => {
    await expect(
      createTenant(createAdminWithSecret('first-secret', ''), '--client-id=lapel'),
    ).rejects.toThrow('ENCRYPTION_KEY');
  });

  describe('of a tenant with client credentials', () => {
    beforeEach(async () => {
      await createTenant(
        createAdminWithSecret('first-secret'),
        '--client-id=lapel',
        '--scope=read',
      );
    });

    function updateTenant(...options) {
      return admin.runForTenant(staff, 'tenant', 'update', ...options);
    }

    test('sign-in sends the credentials and scope', async () => {
      expect(await captureTokenRequest()).toEqual({
        credentials: 'lapel:first-secret',
        scope: 'read',
      });
    });

    test('the secret is not stored as plain text', async () => {
      const { rows } = await server.pool.query('SELECT * FROM tenants');

      expect(JSON.stringify(rows)).not.toContain('first-secret');
    });

    test('tenant create refuses the same slug', async () => {
      await expect(createTenant(admin)).rejects.toThrow('already exists');
    });

    test('tenant list shows what tenant update changed', async () => {
      await updateTenant(
        '--name=Lakeside',
        '--time-zone=America/Denver',
        '--token-url=https://members.example/token',
      );

      expect(await admin.runCommand('tenant', 'list')).toMatch(
        /Lakeside +America\/Denver +disabled +https:\/\/members.example\/token +lapel +read/,
      );
    });

    test('tenant update replaces the secret with --client-id', async () => {
      await createAdminWithSecret('second-secret').runForTenant(
        staff,
        'tenant',
        'update',
        '--client-id=lapel',
      );

      expect((await captureTokenRequest()).credentials).toBe('lapel:second-secret');
    });

    test('tenant update keeps the secret without --client-id', async () => {
      await createAdminWithSecret('second-secret').runForTenant(
        staff,
        'tenant',
        'update',
        '--scope=auto',
      );

      expect(await captureTokenRequest()).toEqual({
        credentials: 'lapel:first-secret',
        scope: 'auto',
      });
    });

    test('tenant update removes settings with the --no- options', async () => {
      await updateTenant('--no-client-id', '--no-scope');

      expect(await captureTokenRequest()).toEqual({ credentials: undefined, scope: undefined });
    });

    test('tenant update refuses --client-id without a secret', async () => {
      await expect(updateTenant('--client-id=other')).rejects.toThrow('MEMBERSHIP_CLIENT_SECRET');
    });

    test('tenant update refuses to run without a setting', async () => {
      await expect(updateTenant()).rejects.toThrow('No setting to change');
    });
  });
});

describe('payments', () => {
  beforeEach(async () => {
    staff = await signInToNewTenant(server, { paymentsEnabled: false, processorAccountId: null });
  });

  function enablePayments(accountId = 'acct_riverbend') {
    return admin.runForTenant(
      staff,
      'tenant',
      'enable-payments',
      `--processor-account-id=${accountId}`,
      '--terminal-location-id=tml_office',
    );
  }

  test('enable-payments lets staff start a payment', async () => {
    await enablePayments();

    expect((await postIntent(staff)).status).toBe(201);
  });

  test('enable-payments refuses an id that is not an account id', async () => {
    await expect(enablePayments('tml_office')).rejects.toThrow('Expected acct_');
  });

  test('disable-payments refuses the next payment', async () => {
    await enablePayments();

    await admin.runForTenant(staff, 'tenant', 'disable-payments');

    expect((await postIntent(staff)).body.code).toBe('payments_disabled');
  });

  test("create-tap-to-pay-link prints a link for the tenant's account", async () => {
    await enablePayments();

    const output = await admin.runForTenant(staff, 'tenant', 'create-tap-to-pay-link');

    expect(output).toContain('https://tap-to-pay.example/terms/acct_riverbend');
  });

  test('create-tap-to-pay-link requires a processor account', async () => {
    await expect(admin.runForTenant(staff, 'tenant', 'create-tap-to-pay-link')).rejects.toThrow(
      'tenant enable-payments',
    );
  });
});

describe('staff disable', () => {
  let colleague;

  beforeEach(async () => {
    staff = await signInStaff(server, await insertStaffAccount(server));
    colleague = await signInColleague(server, staff);
    await admin.runForTenant(
      staff,
      'staff',
      'disable',
      `--username=${staff.username.toUpperCase()}`,
    );
  });

  function postRefresh() {
    return server.api.post('/auth/refresh').send({ refreshToken: staff.refreshToken });
  }

  test('invalidates the access token at once', async () => {
    expect((await staff.api.get('/me')).status).toBe(401);
  });

  test('invalidates the refresh token', async () => {
    expect((await postRefresh()).status).toBe(401);
  });

  test('refuses a new sign-in', async () => {
    expect((await postLogin(server, staff)).status).toBe(401);
  });

  test('leaves a colleague signed in', async () => {
    expect((await colleague.api.get('/me')).status).toBe(200);
  });

  test('shows in staff list', async () => {
    const output = await admin.runForTenant(staff, 'staff', 'list');

    expect(output).toMatch(/Dana Cole .* disabled/);
    expect(output).toMatch(/Chris Wu .* enabled/);
  });

  test('is reversed by staff add', async () => {
    await addStaffUser();

    expect((await postLogin(server, staff)).status).toBe(200);
  });

  test('keeps the old tokens invalid after staff add', async () => {
    await addStaffUser();

    expect((await postRefresh()).status).toBe(401);
  });

  test('refuses an unknown username', async () => {
    await expect(
      admin.runForTenant(staff, 'staff', 'disable', '--username=nobody'),
    ).rejects.toThrow('no staff user "nobody"');
  });
});
