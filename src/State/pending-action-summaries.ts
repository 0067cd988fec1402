import type { Failure } from '../Api/failure';
import { CONTACT_FIELD_LABELS } from '../Formatting/contact-labels';
import { formatDueDate } from '../Formatting/dates';
import { formatContactName } from '../Formatting/names';
import type { SqlExecutor } from '../Services/sqlite';
import { getContactsById } from '../Storage/contacts';
import {
  type ActionStatus,
  CONTACT_FIELD_NAMES,
  type ContactFields,
  getActionStatus,
  type PendingAction,
  type TaskFields,
} from '../Storage/pending-action';
import { listPendingActions } from '../Storage/pending-actions';
import { readTasks, type TaskListEntry } from '../Storage/tasks';
import { findDependentActions } from '../Sync/action-dependencies';

interface ActionDescription {
  title: string;
  /** What the user entered, so that it can be read before it is discarded. May be empty. */
  content: string;
}

export interface PendingActionSummary
  extends ActionDescription, Pick<PendingAction, 'id' | 'kind' | 'createdAt' | 'conflicts'> {
  status: ActionStatus;
  /** Why the latest attempt failed. */
  reason: string | null;
  /** The count of later actions that discarding this flagged action also discards. */
  dependentCount: number;
  contactId: string | null;
  contactName: string;
}

function joinLines(lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** A field that is present but blank is shown as `blankText`, or omitted without it. */
function describeContactFields(fields: Partial<ContactFields>, blankText?: string): string {
  return joinLines(
    CONTACT_FIELD_NAMES.filter(name => name in fields).map(name => {
      const text = fields[name] || blankText;
      return text && `${CONTACT_FIELD_LABELS[name]}: ${text}`;
    }),
  );
}

function describeTaskFields({ dueDate, done }: Partial<TaskFields>): string {
  return joinLines([
    dueDate && formatDueDate(dueDate),
    done !== undefined && (done ? 'Done' : 'Open'),
  ]);
}

function describeAction(
  { kind, payload }: PendingAction,
  contactName: string,
  tasks: TaskListEntry[],
): ActionDescription {
  switch (kind) {
    case 'contactCreate':
      return {
        title: `New contact: ${contactName}`,
        content: describeContactFields(payload.fields),
      };
    case 'contactEdit':
      return {
        title: `Edit to ${contactName}`,
        content: describeContactFields(payload.changes, '(removed)'),
      };
    case 'note':
      return { title: `Note on ${contactName}`, content: payload.body };
    case 'task': {
      const label = payload.isNew ? 'New task' : 'Task update';
      const title = payload.fields.title ?? tasks.find(({ id }) => id === payload.taskId)?.title;
      return {
        title: title === undefined ? label : `${label}: ${title}`,
        content: describeTaskFields(payload.fields),
      };
    }
    case 'checkIn':
      return { title: `Check-in for ${payload.attendeeName}`, content: '' };
    case 'checkInUndo':
      return { title: `Undo check-in for ${payload.attendeeName}`, content: '' };
    case 'walkUp': {
      const { name, company, email } = payload.fields;
      return { title: `Walk-up: ${name}`, content: describeContactFields({ company, email }) };
    }
    case 'raffleDraw':
      return { title: `Raffle winner: ${payload.attendeeName}`, content: '' };
  }
}

function describeFailure(failure: Failure): string {
  if (failure.kind !== 'response' || failure.status >= 500) {
    return 'The server had a problem saving it.';
  }
  return failure.code === 'not_found'
    ? "The server couldn't find the record it belongs to."
    : `The server didn't accept it (${failure.message}).`;
}

function getContactId({ payload }: PendingAction): string | null {
  return 'contactId' in payload ? payload.contactId : null;
}

/** Returns the pending actions in replay order, in the user's words. */
export async function listActionSummaries(executor: SqlExecutor): Promise<PendingActionSummary[]> {
  const actions = await listPendingActions(executor);
  const contactIds = actions.flatMap(action => getContactId(action) ?? []);
  const contactsById = await getContactsById(executor, contactIds);
  const tasks = await readTasks(executor);
  return actions.map(action => {
    const { id, kind, createdAt, conflicts, lastFailure } = action;
    const status = getActionStatus(action);
    const contactId = getContactId(action);
    const contact = contactId === null ? undefined : contactsById.get(contactId);
    const contactName = contact ? formatContactName(contact) : 'a contact';
    return {
      ...describeAction(action, contactName, tasks),
      id,
      kind,
      createdAt,
      conflicts,
      status,
      reason: lastFailure && describeFailure(lastFailure),
      dependentCount: status === 'flagged' ? findDependentActions(action, actions).length : 0,
      contactId,
      contactName,
    };
  });
}
