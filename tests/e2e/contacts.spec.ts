import { expect } from '@playwright/test';

import { getContact } from '../../src/Api/generated';
import { createServerTenant } from '../support/server-tenant';
import { test } from './support/fixtures';
import { fetchNoteBodies } from './support/server-queries';

const NOTE_BODY = 'Opening a second shop';

test('check 1: signing in to an empty tenant shows the empty Home screen', async ({ app }) => {
  const tenant = await createServerTenant();

  await app.signIn(tenant.credentials);

  await expect(app.getText('No events today')).toBeVisible();
  await expect(app.getButton('New contact')).toBeVisible();
});

test('check 2: a created contact is found by company, with no status or balance', async ({
  app,
}) => {
  const tenant = await createServerTenant();
  await tenant.addContact({ firstName: 'Dwight', lastName: 'Wright' });
  await app.signIn(tenant.credentials);
  await app.pressButton('New contact');
  await app.fillField('First name', 'Ana');
  await app.fillField('Last name', 'Ruiz');
  await app.fillField('Company', 'Bright Bakery');
  await app.pressButton('Save');
  await expect.poll(() => tenant.countRows('contacts')).toBe(2);

  await app.openTab('Contacts');
  await expect(app.getText('Dwight Wright')).toBeVisible();
  await app.fillField('Search contacts', 'bright');
  await expect(app.getText('Dwight Wright')).toBeHidden();
  await app.pressCard('Ana Ruiz');

  await expect(app.getText('$0.00')).toBeVisible();
  await expect(app.getText('None')).toBeVisible();
});

test('check 3: an inline phone edit shows when the record is reopened', async ({ app }) => {
  const tenant = await createServerTenant();
  const { id } = await tenant.addContact({ phone: '(555) 010-0188' });
  await app.signIn(tenant.credentials);
  await app.openContact('Ana Ruiz');

  await app.pressButton('Edit phone');
  await app.fillField('Phone', '555 0100 22');
  await app.pressButton('Save');
  await expect(app.getField('Phone')).toBeHidden();
  await app.pressButton('Back');
  await app.pressCard('Ana Ruiz');

  await expect(app.getText('555 0100 22')).toBeVisible();
  await expect
    .poll(() => getContact({ client: tenant.client, path: { id } }))
    .toHaveProperty('data.phone', '555 0100 22');
});

test("check 4: a note shows to a second staff user with its author's name", async ({ app }) => {
  const tenant = await createServerTenant();
  await tenant.addContact();
  const colleague = await tenant.signInColleague();
  await app.signIn(tenant.credentials);
  await app.openContact('Ana Ruiz');
  await app.addNote(NOTE_BODY);
  await app.waitForEmptyQueue();
  await app.pressButton('Back');
  await app.pressButton('Sign out');

  await app.signIn(colleague.credentials);
  await app.openContact('Ana Ruiz');

  await expect(app.getText(NOTE_BODY)).toBeVisible();
  await expect(app.getText(/^Dana Whitfield · /)).toBeVisible();
});

test('check 12: a note added offline syncs on reconnect and leaves the queue', async ({ app }) => {
  const tenant = await createServerTenant();
  const contact = await tenant.addContact();
  await app.signIn(tenant.credentials);
  await app.openContact('Ana Ruiz');
  await app.getControl('Network').selectOption('offline');
  await app.addNote(NOTE_BODY);
  await expect(app.getText('Offline · 1 change waiting to sync')).toBeVisible();

  await app.getControl('Network').selectOption('online');
  await app.waitForEmptyQueue();

  expect(await fetchNoteBodies(tenant, contact.id)).toEqual([NOTE_BODY]);
});

test("a long company name wraps within the contact's record", async ({ app }) => {
  const company = 'Greater Riverbend Regional Association of Independent Manufacturers';
  const tenant = await createServerTenant();
  await tenant.addContact({ company });
  await app.signIn(tenant.credentials);

  await app.openContact('Ana Ruiz');

  await expect(app.getText('Balance')).toBeVisible();
  await expect(app.getText(company)).toBeInViewport({ ratio: 1 });
});
