import { expect } from '@playwright/test';

import { listRegistrationChanges } from '../../src/Api/generated';
import { createServerTenant } from '../support/server-tenant';
import { addUpcomingEvent } from './support/events';
import { test } from './support/fixtures';
import { fetchTransactions } from './support/server-queries';

test('check 8: scanning a used code shows "Already checked in" and keeps the count', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  const event = await addUpcomingEvent(tenant, [
    { name: 'Grace Kim', qrCode: 'T1', status: 'checked_in' },
    { name: 'Joy Walker', qrCode: 'T2' },
  ]);
  await app.signIn(tenant.credentials);
  await app.openEvent(event.name);
  await expect(app.getText('Grace Kim')).toBeVisible();

  await app.scanCode('T1');

  await expect(app.getText(/^Already checked in at .+ by Dana Whitfield$/)).toBeVisible();
  await expect(app.getText('1 of 2 checked in')).toBeVisible();
});

test('check 9: the search text stays after a check-in', async ({ app }) => {
  const tenant = await createServerTenant();
  const event = await addUpcomingEvent(tenant, [
    { name: 'Marcus Lee', company: 'Acme Tool, Inc.' },
    { name: 'Priya Shah', company: 'Lakeside Dental' },
  ]);
  await app.signIn(tenant.credentials);
  await app.openEvent(event.name);

  await app.fillField('Search attendees', 'acme');
  await app.pressCard('Marcus Lee');

  await expect(app.getText('1 of 2 checked in')).toBeVisible();
  await expect(app.getField('Search attendees')).toHaveValue('acme');
});

test('check 10: a walk-up who pays $25 is checked in, with a linked transaction', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  const event = await addUpcomingEvent(tenant, [{ name: 'Grace Kim' }], {
    ticketTypes: [
      { name: 'Member', priceCents: 0 },
      { name: 'Guest', priceCents: 2500 },
    ],
  });
  await app.signIn(tenant.credentials);
  await app.openEvent(event.name);

  await app.pressButton('Walk-up');
  await app.fillField('Name', 'Omar Bashir');
  await app.page.getByRole('radio', { name: 'Guest' }).click();
  await app.pressButton('Continue to payment');
  await app.pressButton('Continue');
  await app.pressButton('Done');

  await expect(app.getText('1 of 2 checked in')).toBeVisible();
  const { data: registrations } = await listRegistrationChanges({
    client: tenant.client,
    path: { id: event.id },
  });
  const walkUp = registrations.items.find(registration => registration.walkUp);
  expect(walkUp).toMatchObject({ name: 'Omar Bashir', status: 'checked_in' });
  expect(await fetchTransactions(tenant)).toMatchObject([
    { amountCents: 2500, registrationId: walkUp.id },
  ]);
});

test('check 11: three draws give three distinct winners, then no eligible attendees', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  const attendeeNames = ['Grace Kim', 'Joy Walker', 'Omar Bashir'];
  const event = await addUpcomingEvent(
    tenant,
    attendeeNames.map(name => ({ name, status: 'checked_in' })),
  );
  await app.signIn(tenant.credentials);
  await app.openEvent(event.name);
  await app.pressButton('Raffle');
  await expect(app.page.getByRole('switch', { name: 'Exclude previous winners' })).toBeChecked();

  const winnerNames: string[] = [];
  const winner = app.page.getByTestId('raffle-winner');
  for (const buttonName of ['Draw', 'Draw again', 'Draw again']) {
    await app.pressButton(buttonName);
    await expect(winner).not.toHaveText(winnerNames.at(-1) ?? '');
    winnerNames.push(await winner.innerText());
  }

  expect(winnerNames.toSorted()).toEqual(attendeeNames);
  await expect(app.getText('No eligible attendees')).toBeVisible();
});

test('an offline scan result is fully visible on a small screen with large text', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  const event = await addUpcomingEvent(tenant, [
    { name: 'Grace Kim', qrCode: 'T1', status: 'cancelled' },
  ]);
  await app.getControl('Screen size').selectOption('360x640');
  await app.getControl('Text size').selectOption('200');
  await app.signIn(tenant.credentials);
  await app.openEvent(event.name);
  await expect(app.getText('Grace Kim')).toBeVisible();
  await app.getControl('Network').selectOption('offline');

  await app.scanCode('T1');

  await expect(app.page.getByTestId('check-in-result')).toBeInViewport({ ratio: 1 });
});
