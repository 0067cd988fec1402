import { fireEvent, screen } from '@testing-library/react-native';

import { getResultCard, OFFLINE, openCheckIn } from '../../tests/support/event-actions';
import { showKeyboard } from '../../tests/support/keyboard';
import { advanceTime } from '../../tests/support/render-app';
import { fillField, openTab, pressButton } from '../../tests/support/screen-actions';
import * as rowCard from '../Components/RowCard';
import * as registrationQueries from '../Storage/registrations';

const FEED_ROUTE = /^GET .*registrations$/;
const ACME_ATTENDEES = [
  { name: 'Erin Doyle', company: 'Acme Tool' },
  { name: 'Marcus Lee', company: 'Acme Tool', qrCode: 'A' },
];
const NEXT_WEEK = { startsAt: new Date(2027, 0, 15, 12, 0).toISOString() };

const rowContentSpy = jest.spyOn(rowCard, 'RowContent');

/** Returns the distinct titles of the rows that render during `action`. */
async function listRenderedRows(action) {
  rowContentSpy.mockClear();
  await action();
  await advanceTime(0);
  return [...new Set(rowContentSpy.mock.calls.map(([props]) => props.title))];
}

function buildGuests(guestCount) {
  return Array.from({ length: guestCount }, (_, index) => ({
    name: `Guest ${10_000 + index}`,
    qrCode: `TICKET-${index}`,
  }));
}

function getGuestRows() {
  return screen.getAllByText(/^Guest \d+$/);
}

/** FlashList's Jest setup makes each row 100 points high. */
async function scrollToOffsets(...offsets) {
  for (const offset of offsets) {
    fireEvent.scroll(getGuestRows()[0], { nativeEvent: { contentOffset: { x: 0, y: offset } } });
    await advanceTime(500);
  }
}

test('checks in with one press while the keyboard hides the camera', async () => {
  await openCheckIn(ACME_ATTENDEES);
  showKeyboard();

  await pressButton('Marcus Lee');

  expect(await screen.findByText('Marcus Lee checked in')).toBeVisible();
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});

test('treats a double tap as one check-in', async () => {
  await openCheckIn(ACME_ATTENDEES);

  await pressButton('Marcus Lee');
  await pressButton('Marcus Lee');

  expect(getResultCard().getByText('Marcus Lee checked in')).toBeVisible();
});

test('marks an offline check-in as waiting to sync', async () => {
  await openCheckIn(ACME_ATTENDEES, OFFLINE);

  await pressButton('Marcus Lee');

  expect(await screen.findByRole('button', { name: 'Waiting to sync' })).toHaveTextContent(
    /Marcus Lee/,
  );
});

test('starts a walk-up with the capitalized text of a search without matches', async () => {
  await openCheckIn(ACME_ATTENDEES);

  await fillField('Search attendees', 'nora bailey');
  await pressButton('Register a walk-up');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Nora Bailey');
});

test("downloads a later event's attendees when it is opened", async () => {
  await openCheckIn(ACME_ATTENDEES, { eventFields: NEXT_WEEK });

  expect(await screen.findByText('Erin Doyle')).toBeVisible();
});

test("asks for a connection when a later event's attendees are not cached", async () => {
  await openCheckIn(ACME_ATTENDEES, { eventFields: NEXT_WEEK, ...OFFLINE });

  expect(await screen.findByText('No attendee list yet')).toBeVisible();
});

test('loads the next page when the end is reached during a refetch', async () => {
  const { tenant, registrations } = await openCheckIn(buildGuests(100));
  const readSpy = jest
    .spyOn(registrationQueries, 'listPendingWalkUps')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000, [])));
  tenant.updateRegistration(registrations[99].id, { status: 'checked_in' });
  await advanceTime(5000);
  readSpy.mockRestore();

  await scrollToOffsets(2000, 4000);
  await advanceTime(2000);
  await scrollToOffsets(6000);

  expect(screen.getByText('Guest 10060')).toBeOnTheScreen();
});

describe('polling', () => {
  test("counts another phone's check-in within 5 seconds", async () => {
    const { tenant, registrations } = await openCheckIn(ACME_ATTENDEES);
    tenant.updateRegistration(registrations[0].id, { status: 'checked_in' });

    await advanceTime(5000);

    expect(screen.getByText('1 of 2 checked in')).toBeVisible();
  });

  test('stops while the screen is not focused', async () => {
    const { phone } = await openCheckIn([]);
    await openTab('Tasks');
    const requestCount = phone.network.getRequests(FEED_ROUTE).length;

    await advanceTime(20_000);

    expect(phone.network.getRequests(FEED_ROUTE)).toHaveLength(requestCount);
  });
});

describe('rendering', () => {
  test('a poll without changes renders no row', async () => {
    await openCheckIn(ACME_ATTENDEES);

    expect(await listRenderedRows(() => advanceTime(15_000))).toEqual([]);
  });

  test('a keystroke that keeps the same matches renders no row', async () => {
    const { user } = await openCheckIn(ACME_ATTENDEES);
    const searchField = screen.getByLabelText('Search attendees');

    expect(await listRenderedRows(() => user.type(searchField, 'acme'))).toEqual([]);
  });

  test("a check-in renders no other attendee's row", async () => {
    const { scanCode } = await openCheckIn(ACME_ATTENDEES);

    const renderedRows = await listRenderedRows(() => scanCode('A'));

    expect(renderedRows).toContain('Marcus Lee');
    expect(renderedRows).not.toContain('Erin Doyle');
  });

  async function countMountedRows(registrationCount) {
    const { scanCode } = await openCheckIn(buildGuests(registrationCount));
    const openedCount = getGuestRows().length;

    await scrollToOffsets(2000, 4000, 6000);
    expect(screen.getByText('Guest 10060')).toBeOnTheScreen();
    const scrolledCount = getGuestRows().length;

    await fillField('Search attendees', 'guest 1');
    await scanCode(`TICKET-${registrationCount - 2}`);
    await screen.findByText(/^1 of .* checked in$/);
    const searchedCount = getGuestRows().length;
    screen.unmount();
    return { openedCount, scrolledCount, searchedCount };
  }

  test('5,000 registrations mount as many rows as 500', async () => {
    const expectedCounts = await countMountedRows(500);

    expect(await countMountedRows(5000)).toEqual(expectedCounts);
    expect(Math.max(...Object.values(expectedCounts))).toBeLessThan(30);
  });
});
