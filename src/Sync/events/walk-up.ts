import { createWalkUp, type RegistrationStatus } from '../../Api/generated';
import type { buildWalkUp } from '../action-builders';
import { storeRecords } from '../cache-updates';
import type { EventSession } from './event-session';

export interface WalkUpRequest {
  /** A retry passes the same action, so that a lost response cannot register the walk-up twice. */
  action: ReturnType<typeof buildWalkUp>;
  priceCents: number;
}

/**
 * Queues a free walk-up. A priced one is sent at once, because its payment refers to the
 * registration on the server. Resolves to the registration's status.
 */
export async function registerWalkUp(
  session: EventSession,
  { action, priceCents }: WalkUpRequest,
): Promise<RegistrationStatus> {
  const { eventId, registrationId, fields } = action.payload;
  if (priceCents === 0) {
    await session.queue.enqueue(action);
    return 'checked_in';
  }
  const { data: registration } = await createWalkUp({
    client: session.client,
    headers: { 'Idempotency-Key': registrationId },
    path: { id: eventId },
    body: { id: registrationId, ...fields },
  });
  await storeRecords(session, { registrations: [registration] });
  return registration.status;
}
