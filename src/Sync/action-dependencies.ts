import type { ObservedTable } from '../Storage/database';
import type { ActionInput, PendingAction } from '../Storage/pending-action';

interface ActionTarget {
  table: ObservedTable;
  recordId: string;
  isCreate: boolean;
  /** Another record, which must exist on the server first. */
  referencedId?: string | null;
}

function getTarget({ kind, payload }: ActionInput): ActionTarget {
  switch (kind) {
    case 'contactCreate':
    case 'contactEdit':
      return { table: 'contacts', recordId: payload.contactId, isCreate: kind === 'contactCreate' };
    case 'note':
      return {
        table: 'notes',
        recordId: payload.noteId,
        isCreate: true,
        referencedId: payload.contactId,
      };
    case 'task':
      return {
        table: 'tasks',
        recordId: payload.taskId,
        isCreate: payload.isNew,
        referencedId: payload.fields.contactId,
      };
    case 'checkIn':
    case 'checkInUndo':
      return { table: 'registrations', recordId: payload.registrationId, isCreate: false };
    case 'walkUp':
      return {
        table: 'registrations',
        recordId: payload.registrationId,
        isCreate: true,
        referencedId: payload.fields.contactId,
      };
    case 'raffleDraw':
      return {
        table: 'raffle_draws',
        recordId: payload.drawId,
        isCreate: true,
        referencedId: payload.registrationId,
      };
  }
}

/** Returns the tables whose reads change when `action` is stored, changed or deleted. */
export function getAffectedTables(action: ActionInput): ObservedTable[] {
  return ['pending_actions', getTarget(action).table];
}

/** Returns whether both write one record, or `action` refers to one that `earlierAction` creates. */
export function dependsOnAction(action: ActionInput, earlierAction: ActionInput): boolean {
  const { recordId, referencedId } = getTarget(action);
  const earlier = getTarget(earlierAction);
  return recordId === earlier.recordId || (earlier.isCreate && referencedId === earlier.recordId);
}

/** Returns the actions in `queue` that can never succeed without the record that `action` creates. */
export function findDependentActions(
  action: PendingAction,
  queue: PendingAction[],
): PendingAction[] {
  const chain = [action];
  for (const candidate of queue.slice(queue.findIndex(({ id }) => id === action.id) + 1)) {
    if (chain.some(earlier => getTarget(earlier).isCreate && dependsOnAction(candidate, earlier))) {
      chain.push(candidate);
    }
  }
  return chain.slice(1);
}
