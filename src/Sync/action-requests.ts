import type { ApiClient } from '../Api/client';
import {
  checkInRegistration,
  createContact,
  createNote,
  createRaffleDraw,
  createTask,
  createWalkUp,
  undoCheckIn,
  updateContact,
  updateTask,
} from '../Api/generated';
import type { PendingAction } from '../Storage/pending-action';
import type { RecordsByTable } from '../Storage/save-records';

/** Sends the request that performs `action`, and returns the record in the response. */
export async function sendActionRequest(
  client: ApiClient,
  action: PendingAction,
): Promise<RecordsByTable> {
  const request = { client, headers: { 'Idempotency-Key': action.id } };
  // The server subtracts this from its own time, so the phone's clock may be wrong.
  const elapsedMs = Math.max(0, Date.now() - Date.parse(action.createdAt));
  const { kind, payload } = action;
  switch (kind) {
    case 'contactCreate': {
      const body = { id: payload.contactId, ...payload.fields };
      return { contacts: [(await createContact({ ...request, body })).data] };
    }
    case 'contactEdit': {
      const path = { id: payload.contactId };
      const body = { ...payload.changes, updatedAt: payload.updatedAt };
      return { contacts: [(await updateContact({ ...request, path, body })).data] };
    }
    case 'note': {
      const { noteId, ...fields } = payload;
      const body = { id: noteId, ...fields, elapsedMs };
      return { notes: [(await createNote({ ...request, body })).data] };
    }
    case 'task': {
      const { data } = payload.isNew
        ? await createTask({ ...request, body: { id: payload.taskId, ...payload.fields } })
        : await updateTask({ ...request, path: { id: payload.taskId }, body: payload.fields });
      return { tasks: [data] };
    }
    case 'checkIn': {
      const path = { id: payload.registrationId };
      const body = { checkInId: payload.checkInId, elapsedMs };
      return { registrations: [(await checkInRegistration({ ...request, path, body })).data] };
    }
    case 'checkInUndo': {
      const path = { id: payload.registrationId };
      const query = { checkInId: payload.checkInId };
      return { registrations: [(await undoCheckIn({ ...request, path, query })).data] };
    }
    case 'walkUp': {
      const path = { id: payload.eventId };
      const body = { id: payload.registrationId, ...payload.fields, elapsedMs };
      return { registrations: [(await createWalkUp({ ...request, path, body })).data] };
    }
    case 'raffleDraw': {
      const { drawId, eventId, registrationId } = payload;
      const body = { id: drawId, eventId, registrationId, isOfflineDraw: true, elapsedMs };
      return { raffle_draws: [(await createRaffleDraw({ ...request, body })).data] };
    }
  }
}
