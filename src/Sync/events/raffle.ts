import { classifyFailure } from '../../Api/failure';
import { createRaffleDraw, type NewRaffleDraw } from '../../Api/generated';
import {
  listEligibleIds,
  type RaffleEntrant,
  type RaffleOptions,
} from '../../Storage/raffle-draws';
import { getAttendee } from '../../Storage/registrations';
import { buildRaffleDraw } from '../action-builders';
import { storeRecords } from '../cache-updates';
import { downloadRaffleDraws, downloadRegistrations } from '../event-downloads';
import type { EventSession } from './event-session';
import { selectRandomIndex } from './random-index';

/** How long a draw waits for the sync, and then for the server to store the winner. */
const RAFFLE_TIMEOUT_MS = 4000;

export interface DrawResult {
  drawId: string;
  winner: RaffleEntrant;
  /** True if the server did not confirm the winner, so the draw was queued. */
  isOfflineDraw: boolean;
}

async function syncEvent(session: EventSession, eventId: string): Promise<'synced'> {
  await session.queue.replayActions();
  await Promise.all([
    downloadRegistrations(session, eventId),
    downloadRaffleDraws(session, eventId),
  ]);
  return 'synced';
}

async function sendDraw(
  session: EventSession,
  body: NewRaffleDraw,
): Promise<'stored' | 'notEligible'> {
  try {
    const headers = { 'Idempotency-Key': body.id };
    const { data: draw } = await createRaffleDraw({ client: session.client, headers, body });
    await storeRecords(session, { raffle_draws: [draw] });
    return 'stored';
  } catch (error) {
    const failure = classifyFailure(error);
    if (failure.kind === 'response' && failure.code === 'not_eligible') {
      return 'notEligible';
    }
    throw error;
  }
}

/** Resolves once the draw is stored on the server or in the queue, or to null if nobody is eligible. */
export async function drawWinner(
  session: EventSession,
  options: RaffleOptions,
): Promise<DrawResult | null> {
  const { queue, reachability } = session;
  const rejectedIds = new Set<string>();
  for (;;) {
    const sync = syncEvent(session, options.eventId);
    const isSynced = (await reachability.waitForResponse(sync, RAFFLE_TIMEOUT_MS)) !== null;
    const eligibleIds = (await listEligibleIds(session, options)).filter(
      id => !rejectedIds.has(id),
    );
    const winnerId =
      eligibleIds.length > 0 ? eligibleIds[selectRandomIndex(eligibleIds.length)] : undefined;
    if (winnerId === undefined) {
      return null;
    }

    const winner = await getAttendee(session, winnerId);
    const action = buildRaffleDraw(winner);
    const { drawId } = action.payload;
    const draw = { ...options, id: drawId, registrationId: winner.id };
    const outcome = isSynced
      ? await reachability.waitForResponse(sendDraw(session, draw), RAFFLE_TIMEOUT_MS)
      : null;
    if (outcome === 'notEligible') {
      rejectedIds.add(winner.id);
      continue;
    }
    if (outcome === null) {
      // The key is that of `sendDraw`, whose request the server may have stored.
      await queue.enqueue(action, drawId);
    }
    return { drawId, winner, isOfflineDraw: outcome === null };
  }
}
