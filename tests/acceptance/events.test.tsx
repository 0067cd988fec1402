import { fireEvent, screen } from '@testing-library/react-native';

import { drawWinner, openCheckIn } from '../support/event-actions';
import { fillField, pressButton } from '../support/screen-actions';

test('check 8: a second scan shows "Already checked in" and leaves the count unchanged', async () => {
  const checkedInAt = new Date(2027, 0, 8, 9, 42).toISOString();
  const { scanCode } = await openCheckIn([{ qrCode: 'A', status: 'checked_in', checkedInAt }, {}]);

  await scanCode('A');

  expect(screen.getByText('Already checked in at 9:42 AM by Dana Whitfield')).toBeVisible();
  expect(screen.getByText('1 of 2 checked in')).toBeVisible();
});

test('check 9: the search text persists after a check-in', async () => {
  await openCheckIn([{ name: 'Marcus Lee', company: 'Acme Tool' }, { name: 'Ana Ruiz' }]);

  await fillField('Search attendees', 'acme');
  await pressButton('Marcus Lee');

  expect(await screen.findByText('Marcus Lee checked in')).toBeVisible();
  expect(screen.getByLabelText('Search attendees')).toHaveDisplayValue('acme');
});

test('check 10: a paid $25 walk-up is checked in and linked to its transaction', async () => {
  const ticketTypes = [{ name: 'Member' }, { name: 'Guest', priceCents: 2500 }];
  const { backend, user } = await openCheckIn([], { eventFields: { ticketTypes } });

  await pressButton('Walk-up');
  await fillField('Name', 'Nora Bailey');
  await user.press(screen.getByRole('radio', { name: '$25.00' }));
  await pressButton('Continue to payment');
  await screen.findByRole('heading', { name: 'Walk-up payment' });
  await pressButton(/^Continue/);
  await pressButton('Done');

  expect(await screen.findByText('Nora Bailey checked in')).toBeVisible();
  expect(screen.getByText('1 of 1 checked in')).toBeVisible();
  const [registration] = backend.records.registrations;
  expect(registration.status).toBe('checked_in');
  expect(backend.records.transactions).toMatchObject([
    { registrationId: registration.id, amountCents: 2500, status: 'succeeded' },
  ]);
});

test('check 11: three draws give three distinct winners, then "No eligible attendees"', async () => {
  const names = ['Grace Kim', 'Marcus Lee', 'Nora Bailey'];
  await openCheckIn(names.map(name => ({ name, status: 'checked_in' })));
  await pressButton('Raffle');
  fireEvent(await screen.findByLabelText('Exclude previous winners'), 'valueChange', true);

  const winners = [await drawWinner(), await drawWinner(), await drawWinner()];

  expect(winners.sort()).toEqual(names);
  expect(await screen.findByText('No eligible attendees')).toBeVisible();
});
