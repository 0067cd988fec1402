import type { Command } from 'commander';
import type { AdminDependencies, TenantContext } from '../dependencies.js';
import { formatTable } from '../output.js';
import { queryTable } from '../query-table.js';
import { sendTickets } from '../tickets/send-tickets.js';
import { addTenantAction } from './tenant-action.js';

export function addEventCommands(program: Command, dependencies: AdminDependencies): void {
  const events = program.command('events').description('look up events');
  addTenantAction(events, 'list', dependencies, listEvents).description(
    'list the events and their ids',
  );

  const tickets = program.command('tickets').description('email tickets');
  addTenantAction(tickets, 'send', dependencies, sendTickets)
    .description('email a QR code to each registered attendee who has not been sent one')
    .requiredOption('--event <id>', 'the event, from "events list"')
    .option('--resend <email>', "send only this address's tickets, even if they were sent before");
}

async function listEvents({ pool, tenant }: TenantContext): Promise<string> {
  const rows = await queryTable(
    pool,
    `SELECT id AS "ID", source_id AS "Event ID",
            to_char(starts_at AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI') AS "Starts at",
            name AS "Name",
            (SELECT count(*) FROM registrations
             WHERE tenant_id = $1 AND event_id = events.id
               AND status IN ('registered', 'checked_in')) AS "Registered"
     FROM events
     WHERE tenant_id = $1
     ORDER BY starts_at, name`,
    [tenant.id, tenant.timeZone],
  );
  return formatTable(rows);
}
