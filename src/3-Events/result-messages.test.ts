import { buildEvent, buildRegistration } from '../../tests/support/record-factories';
import { buildResultMessage } from './result-messages';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12, 0) });

function buildAdmissionMessage({ ticketName = 'Member', alerts = [] }) {
  const { ticketTypes } = buildEvent({ ticketTypes: [{ name: ticketName }] });
  const attendee = buildRegistration({ company: 'Acme Tool', ticketTypeId: ticketTypes[0].id });
  return buildResultMessage({ kind: 'admitted', attendee, alerts }, ticketTypes);
}

function buildRefusalMessage(fields) {
  return buildResultMessage({ kind: 'refused', attendee: buildRegistration(fields) }, []);
}

test.each([
  ['Member', 'Acme Tool · Member ticket'],
  ['VIP Ticket', 'Acme Tool · VIP Ticket'],
])('describes an admission with ticket type %s as %s', (ticketName, expectedDetail) => {
  expect(buildAdmissionMessage({ ticketName }).detail).toBe(expectedDetail);
});

test.each([
  ['Lapsed', null, true, 0],
  ['Balance $350.00', null, false, 35_000],
  ['Lapsed · balance $350.00', null, true, 35_000],
  ['Balance $25.00', 'Acme Tool', false, 2500],
  ['Acme Holdings · Lapsed · balance $350.00', 'Acme Holdings', true, 35_000],
])('formats the alert %s', (expectedText, organizationName, isLapsed, balanceCents) => {
  const alerts = [{ contactId: 'contact', organizationName, isLapsed, balanceCents }];

  expect(buildAdmissionMessage({ alerts }).alerts).toEqual([
    { contactId: 'contact', text: expectedText },
  ]);
});

test('names the time and staff user of a duplicate', () => {
  const checkedInAt = new Date(2027, 0, 8, 10, 42).toISOString();

  expect(buildRefusalMessage({ status: 'checked_in', checkedInAt })).toMatchObject({
    tone: 'duplicate',
    detail: 'Already checked in at 10:42 AM by Dana Whitfield',
  });
});

test('adds the date of a duplicate from another day', () => {
  const checkedInAt = new Date(2027, 0, 7, 10, 42).toISOString();

  expect(buildRefusalMessage({ status: 'checked_in', checkedInAt }).detail).toBe(
    'Already checked in at 10:42 AM by Dana Whitfield on Jan 7',
  );
});

test.each([
  ['cancelled', 'Registration cancelled'],
  ['pending_payment', 'Ticket not paid yet'],
])('refuses status %s with "%s"', (status, detail) => {
  expect(buildRefusalMessage({ status })).toMatchObject({ tone: 'refusal', detail });
});

test('gives the age of a stale list with an unknown code', () => {
  const listUpdatedAt = new Date(2027, 0, 7, 17, 5).toISOString();

  expect(
    buildResultMessage({ kind: 'unknownCode', isListStale: true, listUpdatedAt }, []),
  ).toMatchObject({
    title: 'Code not found for this event',
    detail: 'Offline. List last updated: Yesterday, 5:05 PM',
  });
});

test('does not report a code as not found before the first download completes', () => {
  const result = { kind: 'unknownCode', isListStale: true, listUpdatedAt: null };

  expect(buildResultMessage(result, []).title).toBe("Can't check this code yet");
});
