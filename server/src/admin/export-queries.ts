import { selectStaffName } from '../tenants/tenant-queries.js';

// In each query, $1 is the tenant's id, $2 its time zone, and $3 the date of --since.
// The column names are the file's headers.

const SINCE_TIME = '($3::timestamp AT TIME ZONE $2)';
const CONTACT_NAME = "trim(contacts.first_name || ' ' || contacts.last_name)";

function selectLocalTime(column: string): string {
  return `to_char(${column} AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI:SS')`;
}

function selectDollars(centsColumn: string): string {
  return `round(${centsColumn} / 100.0, 2)::text`;
}

export const EXPORT_QUERIES = {
  transactions: `
    SELECT ${selectLocalTime('transactions.created_at')} AS "Date",
           contacts.source_id AS "Contact ID",
           coalesce(${CONTACT_NAME}, registrations.name) AS "Name",
           coalesce(contacts.company, registrations.company) AS "Company",
           invoices.number AS "Invoice number",
           events.name AS "Event name",
           description AS "Description",
           ${selectDollars('amount_cents')} AS "Amount",
           ${selectDollars('refunded_cents')} AS "Refunded",
           ${selectDollars('unapplied_cents')} AS "Unapplied",
           transactions.status AS "Status",
           method AS "Method",
           check_number AS "Check number",
           concat_ws(' ', card_brand, last4) AS "Card",
           processor_payment_id AS "Processor payment ID",
           ${selectStaffName('transactions', 'created_by')} AS "Staff",
           transactions.id AS "Lapel ID"
    FROM transactions
    LEFT JOIN contacts ON contacts.tenant_id = $1 AND contacts.id = transactions.contact_id
    LEFT JOIN invoices ON invoices.tenant_id = $1 AND invoices.id = invoice_id
    LEFT JOIN registrations ON registrations.tenant_id = $1 AND registrations.id = registration_id
    LEFT JOIN events ON events.tenant_id = $1 AND events.id = registrations.event_id
    WHERE transactions.tenant_id = $1 AND transactions.created_at >= ${SINCE_TIME}
    ORDER BY transactions.created_at, transactions.id`,

  contacts: `
    SELECT contacts.source_id AS "Contact ID",
           contacts.first_name AS "First name",
           contacts.last_name AS "Last name",
           contacts.company AS "Company",
           contacts.email AS "Email",
           contacts.phone AS "Phone",
           contacts.address AS "Address",
           contacts.membership_status AS "Status",
           organizations.source_id AS "Primary Business Id",
           ${selectDollars('contacts.balance_cents')} AS "Balance",
           ${selectLocalTime('contacts.updated_at')} AS "Updated at",
           ${selectStaffName('contacts', 'updated_by')} AS "Updated by",
           contacts.id AS "Lapel ID"
    FROM contacts
    LEFT JOIN contacts AS organizations
      ON organizations.tenant_id = $1 AND organizations.id = contacts.organization_contact_id
    WHERE contacts.tenant_id = $1 AND contacts.updated_at >= ${SINCE_TIME}
    ORDER BY contacts.search_text, contacts.id`,

  notes: `
    SELECT ${selectLocalTime('notes.created_at')} AS "Date",
           contacts.source_id AS "Contact ID",
           ${CONTACT_NAME} AS "Name",
           contacts.company AS "Company",
           body AS "Note",
           ${selectStaffName('notes', 'author_id')} AS "Staff",
           notes.id AS "Lapel ID"
    FROM notes
    JOIN contacts ON contacts.tenant_id = $1 AND contacts.id = contact_id
    WHERE notes.tenant_id = $1 AND notes.created_at >= ${SINCE_TIME}
    ORDER BY notes.created_at, notes.id`,

  registrations: `
    SELECT events.name AS "Event name",
           ${selectLocalTime('starts_at')} AS "Event start date",
           contacts.source_id AS "Contact ID",
           registrations.name AS "Name",
           registrations.company AS "Company",
           registrations.email AS "Email",
           ticket_types.name AS "Ticket type",
           ${selectDollars('ticket_types.price_cents')} AS "Ticket price",
           qr_code AS "QR code",
           status AS "Status",
           CASE WHEN walk_up THEN 'yes' ELSE 'no' END AS "Walk-up",
           ${selectLocalTime('checked_in_at')} AS "Checked in at",
           ${selectStaffName('registrations', 'checked_in_by')} AS "Checked in by",
           registrations.id AS "Lapel ID"
    FROM registrations
    JOIN events ON events.tenant_id = $1 AND events.id = registrations.event_id
    JOIN ticket_types ON ticket_types.tenant_id = $1 AND ticket_types.id = ticket_type_id
    LEFT JOIN contacts ON contacts.tenant_id = $1 AND contacts.id = contact_id
    WHERE registrations.tenant_id = $1 AND registrations.updated_at >= ${SINCE_TIME}
    ORDER BY starts_at, events.id, registrations.name, registrations.id`,
};
