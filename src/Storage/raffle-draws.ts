import type { RaffleDraw } from '../Api/generated';
import { ATTENDEE_ACTIONS } from './attendee-actions';
import { selectRecords } from './cached-records';
import { listPendingActions } from './pending-actions';
import { type Attendee, getAttendeesById, type UserCache } from './registrations';

export interface RaffleOptions {
  eventId: string;
  excludePreviousWinners: boolean;
}

export type RaffleEntrant = Pick<Attendee, 'id' | 'name' | 'company'>;

type Draw = Pick<RaffleDraw, 'id' | 'registrationId' | 'drawnAt'>;

/** `id` identifies the draw: without exclusion, one attendee can win several. */
export type RaffleWinner = Draw & Pick<Attendee, 'name' | 'company'>;

export interface Raffle {
  eligibleCount: number;
  /** From every phone, newest first. */
  winners: RaffleWinner[];
}

/** Returns the event's cached and pending draws, newest first. */
async function listDraws({ database }: UserCache, eventId: string): Promise<Draw[]> {
  const actions = await listPendingActions(database, ['raffleDraw']);
  const pendingDraws = actions
    .filter(({ payload }) => payload.eventId === eventId)
    .map(({ payload, createdAt }) => ({
      id: payload.drawId,
      registrationId: payload.registrationId,
      drawnAt: createdAt,
    }));
  const cachedDraws = await selectRecords<Draw>(database, 'raffle_draws', 'WHERE event_id = ?', [
    eventId,
  ]);
  const drawsById = new Map([...pendingDraws, ...cachedDraws].map(draw => [draw.id, draw]));
  return [...drawsById.values()].sort(
    (first, second) => Date.parse(second.drawnAt) - Date.parse(first.drawnAt),
  );
}

async function listWinners(cache: UserCache, eventId: string): Promise<RaffleWinner[]> {
  const draws = await listDraws(cache, eventId);
  const attendeesById = await getAttendeesById(
    cache,
    draws.map(draw => draw.registrationId),
  );
  return draws.flatMap(draw => {
    // A draw can be downloaded before the registration that it names.
    const attendee = attendeesById.get(draw.registrationId);
    return attendee ? { ...draw, name: attendee.name, company: attendee.company } : [];
  });
}

/** Returns the registration ids of the attendees who can win the next draw. */
export async function listEligibleIds(
  cache: UserCache,
  { eventId, excludePreviousWinners }: RaffleOptions,
): Promise<string[]> {
  const excludedDraws = excludePreviousWinners ? await listDraws(cache, eventId) : [];
  const changedIds = `SELECT registration_id FROM ${ATTENDEE_ACTIONS} WHERE event_id = ? AND is_effective`;
  const rows = await cache.database.execute<{ id: string }>(
    `SELECT id FROM registrations WHERE event_id = ? AND status = 'checked_in'
     UNION ${changedIds} AND new_status = 'checked_in'
     EXCEPT ${changedIds} AND new_status = 'registered'
     EXCEPT SELECT value FROM json_each(?)`,
    [eventId, eventId, eventId, JSON.stringify(excludedDraws.map(draw => draw.registrationId))],
  );
  return rows.map(row => row.id);
}

export async function readRaffle(cache: UserCache, options: RaffleOptions): Promise<Raffle> {
  const eligibleIds = await listEligibleIds(cache, options);
  return { eligibleCount: eligibleIds.length, winners: await listWinners(cache, options.eventId) };
}
