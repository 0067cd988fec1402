import { queryOptionalRow } from '../../database/queries.js';
import { runTenantWrite } from '../../database/tenant-write.js';
import { upsertStaffUser } from '../../tenants/tenant-queries.js';
import { CommandError } from '../command-error.js';
import type { TenantContext } from '../dependencies.js';
import { formatTable } from '../output.js';
import { queryTable } from '../query-table.js';

export async function addStaffUser(
  { pool, tenant }: TenantContext,
  { username, name, email }: { username: string; name: string; email: string },
): Promise<string> {
  await upsertStaffUser(pool, {
    tenantId: tenant.id,
    authSubject: username,
    displayName: name,
    email,
  });
  return `${name} can sign in to ${tenant.slug} as ${username}.\n`;
}

export async function disableStaffUser(
  { pool, tenant }: TenantContext,
  { username }: { username: string },
): Promise<string> {
  await runTenantWrite(pool, tenant.id, async ({ client, writeTime }) => {
    const staffUser = await queryOptionalRow<{ id: string }>(
      client,
      `UPDATE staff_users SET disabled_at = coalesce(disabled_at, $3)
       WHERE tenant_id = $1 AND lower(auth_subject) = lower($2)
       RETURNING id`,
      [tenant.id, username, writeTime],
    );
    if (staffUser === null) {
      throw new CommandError(
        `--username: ${tenant.slug} has no staff user "${username}". See "staff list".`,
      );
    }
    // Otherwise the tokens on a lost phone would work again once the user is enabled.
    await client.query('DELETE FROM refresh_tokens WHERE tenant_id = $1 AND staff_user_id = $2', [
      tenant.id,
      staffUser.id,
    ]);
  });
  return `Disabled ${username} in ${tenant.slug}.\n`;
}

export async function listStaffUsers({ pool, tenant }: TenantContext): Promise<string> {
  const rows = await queryTable(
    pool,
    `SELECT auth_subject AS "Username", display_name AS "Name", email AS "Email",
            CASE WHEN disabled_at IS NULL THEN 'enabled' ELSE 'disabled' END AS "Status"
     FROM staff_users
     WHERE tenant_id = $1
     ORDER BY lower(auth_subject)`,
    [tenant.id],
  );
  return formatTable(rows);
}
