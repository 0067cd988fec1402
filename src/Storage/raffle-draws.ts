import type { RaffleDraw } from '../Api/generated';
import { queryAttendees } from './attendee-search';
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

/** Selects `columns` from the attendees who are eligible for the next draw. */
async function selectEntrants<Row>(
  cache: UserCache,
  { eventId, excludePreviousWinners }: RaffleOptions,
  columns: string,
): Promise<Row[]> {
  const excludedDraws = excludePreviousWinners ? await listDraws(cache, eventId) : [];
  return queryAttendees<Row>(
    cache,
    eventId,
    `SELECT ${columns} FROM attendees
     WHERE status = 'checked_in' AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(excludedDraws.map(draw => draw.registrationId))],
  );
}

export function listRaffleEntrants(
  cache: UserCache,
  options: RaffleOptions,
): Promise<RaffleEntrant[]> {
  return selectEntrants(
    cache,
    options,
    "id, record ->> 'name' AS name, record ->> 'company' AS company",
  );
}

export async function readRaffle(cache: UserCache, options: RaffleOptions): Promise<Raffle> {
  const [row] = await selectEntrants<{ rowCount: number }>(cache, options, 'count(*) AS rowCount');
  return { eligibleCount: row?.rowCount ?? 0, winners: await listWinners(cache, options.eventId) };
}
