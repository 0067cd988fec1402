import { v4 as generateUuid } from 'uuid';

import type { Registration } from '../Api/generated';
import { cleanText } from '../Formatting/text';
import type { LocalContact } from '../Storage/contacts';
import {
  type ActionInput,
  type ActionKind,
  type AttendeePayload,
  CONTACT_FIELD_NAMES,
  type ContactFieldName,
  type ContactFields,
  type TaskFields,
  type WalkUpFields,
} from '../Storage/pending-action';

type InputOf<Kind extends ActionKind> = Extract<ActionInput, { kind: Kind }>;

type Attendee = Pick<Registration, 'id' | 'eventId' | 'name'>;

const NON_NULLABLE_FIELDS = ['firstName', 'lastName', 'title', 'name'];

/** Returns `fields` as the server will store them: text cleaned, and blank optional text null. */
function cleanFields<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]: [string, unknown]) => {
      const cleanValue = typeof value === 'string' ? cleanText(value) : value;
      return [name, cleanValue === '' && !NON_NULLABLE_FIELDS.includes(name) ? null : cleanValue];
    });
  return Object.fromEntries(entries) as Fields;
}

function pickFields(
  source: Partial<ContactFields>,
  names: ContactFieldName[],
): Partial<ContactFields> {
  return Object.fromEntries(names.map(name => [name, source[name]]));
}

export function buildContactCreate(fields: ContactFields): InputOf<'contactCreate'> {
  return {
    kind: 'contactCreate',
    payload: { contactId: generateUuid(), fields: cleanFields(fields) },
  };
}

/** Returns an edit of the fields in which `values` differs from `original`, or null if none does. */
export function buildContactEdit(
  original: LocalContact,
  values: Partial<ContactFields>,
): InputOf<'contactEdit'> | null {
  const oldValues = cleanFields(original);
  const newValues = cleanFields(values);
  const changedNames = CONTACT_FIELD_NAMES.filter(
    name => name in newValues && newValues[name] !== oldValues[name],
  );
  if (changedNames.length === 0) {
    return null;
  }
  return {
    kind: 'contactEdit',
    payload: {
      contactId: original.id,
      changes: pickFields(newValues, changedNames),
      originalValues: pickFields(original, changedNames),
      updatedAt: original.updatedAt,
    },
  };
}

export function buildNote(contactId: string, body: string): InputOf<'note'> {
  return { kind: 'note', payload: { noteId: generateUuid(), contactId, body: cleanText(body) } };
}

export function buildTaskCreate(fields: TaskFields): InputOf<'task'> {
  return {
    kind: 'task',
    payload: { taskId: generateUuid(), isNew: true, fields: cleanFields(fields) },
  };
}

export function buildTaskUpdate(taskId: string, changes: Partial<TaskFields>): InputOf<'task'> {
  return { kind: 'task', payload: { taskId, isNew: false, fields: cleanFields(changes) } };
}

function buildAttendeePayload(attendee: Attendee): AttendeePayload {
  return { eventId: attendee.eventId, registrationId: attendee.id, attendeeName: attendee.name };
}

export function buildCheckIn(attendee: Attendee): InputOf<'checkIn'> {
  return {
    kind: 'checkIn',
    payload: { ...buildAttendeePayload(attendee), checkInId: generateUuid() },
  };
}

export function buildCheckInUndo(attendee: Attendee, checkInId: string): InputOf<'checkInUndo'> {
  return { kind: 'checkInUndo', payload: { ...buildAttendeePayload(attendee), checkInId } };
}

/** The server uses the registration's id as its `checkInId`, so it can be undone before it syncs. */
export function buildWalkUp(eventId: string, fields: WalkUpFields): InputOf<'walkUp'> {
  return {
    kind: 'walkUp',
    payload: { eventId, registrationId: generateUuid(), fields: cleanFields(fields) },
  };
}

export function buildRaffleDraw(winner: Attendee): InputOf<'raffleDraw'> {
  return {
    kind: 'raffleDraw',
    payload: { ...buildAttendeePayload(winner), drawId: generateUuid() },
  };
}
