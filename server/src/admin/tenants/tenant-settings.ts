import type { Pool } from 'pg';
import { z } from 'zod';
import { encryptionKeySchema, parseEnvironment } from '../../config.js';
import { queryOptionalRow, queryRow } from '../../database/queries.js';
import { runTenantWrite } from '../../database/tenant-write.js';
import { encryptSecret } from '../../tenants/secret-encryption.js';
import {
  findTenantBySlug,
  insertTenant,
  type MembershipSystem,
} from '../../tenants/tenant-queries.js';
import { CommandError } from '../command-error.js';
import type { AdminDependencies, TenantContext } from '../dependencies.js';
import { formatTable } from '../output.js';
import { queryTable } from '../query-table.js';

export interface NewTenant {
  slug: string;
  name: string;
  timeZone: string;
  tokenUrl: string;
  clientId?: string;
  scope?: string;
}

/** `false` comes from a `--no-` option and removes the setting. */
interface TenantUpdate {
  name?: string;
  timeZone?: string;
  tokenUrl?: string;
  clientId?: string | false;
  scope?: string | false;
}

type ClientCredentials = Pick<MembershipSystem, 'clientId' | 'encryptedClientSecret'>;

export async function createTenant(
  { connectDatabase, environment }: AdminDependencies,
  options: NewTenant,
): Promise<string> {
  const pool = await connectDatabase();
  if (await findTenantBySlug(pool, options.slug)) {
    throw new CommandError(`--slug: a tenant with the slug "${options.slug}" already exists.`);
  }
  const credentials = await readClientCredentials(options.clientId ?? null, environment);
  const tenant = await insertTenant(pool, {
    ...options,
    ...credentials,
    timeZone: await resolveTimeZone(pool, options.timeZone),
    scope: options.scope ?? null,
  });
  return `Created tenant ${tenant.slug}, ${describeCredentials(credentials)}.\n`;
}

export async function updateTenant(
  { pool, tenant, environment }: TenantContext,
  { name, timeZone, tokenUrl, clientId, scope }: TenantUpdate,
): Promise<string> {
  if ([name, timeZone, tokenUrl, clientId, scope].every(value => value === undefined)) {
    throw new CommandError('No setting to change. See "tenant update --help".');
  }
  const newTimeZone = timeZone === undefined ? null : await resolveTimeZone(pool, timeZone);

  return runTenantWrite(pool, tenant.id, async ({ client }) => {
    const stored = await queryRow<Omit<MembershipSystem, 'tokenUrl'>>(
      client,
      `SELECT client_id AS "clientId", encrypted_client_secret AS "encryptedClientSecret", scope
       FROM tenants
       WHERE id = $1`,
      [tenant.id],
    );
    // Only --client-id reads the secret: the variable may still hold another tenant's.
    const credentials =
      clientId === undefined ? stored : await readClientCredentials(clientId || null, environment);
    if (clientId && stored.encryptedClientSecret && !credentials.encryptedClientSecret) {
      throw new CommandError(
        'MEMBERSHIP_CLIENT_SECRET: required with --client-id, to replace the stored secret.',
      );
    }
    await client.query(
      `UPDATE tenants
       SET name = coalesce($2, name), time_zone = coalesce($3, time_zone),
           token_url = coalesce($4, token_url), client_id = $5, encrypted_client_secret = $6,
           scope = $7
       WHERE id = $1`,
      [
        tenant.id,
        name,
        newTimeZone,
        tokenUrl,
        credentials.clientId,
        credentials.encryptedClientSecret,
        scope === false ? null : (scope ?? stored.scope),
      ],
    );
    return `Updated tenant ${tenant.slug}, ${describeCredentials(credentials)}.\n`;
  });
}

export async function listTenants({ connectDatabase }: AdminDependencies): Promise<string> {
  const rows = await queryTable(
    await connectDatabase(),
    `SELECT slug AS "Slug", name AS "Name", time_zone AS "Time zone",
            CASE WHEN payments_enabled THEN processor_account_id ELSE 'disabled' END AS "Payments",
            token_url AS "Token URL", client_id AS "Client id", scope AS "Scope"
     FROM tenants
     ORDER BY slug`,
  );
  return formatTable(rows);
}

async function readClientCredentials(
  clientId: string | null,
  environment: NodeJS.ProcessEnv,
): Promise<ClientCredentials> {
  const secret = environment.MEMBERSHIP_CLIENT_SECRET;
  if (clientId === null || !secret) {
    return { clientId, encryptedClientSecret: null };
  }
  const variables = parseEnvironment(
    z.object({ ENCRYPTION_KEY: encryptionKeySchema }),
    environment,
  );
  return { clientId, encryptedClientSecret: await encryptSecret(secret, variables.ENCRYPTION_KEY) };
}

function describeCredentials({ clientId, encryptedClientSecret }: ClientCredentials): string {
  if (clientId === null) {
    return 'without client credentials';
  }
  return `with client id ${clientId} and ${encryptedClientSecret ? 'its' : 'no'} secret`;
}

/** Exports convert times in PostgreSQL and imports in Node, so both must know the zone. */
async function resolveTimeZone(pool: Pool, timeZone: string): Promise<string> {
  // Names without a region, such as EST, ignore daylight saving time. Node lacks posix/ and right/.
  const zone = await queryOptionalRow<{ name: string }>(
    pool,
    `SELECT name FROM pg_timezone_names WHERE lower(name) = lower($1) AND name ~ '^([A-Z].*/|UTC$)'`,
    [timeZone],
  );
  if (zone === null) {
    throw new CommandError(
      `--time-zone: "${timeZone}" is not an IANA time zone such as America/Chicago.`,
    );
  }
  return zone.name;
}
