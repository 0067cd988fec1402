import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { drawWinner, openCheckIn } from '../../tests/support/event-actions';
import { advanceTime } from '../../tests/support/render-app';
import { pressButton } from '../../tests/support/screen-actions';

const GRACE = { name: 'Grace Kim', status: 'checked_in' };
const NORA = { name: 'Nora Bailey', status: 'checked_in' };

async function openRaffle(registrations, options) {
  const app = await openCheckIn(registrations, options);
  await pressButton('Raffle');
  await screen.findByText(/ eligible$/);
  return app;
}

test('counts only checked-in attendees as eligible', async () => {
  await openRaffle([GRACE, { status: 'registered' }, { status: 'pending_payment' }]);

  expect(screen.getByText('· 1 eligible')).toBeVisible();
});

test('shows "No eligible attendees" before anyone is checked in', async () => {
  await openRaffle([{ status: 'registered' }]);

  expect(screen.getByText('No eligible attendees')).toBeVisible();
});

test('stores no draw when the screen closes during the draw delay', async () => {
  const { backend } = await openRaffle([GRACE]);

  await pressButton('Draw');
  await pressButton('Back');
  await advanceTime(5000);

  expect(backend.records.raffleDraws).toEqual([]);
});

test('counts previous winners again when exclusion is turned off', async () => {
  await openRaffle([GRACE]);
  await drawWinner();
  await screen.findByText(/0 eligible$/);

  fireEvent(screen.getByLabelText('Exclude previous winners'), 'valueChange', false);

  expect(await screen.findByText(/1 eligible$/)).toBeVisible();
});

test("lists another phone's winner within 5 seconds", async () => {
  const { tenant, event, registrations } = await openRaffle([GRACE, NORA]);
  tenant.addRaffleDraw({ eventId: event.id, registrationId: registrations[1].id });

  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Previous winners' })).toBeVisible();
  expect(screen.getByText('Nora Bailey')).toBeVisible();
});

test('reveals no winner until the draw is stored', async () => {
  const { phone } = await openRaffle([GRACE]);
  const releaseResponse = phone.network.holdNextResponse('POST /raffle-draws');

  await pressButton('Draw');
  await advanceTime(1000);
  expect(screen.queryByText('Grace Kim')).toBeNull();

  releaseResponse();
  expect(await screen.findByText('Grace Kim')).toBeVisible();
});

test('draws one winner for a double tap', async () => {
  const { backend } = await openRaffle([GRACE, NORA]);

  await pressButton(/^Draw/);
  await pressButton(/^Draw/);
  await advanceTime(2000);

  expect(backend.records.raffleDraws).toHaveLength(1);
});

test('announces the winner to screen readers', async () => {
  await openRaffle([GRACE]);

  await drawWinner();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The winner is Grace Kim',
  );
});

test("draws offline, and warns that other phones' check-ins may be missing", async () => {
  await openRaffle([GRACE], { configurePhone: phone => phone.network.setCondition('offline') });

  expect(await drawWinner()).toBe('Grace Kim');
  expect(screen.getByText(/check-ins from other phones may be missing/)).toBeVisible();
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, mounts %i confetti bursts', async (isReduced, expectedCount) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
  await openRaffle([GRACE]);

  await drawWinner();

  expect(screen.queryAllByTestId('confetti', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});
