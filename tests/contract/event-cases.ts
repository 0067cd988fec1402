import { createRaffleDraw, type RegistrationStatus } from '../../src/Api/generated';
import {
  zCheckInConflict,
  zEvent,
  zRaffleDraw,
  zRegistration,
  zRegistrationChanges,
} from '../../src/Api/generated/zod.gen';
import type { Connection } from './backends';
import {
  buildError,
  buildOneItemList,
  type ContractCase,
  NOT_FOUND,
  UNKNOWN_ID,
} from './contract-case';

/** Adds an event with one registration, and returns the ids of both. */
async function addAttendee({ tenant }: Connection, status: RegistrationStatus) {
  const event = await tenant.addEvent();
  const registration = await tenant.addRegistration({ eventId: event.id, status });
  return { eventId: event.id, registrationId: registration.id };
}

async function arrangeCheckIn(connection: Connection, status: RegistrationStatus) {
  const { registrationId } = await addAttendee(connection, status);
  return { path: { id: registrationId } };
}

async function arrangeWalkUp({ tenant }: Connection, priceCents: number) {
  const { id, ticketTypes } = await tenant.addEvent({ ticketTypes: [{ priceCents }] });
  return { path: { id }, body: { name: 'Omar Bashir', ticketTypeId: ticketTypes[0].id } };
}

export const EVENT_CASES: ContractCase[] = [
  {
    operationId: 'listEvents',
    condition: 'an event with one checked-in attendee',
    async arrangeRequest(connection) {
      await addAttendee(connection, 'checked_in');
    },
    expected: {
      ...buildOneItemList(zEvent),
      fields: { items: [{ registeredCount: 1, checkedInCount: 1 }] },
    },
  },
  {
    operationId: 'listRegistrationChanges',
    condition: 'the first page',
    async arrangeRequest(connection) {
      const { eventId } = await addAttendee(connection, 'registered');
      return { path: { id: eventId } };
    },
    expected: {
      status: 200,
      schema: zRegistrationChanges,
      fields: { items: [{ status: 'registered' }], hasMore: false },
    },
  },
  {
    operationId: 'listRegistrationChanges',
    condition: 'an unknown event',
    arrangeRequest: () => ({ path: { id: UNKNOWN_ID } }),
    expected: NOT_FOUND,
  },
  {
    operationId: 'checkInRegistration',
    condition: 'status registered',
    arrangeRequest: connection => arrangeCheckIn(connection, 'registered'),
    expected: {
      status: 200,
      schema: zRegistration,
      fields: { status: 'checked_in', checkedInByName: 'Dana Whitfield' },
    },
  },
  {
    operationId: 'checkInRegistration',
    condition: 'status checked_in',
    arrangeRequest: connection => arrangeCheckIn(connection, 'checked_in'),
    expected: buildError(409, 'already_checked_in', zCheckInConflict),
  },
  {
    operationId: 'checkInRegistration',
    condition: 'status cancelled',
    arrangeRequest: connection => arrangeCheckIn(connection, 'cancelled'),
    expected: buildError(409, 'registration_cancelled', zCheckInConflict),
  },
  {
    operationId: 'checkInRegistration',
    condition: 'status pending_payment',
    arrangeRequest: connection => arrangeCheckIn(connection, 'pending_payment'),
    expected: buildError(409, 'payment_required', zCheckInConflict),
  },
  {
    operationId: 'undoCheckIn',
    condition: 'status checked_in',
    arrangeRequest: connection => arrangeCheckIn(connection, 'checked_in'),
    expected: {
      status: 200,
      schema: zRegistration,
      fields: { status: 'registered', checkedInAt: null },
    },
  },
  {
    operationId: 'undoCheckIn',
    condition: 'the checkInId of another check-in',
    async arrangeRequest(connection) {
      const { path } = await arrangeCheckIn(connection, 'checked_in');
      return { path, query: { checkInId: UNKNOWN_ID } };
    },
    expected: { status: 200, schema: zRegistration, fields: { status: 'checked_in' } },
  },
  {
    operationId: 'createWalkUp',
    condition: 'a free ticket',
    arrangeRequest: connection => arrangeWalkUp(connection, 0),
    expected: {
      status: 201,
      schema: zRegistration,
      fields: { status: 'checked_in', walkUp: true },
    },
  },
  {
    operationId: 'createWalkUp',
    condition: 'a priced ticket',
    arrangeRequest: connection => arrangeWalkUp(connection, 2500),
    expected: { status: 201, schema: zRegistration, fields: { status: 'pending_payment' } },
  },
  {
    operationId: 'createWalkUp',
    condition: 'a priced ticket in a tenant without payments',
    tenantFields: { paymentsEnabled: false },
    arrangeRequest: connection => arrangeWalkUp(connection, 2500),
    expected: buildError(403, 'payments_disabled'),
  },
  {
    operationId: 'createRaffleDraw',
    condition: 'a checked-in attendee',
    arrangeRequest: async connection => ({ body: await addAttendee(connection, 'checked_in') }),
    expected: { status: 201, schema: zRaffleDraw },
  },
  {
    operationId: 'createRaffleDraw',
    condition: 'an excluded previous winner',
    async arrangeRequest(connection) {
      const body = await addAttendee(connection, 'checked_in');
      await createRaffleDraw({ client: connection.client, body });
      return { body: { ...body, excludePreviousWinners: true } };
    },
    expected: buildError(409, 'not_eligible'),
  },
  {
    operationId: 'createRaffleDraw',
    condition: 'an offline draw of an attendee who is not checked in',
    async arrangeRequest(connection) {
      const body = await addAttendee(connection, 'registered');
      return { body: { ...body, isOfflineDraw: true } };
    },
    expected: { status: 201, schema: zRaffleDraw },
  },
  {
    operationId: 'listRaffleDraws',
    condition: 'an event with one draw',
    async arrangeRequest(connection) {
      const body = await addAttendee(connection, 'checked_in');
      await createRaffleDraw({ client: connection.client, body });
      return { path: { id: body.eventId } };
    },
    expected: buildOneItemList(zRaffleDraw),
  },
];
