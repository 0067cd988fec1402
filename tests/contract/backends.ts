import { createFakeBackend } from '../../dev/fake-backend/fake-backend';
import { createHttpPresentCard } from '../../dev/services/present-card';
import * as Api from '../../src/Api/generated';
import { createClient } from '../../src/Api/generated/client';
import { createTestTenant } from '../support/fake-tenant';
import { getRealServer } from '../support/real-server';
import { createServerTenant } from '../support/server-tenant';

async function connectToFakeBackend(tenantFields?: Partial<Api.Tenant>) {
  const tenant = createTestTenant(tenantFields);
  const { apiUrl, httpAdapter, presentCard } = createFakeBackend(tenant.records);
  const client = createClient({ baseURL: apiUrl, adapter: httpAdapter, throwOnError: true });
  const { data: session } = await Api.signIn({ client, body: tenant.credentials });
  client.setConfig({ auth: session.accessToken });
  return { tenant, client, refreshToken: session.refreshToken, presentCard };
}

async function connectToRealServer(tenantFields?: Partial<Api.Tenant>) {
  const tenant = await createServerTenant(tenantFields);
  const presentCard = createHttpPresentCard(getRealServer().stripeSimulatorUrl);
  return { tenant, client: tenant.client, refreshToken: tenant.refreshToken, presentCard };
}

export const BACKENDS = [
  { name: 'fake backend', connectToNewTenant: connectToFakeBackend },
  { name: 'real server', connectToNewTenant: connectToRealServer },
];

/** A new tenant on either backend, with a client that is signed in to it. */
export type Connection = Awaited<ReturnType<(typeof BACKENDS)[number]['connectToNewTenant']>>;
