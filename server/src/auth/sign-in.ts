import { queryRows, type Queryable } from '../database/queries.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { MembershipSystem } from '../tenants/tenant-queries.js';
import type { Credentials } from './auth-schemas.js';
import { limitFailedSignIns } from './sign-in-limits.js';
import type { Caller } from './tokens.js';

interface StaffAccount extends Caller, MembershipSystem {
  authSubject: string;
  isEnabled: boolean;
}

/** Returns the staff user whose membership system accepts `credentials`, or throws. */
export async function verifyCredentials(
  { pool, membershipClient }: AppDependencies,
  credentials: Credentials,
  address: string | undefined,
): Promise<Caller> {
  const account = await findStaffAccount(pool, credentials);
  const isVerified = await limitFailedSignIns(
    pool,
    { account: account?.staffUserId ?? `unknown:${credentials.username.toLowerCase()}`, address },
    // The stored spelling is sent: to a case-sensitive system, another spelling is another member.
    async () =>
      account?.isEnabled === true &&
      membershipClient.verifyPassword(account, account.authSubject, credentials.password),
  );
  if (account === null || !isVerified) {
    throw new ApiError('invalid_credentials', 'username or password is incorrect');
  }
  return { tenantId: account.tenantId, staffUserId: account.staffUserId };
}

async function findStaffAccount(
  database: Queryable,
  { username, organization = '' }: Credentials,
): Promise<StaffAccount | null> {
  // Disabled accounts count, or a former employee's password would go to a namesake's tenant.
  const accounts = await queryRows<StaffAccount>(
    database,
    `SELECT staff.tenant_id AS "tenantId", staff.id AS "staffUserId",
       staff.auth_subject AS "authSubject", staff.disabled_at IS NULL AS "isEnabled",
       tenant.token_url AS "tokenUrl", tenant.client_id AS "clientId",
       tenant.encrypted_client_secret AS "encryptedClientSecret", tenant.scope
     FROM staff_users staff
     JOIN tenants tenant ON tenant.id = staff.tenant_id
     WHERE lower(staff.auth_subject) = lower($1) AND ($2 = '' OR tenant.slug = lower($2))`,
    [username, organization],
  );
  if (accounts.length > 1) {
    throw new ApiError('organization_required', 'organization is required for this username');
  }
  return accounts[0] ?? null;
}
