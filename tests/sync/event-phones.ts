import * as Api from '../../src/Api/generated';
import { searchAttendees } from '../../src/Storage/attendee-search';
import { readEvent } from '../../src/Storage/events';
import { FIRST_PAGE_CURSOR } from '../../src/Storage/page-cursor';
import { buildWalkUp } from '../../src/Sync/action-builders';
import { checkInByCode } from '../../src/Sync/events/check-in';
import { createTestTenant } from '../support/fake-tenant';
import type { EventFields } from '../support/record-factories';
import { createServerTenant } from '../support/server-tenant';
import { createServerPhone } from '../support/test-phones';
import { type SimulatedPhone, startPhone, startPhoneOnFakeBackend } from './simulated-phone';

export const CHECK_IN_ROUTE = /^POST .*check-in$/;

/** Stops the app's clock and timers, so that a slow machine cannot miss a decision timeout. */
export function freezeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** Starts a phone on a fake backend that has one event with `registrationFieldSets`. */
export async function startPhoneAtEvent(
  registrationFieldSets: Partial<Api.Registration>[],
  tenant = createTestTenant(),
) {
  const event = tenant.addEvent();
  const registrations = registrationFieldSets.map(fields =>
    tenant.addRegistration({ eventId: event.id, ...fields }),
  );
  return { ...(await startPhoneOnFakeBackend(tenant)), event, registrations };
}

/** Starts the phones of Dana Whitfield and Chris Wu at one event on the real server. */
export async function startServerPhonesAtEvent(
  registrationFieldSets: Partial<Api.Registration>[],
  eventFields?: EventFields,
) {
  const tenant = await createServerTenant();
  const event = await tenant.addEvent(eventFields);
  const registrations = await tenant.addRegistrations(event.id, registrationFieldSets);
  const request = { client: tenant.client, path: { id: event.id } };

  async function startColleaguePhone(displayName: string) {
    const { credentials } = await tenant.signInColleague(displayName);
    return startPhone(createServerPhone(), credentials);
  }

  return {
    tenant,
    event,
    registrations,
    phone: await startPhone(createServerPhone(), tenant.credentials),
    otherPhone: await startColleaguePhone('Chris Wu'),
    startColleaguePhone,
    fetchRegistrations: async () => (await Api.listRegistrationChanges(request)).data.items,
    fetchDraws: async () => (await Api.listRaffleDraws(request)).data.items,
  };
}

/** Returns a walk-up action for the event's first ticket type. */
export function buildEventWalkUp(event: Api.Event) {
  return buildWalkUp(event.id, {
    name: 'Nora Bailey',
    company: 'Bailey Law',
    email: '',
    contactId: null,
    ticketTypeId: event.ticketTypes[0].id,
  });
}

export function scanCode(phone: SimulatedPhone, event: Api.Event, code: string) {
  return checkInByCode(phone.session, { eventId: event.id, code });
}

export async function readCounts(phone: SimulatedPhone, event: Api.Event) {
  const { checkedInCount, registeredCount } = await readEvent(phone.session.database, event.id);
  return { checkedInCount, registeredCount };
}

export function readAttendeePage(
  phone: SimulatedPhone,
  event: Api.Event,
  query = '',
  cursor = FIRST_PAGE_CURSOR,
) {
  return searchAttendees(phone.session, { eventId: event.id, query }, cursor);
}

/** Advances the timers by `elapsedMs`, then returns the value of `promise`, or `'pending'`. */
export async function getValueAfter<Value>(promise: Promise<Value>, elapsedMs: number) {
  let value: Value | 'pending' = 'pending';
  void promise.then(result => (value = result));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return value;
}
