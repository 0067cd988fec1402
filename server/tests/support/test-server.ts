import supertest from 'supertest';
import { afterAll } from 'vitest';
import { closeStandIns, createDevDependencies, startStandIns } from '../../dev/stand-ins.js';
import { createApp } from '../../src/app.js';
import { issueAccessToken, issueRefreshToken } from '../../src/auth/tokens.js';
import { startHttpListener } from '../../src/http/listener.js';
import { createLogger } from '../../src/http/logging.js';
import { insertStaffUser, insertTenantWithStaff } from './factories.js';
import { setUpTestDatabase } from './test-database.js';

/**
 * Gives the calling test file a database, the stand-ins and the app, without the periodic jobs.
 * Await it at the file's top level. Its pool has no lock timeout, which a loaded machine would hit.
 */
export async function setUpTestServer() {
  const { databaseUrl, pool } = await setUpTestDatabase();
  const standIns = await startStandIns();
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const dependencies = createDevDependencies(standIns, { pool, logger });
  const listeners = [];

  /** Starts another app on the same database, with some dependencies replaced. */
  async function startInstance(overrides = {}) {
    const app = createApp({ ...dependencies, ...overrides });
    const listener = await startHttpListener(app, { host: '127.0.0.1', port: 0 });
    listeners.push(listener);
    const { url } = listener;
    return { ...standIns, databaseUrl, pool, dependencies, logLines, url, api: supertest(url) };
  }

  afterAll(async () => {
    await Promise.all(listeners.map(listener => listener.close(0)));
    await closeStandIns(standIns);
  });
  return { ...(await startInstance()), startInstance };
}

/** Returns `staff` with tokens, and with `api`: a supertest client that sends the access token. */
export async function signInStaff(server, staff) {
  const refreshToken = await issueRefreshToken(staff.pool, staff);
  const accessToken = await issueAccessToken(staff.pool, refreshToken);
  const api = supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
  return { ...staff, refreshToken, accessToken, api };
}

/** Inserts a tenant, by default with payments enabled, and signs its staff user Dana Cole in. */
export async function signInToNewTenant(server, tenantFields = {}) {
  return signInStaff(server, await insertTenantWithStaff(server.pool, tenantFields));
}

/** Adds Chris Wu to the tenant of `staff` and signs him in. */
export async function signInColleague(server, staff) {
  return signInStaff(server, await insertStaffUser(staff, { displayName: 'Chris Wu' }));
}
