import type { Pool } from 'pg';
import { queryRows } from '../../src/database/queries.js';
import { runTenantWrite, type TenantWrite } from '../../src/database/tenant-write.js';
import {
  findTenantBySlug,
  insertTenant,
  upsertStaffUser,
} from '../../src/tenants/tenant-queries.js';
import { insertDemoNotes, insertDemoTasks } from './demo-activity.js';
import { insertDemoContacts } from './demo-contacts.js';
import { insertDemoEvents } from './demo-events.js';
import { insertDemoInvoices, insertDemoTransactions } from './demo-invoices.js';

interface DemoTenant {
  slug: string;
  name: string;
  description: string;
  paymentsEnabled: boolean;
  /** 0 leaves the tenant without any record. */
  generatedMemberCount: number;
  staff: { email: string; displayName: string }[];
}

export const DEMO_TENANTS: DemoTenant[] = [
  {
    slug: 'riverbend',
    name: 'Riverbend Chamber',
    description: 'with payments',
    paymentsEnabled: true,
    generatedMemberCount: 152,
    staff: [
      { email: 'dana@riverbend.example', displayName: 'Dana Cole' },
      { email: 'chris@riverbend.example', displayName: 'Chris Wu' },
    ],
  },
  {
    slug: 'hillcrest',
    name: 'Hillcrest Business Association',
    description: 'without payments',
    paymentsEnabled: false,
    generatedMemberCount: 12,
    staff: [{ email: 'morgan@hillcrest.example', displayName: 'Morgan Reyes' }],
  },
  {
    slug: 'newtown',
    name: 'Newtown Chamber',
    description: 'empty',
    paymentsEnabled: true,
    generatedMemberCount: 0,
    staff: [{ email: 'sam@newtown.example', displayName: 'Sam Ortiz' }],
  },
];

/** Inserts the demo records that are missing, and keeps whatever a developer has changed. */
export async function seedDemoTenants(pool: Pool, tokenUrl: string): Promise<void> {
  for (const demoTenant of DEMO_TENANTS) {
    const tenant =
      (await findTenantBySlug(pool, demoTenant.slug)) ??
      (await insertTenant(pool, {
        ...demoTenant,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        tokenUrl,
        clientId: null,
        encryptedClientSecret: null,
        scope: null,
      }));
    await runTenantWrite(pool, tenant.id, async write => {
      if ((await listStaffUserIds(write)).length === 0) {
        await insertTenantRecords(write, demoTenant);
      }
      if (demoTenant.generatedMemberCount > 0) {
        await insertDemoEvents(write, await listStaffUserIds(write));
      }
    });
  }
}

async function insertTenantRecords(write: TenantWrite, demoTenant: DemoTenant): Promise<void> {
  const { client, tenantId } = write;
  const staffUserIds = [];
  for (const staff of demoTenant.staff) {
    const { id } = await upsertStaffUser(client, { ...staff, tenantId, authSubject: staff.email });
    staffUserIds.push(id);
  }
  if (demoTenant.paymentsEnabled) {
    await client.query(
      `UPDATE tenants
       SET payments_enabled = true, processor_account_id = 'acct_' || slug,
         terminal_location_id = 'tml_' || slug
       WHERE id = $1`,
      [tenantId],
    );
  }
  if (demoTenant.generatedMemberCount === 0) {
    return;
  }

  const roster = await insertDemoContacts(write, demoTenant.generatedMemberCount);
  await insertDemoNotes(write, roster, staffUserIds);
  await insertDemoTasks(write, roster, staffUserIds);
  const invoices = await insertDemoInvoices(write, roster);
  if (demoTenant.paymentsEnabled) {
    await insertDemoTransactions(write, invoices, staffUserIds);
  }
}

async function listStaffUserIds({ client, tenantId }: TenantWrite): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    'SELECT id FROM staff_users WHERE tenant_id = $1 ORDER BY email DESC',
    [tenantId],
  );
  return rows.map(row => row.id);
}
