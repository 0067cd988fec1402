import { CommandError } from '../../command-error.js';
import { requireEvent, type StoredEvent } from '../../stored-events.js';
import { getFullName } from '../contacts/merge-fields.js';
import { UNKNOWN_CONTACT_PROBLEM, type ContactIdentity } from '../contacts/stored-contacts.js';
import { getNameAndDateKey } from '../events/event-importer.js';
import { buildMatchKey, groupByKey } from '../matching.js';
import type { ImportJob } from '../merge-plan.js';
import type { RegistrationRow } from './registration-rows.js';

export interface LinkedRow extends RegistrationRow {
  eventId: string;
  contactId: string | null;
}

/** Returns the id of the record that a row refers to, or null. */
type IdFinder = (row: RegistrationRow) => string | null;

/** Finds each row's event and contact. A row without an event is reported and omitted. */
export function linkRows(
  rows: RegistrationRow[],
  events: StoredEvent[],
  contacts: ContactIdentity[],
  job: ImportJob,
): LinkedRow[] {
  const findEventId = createEventFinder(events, job);
  const findContactId = createContactFinder(contacts);
  return rows.flatMap(row => {
    const eventId = findEventId(row);
    const contactId = findContactId(row);
    return eventId === null ? [] : { ...row, eventId, contactId };
  });
}

function createEventFinder(events: StoredEvent[], { options, tenant }: ImportJob): IdFinder {
  if (options.event !== undefined) {
    const { id } = requireEvent(events, options.event);
    return () => id;
  }
  const eventsByKey = groupByKey(events, event => getNameAndDateKey(event, tenant.timeZone));
  return ({ source, eventName, eventDate }) => {
    if (!source.hasColumn('eventName') || !source.hasColumn('eventDate')) {
      throw new CommandError(
        '--event is required, because the file lacks an "Event name" or "Event start date" column. See "events list".',
      );
    }
    if (eventName === undefined || eventDate === undefined) {
      return null;
    }
    const [event, ...otherEvents] = eventsByKey.get(buildMatchKey(eventName, eventDate)) ?? [];
    if (event === undefined) {
      source.addError(
        'eventName',
        `is not an event on ${eventDate}. Import that event first, or pass --event`,
      );
    } else if (otherEvents.length > 0) {
      source.addError('eventName', `names several events on ${eventDate}. Pass --event`);
    }
    return event?.id ?? null;
  };
}

function createContactFinder(contacts: ContactIdentity[]): IdFinder {
  const idsBySourceId = new Map(contacts.map(({ sourceId, id }) => [sourceId, id]));
  const contactsByEmail = groupByKey(contacts, contact => contact.email?.toLowerCase() ?? null);
  return ({ source, contactSourceId, email, name }) => {
    if (contactSourceId !== null) {
      if (!idsBySourceId.has(contactSourceId)) {
        source.addError('contactId', UNKNOWN_CONTACT_PROBLEM);
      }
      return idsBySourceId.get(contactSourceId) ?? null;
    }
    const candidates = contactsByEmail.get(email?.toLowerCase() ?? '') ?? [];
    // Colleagues can share an address such as office@, and then the name decides.
    const contact =
      candidates.length === 1
        ? candidates[0]
        : candidates.find(
            candidate => buildMatchKey(getFullName(candidate)) === buildMatchKey(name),
          );
    return contact?.id ?? null;
  };
}
