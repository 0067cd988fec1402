import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import { zNewCheckIn, zNewRaffleDraw, zNewWalkUp } from '../../src/Api/generated/zod.gen';
import { defineRoute, type RouteContext, RouteError } from './routing';
import {
  advanceClock,
  getActionTime,
  getRecord,
  insertRecord,
  readChangeFeed,
  type StoredEvent,
  type TenantRecords,
  updateRecord,
} from './tenant-records';

const DAY_MS = 24 * 60 * 60 * 1000;

const CHECK_IN_ERROR_CODES = {
  checked_in: 'already_checked_in',
  cancelled: 'registration_cancelled',
  pending_payment: 'payment_required',
} as const;

const NO_CHECK_IN = {
  checkInId: null,
  checkedInAt: null,
  checkedInBy: null,
  checkedInByName: null,
};

export function markCheckedIn(
  { records, staffUser }: RouteContext,
  registrationId: string,
  { checkInId = generateUuid(), elapsedMs }: Api.NewCheckIn = {},
): Api.Registration {
  return updateRecord(records.registrations, registrationId, {
    status: 'checked_in',
    checkInId,
    checkedInAt: getActionTime(elapsedMs),
    checkedInBy: staffUser.id,
    checkedInByName: staffUser.displayName,
    updatedAt: advanceClock(records),
  });
}

function listRegistrations(records: TenantRecords, event: StoredEvent): Api.Registration[] {
  return records.registrations.filter(registration => registration.eventId === event.id);
}

function addEventCounts(records: TenantRecords, event: StoredEvent): Api.Event {
  const statuses = listRegistrations(records, event).map(({ status }) => status);
  const checkedInCount = statuses.filter(status => status === 'checked_in').length;
  const notArrivedCount = statuses.filter(status => status === 'registered').length;
  return { ...event, checkedInCount, registeredCount: checkedInCount + notArrivedCount };
}

function isEligible(records: TenantRecords, draw: Api.NewRaffleDraw): boolean {
  const { id, status } = getRecord(records.registrations, draw.registrationId);
  const hasWon = records.raffleDraws.some(
    stored => stored.registrationId === id && stored.id !== draw.id,
  );
  return status === 'checked_in' && !(draw.excludePreviousWinners && hasWon);
}

export const eventRoutes = [
  defineRoute<Api.ListEventsResponse>('GET /events', 200, ({ records }) => ({
    items: records.events
      .filter(event => Date.parse(event.startsAt) >= Date.now() - DAY_MS)
      .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt))
      .map(event => addEventCounts(records, event)),
  })),

  defineRoute<Api.RegistrationChanges>(
    'GET /events/{id}/registrations',
    200,
    ({ records, id, query }) =>
      readChangeFeed(listRegistrations(records, getRecord(records.events, id)), query.cursor),
  ),

  defineRoute<Api.Registration>('POST /registrations/{id}/check-in', 200, context => {
    const checkIn = zNewCheckIn.parse(context.body ?? {});
    const registration = getRecord(context.records.registrations, context.id);
    if (registration.status === 'registered') {
      return markCheckedIn(context, registration.id, checkIn);
    }
    if (registration.checkInId === checkIn.checkInId) {
      return registration;
    }
    throw new RouteError(409, CHECK_IN_ERROR_CODES[registration.status], { registration });
  }),

  defineRoute<Api.Registration>(
    'DELETE /registrations/{id}/check-in',
    200,
    ({ records, id, query }) => {
      const registration = getRecord(records.registrations, id);
      const { checkInId = registration.checkInId } = query;
      if (registration.status !== 'checked_in' || checkInId !== registration.checkInId) {
        return registration;
      }
      return updateRecord(records.registrations, id, {
        status: 'registered',
        ...NO_CHECK_IN,
        updatedAt: advanceClock(records),
      });
    },
  ),

  defineRoute<Api.Registration>('POST /events/{id}/walk-ups', 201, context => {
    const { records } = context;
    const { id = generateUuid(), elapsedMs, ...fields } = zNewWalkUp.parse(context.body);
    const event = getRecord(records.events, context.id);
    const { priceCents } = getRecord(event.ticketTypes, fields.ticketTypeId);
    if (priceCents === null) {
      throw new RouteError(400, 'validation_failed', { field: 'ticketTypeId' });
    }
    if (priceCents > 0 && !records.tenant.paymentsEnabled) {
      throw new RouteError(403, 'payments_disabled');
    }
    const registration = insertRecord(records.registrations, {
      id,
      eventId: event.id,
      contactId: null,
      company: null,
      email: null,
      ...fields,
      qrCode: generateUuid(),
      status: 'pending_payment',
      ...NO_CHECK_IN,
      walkUp: true,
      updatedAt: advanceClock(records),
    });
    return priceCents > 0 ? registration : markCheckedIn(context, id, { checkInId: id, elapsedMs });
  }),

  defineRoute<Api.ListRaffleDrawsResponse>(
    'GET /events/{id}/raffle-draws',
    200,
    ({ records, id }) => {
      const event = getRecord(records.events, id);
      return { items: records.raffleDraws.filter(draw => draw.eventId === event.id).reverse() };
    },
  ),

  defineRoute<Api.RaffleDraw>('POST /raffle-draws', 201, ({ records, staffUser, body }) => {
    const draw = zNewRaffleDraw.parse(body);
    if (!isEligible(records, draw) && !draw.isOfflineDraw) {
      throw new RouteError(409, 'not_eligible');
    }
    return insertRecord(records.raffleDraws, {
      id: draw.id ?? generateUuid(),
      eventId: getRecord(records.events, draw.eventId).id,
      registrationId: draw.registrationId,
      drawnAt: getActionTime(draw.elapsedMs),
      drawnBy: staffUser.id,
    });
  }),
];
