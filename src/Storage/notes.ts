import type { Note, StaffUser } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { listPendingActions } from './pending-actions';

export interface LocalNote extends Note {
  isPending: boolean;
}

/** Returns the contact's notes, newest first. `staffUser` is the author of the pending ones. */
export async function readContactNotes(
  executor: SqlExecutor,
  contactId: string,
  staffUser: StaffUser,
): Promise<LocalNote[]> {
  const actions = await listPendingActions(executor, ['note']);
  const cachedNotes = await selectRecords<Note>(executor, 'notes', 'WHERE contact_id = ?', [
    contactId,
  ]);
  const cachedIds = new Set(cachedNotes.map(note => note.id));
  const pendingNotes = actions
    .filter(({ payload }) => payload.contactId === contactId && !cachedIds.has(payload.noteId))
    .map(({ payload, createdAt }) => ({
      id: payload.noteId,
      contactId,
      authorId: staffUser.id,
      authorName: staffUser.displayName,
      body: payload.body,
      createdAt,
      isPending: true,
    }));
  return [...cachedNotes.map(note => ({ ...note, isPending: false })), ...pendingNotes]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse();
}
