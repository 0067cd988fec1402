// Each factory takes `staff`, the result of insertTenantWithStaff or of a sign-in helper, and any
// columns in camelCase. It returns the values that it inserted.
import { randomUUID } from 'node:crypto';
import { insertRows } from '../../dev/insert-rows.js';
import { buildSearchText } from '../../src/contacts/search-text.js';
import { runTenantWrite } from '../../src/database/tenant-write.js';
import { recomputeInvoices } from '../../src/invoices/recompute-invoices.js';

/** Returns `{ pool, tenant, tenantId, staffUserId, username }`. */
export async function insertTenantWithStaff(pool, tenantFields = {}, staffFields = {}) {
  const id = randomUUID();
  const suffix = id.replaceAll('-', '');
  const tenant = {
    id,
    slug: `chamber-${suffix}`,
    name: 'Riverbend Chamber',
    timeZone: 'America/Chicago',
    // fetch refuses port 1 without connecting. A sign-in test passes the stand-in's URL.
    tokenUrl: 'http://127.0.0.1:1/token',
    paymentsEnabled: true,
    processorAccountId: `acct_${suffix}`,
    terminalLocationId: `tml_${suffix}`,
    ...tenantFields,
  };
  await insertRows(pool, 'tenants', [tenant]);
  await insertRows(pool, 'tenant_clocks', [{ tenantId: id }]);
  return insertStaffUser({ pool, tenant }, staffFields);
}

export async function insertStaffUser({ pool, tenant }, fields = {}) {
  const id = randomUUID();
  const email = `staff-${id}@riverbend.example`;
  const row = {
    tenantId: tenant.id,
    id,
    authSubject: email,
    displayName: 'Dana Cole',
    email,
    ...fields,
  };
  await insertRows(pool, 'staff_users', [row]);
  return { pool, tenant, tenantId: tenant.id, staffUserId: id, username: row.authSubject };
}

/** Inserts rows that share one `updatedAt` from the tenant's clock, as an import does. */
function insertVersionedRows({ pool, tenantId }, table, fieldSets) {
  return runTenantWrite(pool, tenantId, async ({ client, writeTime }) => {
    const rows = fieldSets.map(fields => ({
      tenantId,
      id: randomUUID(),
      updatedAt: writeTime,
      ...fields,
    }));
    await insertRows(client, table, rows);
    return rows;
  });
}

export function insertContacts(staff, fieldSets) {
  const defaults = { firstName: 'Ana', lastName: 'Ruiz', company: null, email: null, phone: null };
  const contacts = fieldSets.map(fields => ({ ...defaults, ...fields }));
  return insertVersionedRows(
    staff,
    'contacts',
    contacts.map(contact => ({ ...contact, searchText: buildSearchText(contact) })),
  );
}

export async function insertContact(staff, fields = {}) {
  const [contact] = await insertContacts(staff, [fields]);
  return contact;
}

/** Inserts a $100 invoice, for a new contact unless `contactId` is given, and sets the balance. */
export async function insertInvoice(staff, fields = {}) {
  const contactId = fields.contactId ?? (await insertContact(staff)).id;
  const [invoice] = await insertVersionedRows(staff, 'invoices', [
    { contactId, number: randomUUID(), totalCents: 10_000, ...fields },
  ]);
  await runTenantWrite(staff.pool, staff.tenantId, write => recomputeInvoices(write, [invoice.id]));
  return invoice;
}

export async function insertEvent(staff, fields = {}) {
  const [event] = await insertVersionedRows(staff, 'events', [
    { name: 'January Luncheon', startsAt: new Date().toISOString(), ...fields },
  ]);
  return event;
}

/** Inserts a free ticket type, for a new event unless `eventId` is given. */
export async function insertTicketType(staff, fields = {}) {
  const eventId = fields.eventId ?? (await insertEvent(staff)).id;
  const ticketType = {
    tenantId: staff.tenantId,
    id: randomUUID(),
    name: 'Member',
    priceCents: 0,
    ...fields,
    eventId,
  };
  await insertRows(staff.pool, 'ticket_types', [ticketType]);
  return ticketType;
}

export function insertRegistrations(staff, ticketType, fieldSets) {
  const registrations = fieldSets.map(fields => {
    const isCheckedIn = fields.status === 'checked_in';
    return {
      eventId: ticketType.eventId,
      ticketTypeId: ticketType.id,
      name: 'Marcus Lee',
      qrCode: randomUUID(),
      status: 'registered',
      checkInId: isCheckedIn ? randomUUID() : null,
      checkedInAt: isCheckedIn ? new Date().toISOString() : null,
      checkedInBy: isCheckedIn ? staff.staffUserId : null,
      ...fields,
    };
  });
  return insertVersionedRows(staff, 'registrations', registrations);
}

/** Inserts a registration with a new ticket type, for a new event unless `eventId` is given. */
export async function insertRegistration(staff, { eventId, priceCents = 0, ...fields } = {}) {
  const ticketType = await insertTicketType(staff, { eventId, priceCents });
  const [registration] = await insertRegistrations(staff, ticketType, [fields]);
  return registration;
}

export async function countRows({ pool, tenantId }, table) {
  const { rows } = await pool.query(`SELECT count(*) FROM ${table} WHERE tenant_id = $1`, [
    tenantId,
  ]);
  return rows[0].count;
}
