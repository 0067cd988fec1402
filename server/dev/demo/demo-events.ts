import { randomUUID } from 'node:crypto';
import { startOfToday, subSeconds } from 'date-fns';
import { queryRows } from '../../src/database/queries.js';
import type { TenantWrite } from '../../src/database/tenant-write.js';
import type { Registration } from '../../src/events/registration-schemas.js';
import { insertTenantRows } from '../insert-rows.js';
import { formatRelativeDate } from './demo-activity.js';
import { pickItem } from './sample-names.js';

/** Each event's codes count up from T1, which is Ana Ruiz's. */
export const DEMO_TICKET_CODES = {
  valid: 'T1',
  lapsedMember: 'T2',
  checkedIn: 'T5',
  cancelled: 'T7',
};

const EVENTS = [
  {
    name: 'Member Luncheon',
    location: 'Riverbend Civic Center',
    startsInDays: 0,
    time: '11:30',
    registrationCount: 380,
  },
  {
    name: 'Business After Hours',
    location: 'Copper Kettle Brewing',
    startsInDays: 6,
    time: '17:00',
    registrationCount: 64,
  },
  {
    name: 'New Member Breakfast',
    location: null,
    startsInDays: 13,
    time: '07:30',
    registrationCount: 18,
  },
  {
    name: 'Annual Economic Outlook, Legislative Update and Small Business of the Year Awards Dinner',
    location: 'Grand Ballroom, Two Rivers Hotel and Conference Center',
    startsInDays: 34,
    time: '18:00',
    registrationCount: 122,
  },
];

const TICKET_TYPES = [
  { name: 'Member', priceCents: 0 },
  { name: 'Guest', priceCents: 2500 },
];

type DemoEvent = (typeof EVENTS)[number];

/** Inserts each demo event that has no occurrence today or later, so that one is always today. */
export async function insertDemoEvents(write: TenantWrite, staffUserIds: string[]): Promise<void> {
  const scheduledEvents = await queryRows<{ name: string }>(
    write.client,
    'SELECT name FROM events WHERE tenant_id = $1 AND starts_at >= $2',
    [write.tenantId, startOfToday()],
  );
  for (const event of EVENTS) {
    if (!scheduledEvents.some(({ name }) => name === event.name)) {
      await insertEvent(write, event, staffUserIds);
    }
  }
}

async function insertEvent(
  write: TenantWrite,
  event: DemoEvent,
  staffUserIds: string[],
): Promise<void> {
  const { name, location } = event;
  const eventId = randomUUID();
  const startsAt = new Date(`${formatRelativeDate(event.startsInDays)}T${event.time}`);
  const ticketTypes = TICKET_TYPES.map(ticketType => ({
    ...ticketType,
    id: randomUUID(),
    eventId,
  }));
  await insertTenantRows(write, 'events', [
    { id: eventId, name, location, startsAt, updatedAt: write.writeTime },
  ]);
  await insertTenantRows(write, 'ticket_types', ticketTypes);

  const attendees = await queryRows(
    write.client,
    `SELECT id AS "contactId", first_name || ' ' || last_name AS name, company, email
     FROM contacts
     WHERE tenant_id = $1 AND organization_contact_id IS NOT NULL
     ORDER BY source_id
     LIMIT $2`,
    [write.tenantId, event.registrationCount],
  );
  const registrations = attendees.map((attendee, index) => {
    const qrCode = `T${index + 1}`;
    const status = getRegistrationStatus(event, qrCode);
    const isCheckedIn = status === 'checked_in';
    return {
      ...attendee,
      eventId,
      ticketTypeId: pickItem(ticketTypes, index % 6 === 5 ? 1 : 0).id,
      qrCode,
      status,
      checkInId: isCheckedIn ? randomUUID() : null,
      checkedInAt: isCheckedIn ? subSeconds(write.writeTime, 60 + index * 4) : null,
      checkedInBy: isCheckedIn ? pickItem(staffUserIds, index + 1) : null,
      updatedAt: write.writeTime,
    };
  });
  await insertTenantRows(write, 'registrations', registrations);
}

/** At today's event, every fifth attendee has arrived. */
function getRegistrationStatus(event: DemoEvent, qrCode: string): Registration['status'] {
  if (qrCode === DEMO_TICKET_CODES.cancelled) {
    return 'cancelled';
  }
  return event.startsInDays === 0 && /[05]$/.test(qrCode) ? 'checked_in' : 'registered';
}
