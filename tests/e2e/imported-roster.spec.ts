import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { getRealServer, SERVER_DIRECTORY } from '../support/real-server';
import { test } from './support/fixtures';

const SAMPLES_DIRECTORY = path.join(SERVER_DIRECTORY, 'tests/admin/samples');

const SAMPLE_IMPORTS = [
  ['contacts', 'growthzone-organizations.xlsx'],
  ['contacts', 'growthzone-people.csv'],
  ['contacts', 'wild-apricot-contacts.csv'],
  ['invoices', 'growthzone-invoices.xlsx'],
  ['events', 'events.csv'],
  ['registrations', 'growthzone-attendees.csv'],
  ['registrations', 'eventbrite-attendees.csv'],
];

/** Runs `npm run admin` with `options` as `--name value` pairs, and returns its standard output. */
async function runAdminCommand(words: string[], options: Record<string, string>) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'admin', '--', ...words, ...optionArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: getRealServer().databaseUrl },
    },
  );
  return stdout;
}

async function createTenantFromSamples(slug: string, username: string) {
  await runAdminCommand(['tenant', 'create'], {
    slug,
    name: 'Lakeside Chamber',
    'time-zone': 'America/Chicago',
    'token-url': getRealServer().tokenUrl,
  });
  await runAdminCommand(['tenant', 'enable-payments'], {
    tenant: slug,
    'processor-account-id': 'acct_lakeside',
    'terminal-location-id': 'tml_lakeside',
  });
  await runAdminCommand(['staff', 'add'], {
    tenant: slug,
    username,
    name: 'Dana Cole',
    email: username,
  });
  for (const [recordType, fileName] of SAMPLE_IMPORTS) {
    await runAdminCommand(['import', recordType, path.join(SAMPLES_DIRECTORY, fileName)], {
      tenant: slug,
    });
  }
}

test('staff work with an imported roster, and the exports hold what they did', async ({ app }) => {
  // Each of the 13 admin commands starts a Node process.
  test.slow();
  const slug = `lakeside-${randomUUID()}`;
  const username = `dana@${slug}.example`;

  function exportRecords(recordType: string) {
    return runAdminCommand(['export', recordType], { tenant: slug });
  }

  await test.step('import the sample files into a new tenant', () =>
    createTenantFromSamples(slug, username));

  await test.step('sign in and find the bakery', async () => {
    await app.signIn({ username, password: getRealServer().password });
    await app.openTab('Contacts');
    await app.fillField('Search contacts', 'bakery');
    await expect(app.getText('Ana Ruiz')).toBeVisible();
    await expect(app.getText('Tom Becker')).toBeHidden();
    await app.pressCard('Bright Bakery');
    await expect(app.getText('$100.00')).toBeVisible();
  });

  await test.step('add a note', () => app.addNote('Opening a second shop'));

  await test.step('pay $40 of the $100 invoice', async () => {
    await app.pressButton('Pay invoice 7014');
    await app.payAmount('40');
    await app.pressButton('Done');
    await expect(app.getText(/^\$60\.00 of \$100\.00/)).toBeVisible();
    await expect(app.getText('$60.00')).toBeVisible();
  });

  await test.step('check an attendee in by an imported code', async () => {
    await app.openEvent('Winter Mixer');
    await expect(app.getText('Grace Kim')).toBeVisible();
    await app.scanCode('900000011700000021001');
    await expect(app.getText('1 of 3 checked in')).toBeVisible();
  });

  await test.step('export the note, the payment and the check-in', async () => {
    await app.waitForEmptyQueue();
    expect(await exportRecords('notes')).toContain('Opening a second shop');
    expect(await exportRecords('transactions')).toContain(',40.00,');
    expect(await exportRecords('registrations')).toMatch(/Grace Kim.*Dana Cole/);
  });
});
