import type { ApiClient } from '../Api/client';
import { classifyFailure, type Failure } from '../Api/failure';
import type { CheckInConflict, Contact, EditConflict } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import type { ObservedTable } from '../Storage/database';
import { type CheckInRefusal, insertNotice } from '../Storage/notices';
import type { FieldConflict, PendingAction } from '../Storage/pending-action';
import { deletePendingAction, updatePendingAction } from '../Storage/pending-actions';
import { type RecordsByTable, saveRecords } from '../Storage/save-records';
import { sendActionRequest } from './action-requests';
import { findConflicts } from './edit-conflicts';

export type ActionOutcome =
  | { status: 'applied'; records: RecordsByTable }
  | ({ status: 'refused' } & CheckInRefusal)
  | { status: 'conflict'; contact: Contact; conflicts: FieldConflict[] }
  | { status: 'failed'; failure: Failure };

function interpretResponse(action: PendingAction, records: RecordsByTable): ActionOutcome {
  const registration = records.registrations?.[0];
  // An import gave the ticket a price after the phone had admitted the walk-up as free.
  if (action.kind === 'walkUp' && registration?.status === 'pending_payment') {
    return { status: 'refused', code: 'payment_required', registration };
  }
  return { status: 'applied', records };
}

function interpretFailure(action: PendingAction, failure: Failure): ActionOutcome {
  if (failure.kind !== 'response' || failure.status !== 409 || failure.code === null) {
    return { status: 'failed', failure };
  }
  // Only this action knows the id, so an earlier replay succeeded and its idempotency key expired.
  if (failure.code === 'duplicate_id') {
    return { status: 'applied', records: {} };
  }
  if (action.kind === 'checkIn') {
    const { code, registration } = failure.body as CheckInConflict;
    return { status: 'refused', code, registration };
  }
  if (action.kind === 'contactEdit') {
    const { contact } = failure.body as EditConflict;
    return { status: 'conflict', contact, conflicts: findConflicts(action.payload, contact) };
  }
  return { status: 'failed', failure };
}

/** Sends `action`. An edit with a stale version but no conflicting field is resent at once. */
export async function sendAction(client: ApiClient, action: PendingAction): Promise<ActionOutcome> {
  try {
    return interpretResponse(action, await sendActionRequest(client, action));
  } catch (error) {
    const outcome = interpretFailure(action, classifyFailure(error));
    if (
      action.kind === 'contactEdit' &&
      outcome.status === 'conflict' &&
      outcome.conflicts.length === 0
    ) {
      const payload = { ...action.payload, updatedAt: outcome.contact.updatedAt };
      return sendAction(client, { ...action, payload });
    }
    return outcome;
  }
}

/**
 * Updates or deletes `action` and caches the response's record. A refusal becomes a notice unless
 * `isAwaited`, in which case the user sees it as the scan's result. Returns the changed tables.
 */
export async function saveOutcome(
  transaction: SqlExecutor,
  action: PendingAction,
  outcome: ActionOutcome,
  isAwaited: boolean,
): Promise<ObservedTable[]> {
  switch (outcome.status) {
    case 'applied':
      await deletePendingAction(transaction, action.id);
      return saveRecords(transaction, outcome.records);
    case 'refused': {
      const { id, createdAt } = action;
      const { code, registration } = outcome;
      await deletePendingAction(transaction, id);
      if (!isAwaited) {
        await insertNotice(transaction, { id, createdAt, code, registration });
      }
      return ['notices', ...(await saveRecords(transaction, { registrations: [registration] }))];
    }
    case 'conflict':
      await updatePendingAction(transaction, { ...action, conflicts: outcome.conflicts });
      return saveRecords(transaction, { contacts: [outcome.contact] });
    case 'failed':
      await updatePendingAction(transaction, {
        ...action,
        attempts: action.attempts + 1,
        lastFailure: outcome.failure,
      });
      return [];
  }
}
