import { queryOptionalRow, queryRow, type Queryable } from '../database/queries.js';
import type { StaffUser, Tenant } from './tenant-schemas.js';

const TENANT_COLUMNS = `
  id, slug, name, time_zone AS "timeZone", 'USD' AS currency,
  payments_enabled AS "paymentsEnabled", processor_account_id AS "processorAccountId",
  terminal_location_id AS "terminalLocationId"`;

const STAFF_USER_COLUMNS = `
  id, tenant_id AS "tenantId", auth_subject AS "authSubject", display_name AS "displayName", email`;

/** How to reach a tenant's OAuth 2 token endpoint. */
export interface MembershipSystem {
  tokenUrl: string;
  clientId: string | null;
  encryptedClientSecret: string | null;
  scope: string | null;
}

export function getTenant(database: Queryable, tenantId: string): Promise<Tenant> {
  return queryRow(database, `SELECT ${TENANT_COLUMNS} FROM tenants WHERE id = $1`, [tenantId]);
}

export function findTenantBySlug(database: Queryable, slug: string): Promise<Tenant | null> {
  return queryOptionalRow(database, `SELECT ${TENANT_COLUMNS} FROM tenants WHERE slug = $1`, [
    slug,
  ]);
}

/** Inserts the tenant together with its row in `tenant_clocks`. */
export function insertTenant(
  database: Queryable,
  tenant: Pick<Tenant, 'slug' | 'name' | 'timeZone'> & MembershipSystem,
): Promise<Tenant> {
  const { slug, name, timeZone, tokenUrl, clientId, encryptedClientSecret, scope } = tenant;
  return queryRow(
    database,
    `WITH tenant AS (
       INSERT INTO tenants (slug, name, time_zone, token_url, client_id, encrypted_client_secret, scope)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING *
     ), clock AS (
       INSERT INTO tenant_clocks (tenant_id) SELECT id FROM tenant
     )
     SELECT ${TENANT_COLUMNS} FROM tenant`,
    [slug, name, timeZone, tokenUrl, clientId, encryptedClientSecret, scope],
  );
}

export function getStaffUser(
  database: Queryable,
  tenantId: string,
  staffUserId: string,
): Promise<StaffUser> {
  return queryRow(
    database,
    `SELECT ${STAFF_USER_COLUMNS} FROM staff_users WHERE tenant_id = $1 AND id = $2`,
    [tenantId, staffUserId],
  );
}

/** Inserts the staff user, or updates and re-enables the one that has `authSubject`. */
export function upsertStaffUser(
  database: Queryable,
  staffUser: Omit<StaffUser, 'id'>,
): Promise<StaffUser> {
  return queryRow(
    database,
    `INSERT INTO staff_users (tenant_id, auth_subject, display_name, email)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (lower(auth_subject), tenant_id)
     DO UPDATE SET auth_subject = $2, display_name = $3, email = $4, disabled_at = NULL
     RETURNING ${STAFF_USER_COLUMNS}`,
    [staffUser.tenantId, staffUser.authSubject, staffUser.displayName, staffUser.email],
  );
}

/** Returns an SQL expression for the display name of the staff user that `table.column` references. */
export function selectStaffName(table: string, column: string): string {
  return `(SELECT display_name FROM staff_users
    WHERE (staff_users.tenant_id, staff_users.id) = (${table}.tenant_id, ${table}.${column}))`;
}
