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

/** The actions that a replay has not completed. Later actions that depend on one must wait. */
export class BlockedActions {
  private readonly writtenIds = new Set<string>();
  private readonly createdIds = new Set<string>();

  addAction(action: ActionInput): void {
    const { recordId, isCreate } = getTarget(action);
    this.writtenIds.add(recordId);
    if (isCreate) {
      this.createdIds.add(recordId);
    }
  }

  /** Returns whether one of them writes the record of `action`, or creates one that it refers to. */
  blocksAction(action: ActionInput): boolean {
    const { recordId, referencedId } = getTarget(action);
    return this.writtenIds.has(recordId) || (!!referencedId && this.createdIds.has(referencedId));
  }
}

/** Returns the actions in `queue` that can never succeed without the record that `action` creates. */
export function findDependentActions(
  action: PendingAction,
  queue: PendingAction[],
): PendingAction[] {
  if (!getTarget(action).isCreate) {
    return [];
  }
  const creations = new BlockedActions();
  creations.addAction(action);
  const dependentActions: PendingAction[] = [];
  for (const candidate of queue.slice(queue.findIndex(({ id }) => id === action.id) + 1)) {
    if (creations.blocksAction(candidate)) {
      dependentActions.push(candidate);
      if (getTarget(candidate).isCreate) {
        creations.addAction(candidate);
      }
    }
  }
  return dependentActions;
}
