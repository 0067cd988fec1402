import type { Failure } from '../Api/failure';
import type { Contact, Registration, Task } from '../Api/generated';

export const CONTACT_FIELD_NAMES = [
  'firstName',
  'lastName',
  'company',
  'email',
  'phone',
  'address',
] as const;

export type ContactFieldName = (typeof CONTACT_FIELD_NAMES)[number];
export type ContactFields = Pick<Contact, ContactFieldName>;
export type TaskFields = Pick<Task, 'title' | 'dueDate' | 'contactId' | 'done'>;
export type WalkUpFields = Pick<
  Registration,
  'name' | 'company' | 'email' | 'ticketTypeId' | 'contactId'
>;

export interface ContactEditPayload {
  contactId: string;
  changes: Partial<ContactFields>;
  /** What the user saw in the changed fields: the common ancestor of a three-way merge. */
  originalValues: Partial<ContactFields>;
  /** The version of the contact that the edit is based on. */
  updatedAt: string;
}

type TaskPayload =
  | { taskId: string; isNew: true; fields: TaskFields }
  | { taskId: string; isNew: false; fields: Partial<TaskFields> };

export interface AttendeePayload {
  eventId: string;
  registrationId: string;
  attendeeName: string;
}

/** A write by the user. The phone generates the id of every record that it creates. */
export type ActionInput =
  | { kind: 'contactCreate'; payload: { contactId: string; fields: ContactFields } }
  | { kind: 'contactEdit'; payload: ContactEditPayload }
  | { kind: 'note'; payload: { noteId: string; contactId: string; body: string } }
  | { kind: 'task'; payload: TaskPayload }
  | { kind: 'checkIn'; payload: AttendeePayload & { checkInId: string } }
  | { kind: 'checkInUndo'; payload: AttendeePayload & { checkInId: string } }
  | { kind: 'walkUp'; payload: { eventId: string; registrationId: string; fields: WalkUpFields } }
  | { kind: 'raffleDraw'; payload: AttendeePayload & { drawId: string } };

export type ActionKind = ActionInput['kind'];

/** A field that the user and someone else changed to different values. */
export interface FieldConflict {
  field: ContactFieldName;
  localValue: string | null;
  serverValue: string | null;
  /** Null if an import made the contact's latest change. */
  changedByName: string | null;
  changedAt: string;
}

export type PendingAction<Kind extends ActionKind = ActionKind> = Extract<
  ActionInput,
  { kind: Kind }
> & {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  createdAt: string;
  /** The count of error responses, transient failures excluded. */
  attempts: number;
  lastFailure: Failure | null;
  /** The fields of a `contactEdit` that wait for the user's choice. */
  conflicts: FieldConflict[];
};

export type ActionStatus = 'waiting' | 'flagged' | 'conflict';

const MAX_ATTEMPTS = 5;

export function getActionStatus(action: PendingAction): ActionStatus {
  if (action.conflicts.length > 0) {
    return 'conflict';
  }
  return action.attempts >= MAX_ATTEMPTS ? 'flagged' : 'waiting';
}
