import { expect } from '@playwright/test';

import { createServerTenant, type ServerTenant } from '../support/server-tenant';
import { addUpcomingEvent } from './support/events';
import { test } from './support/fixtures';
import type { PreviewApp } from './support/preview-app';

const ROWS_PER_SCREEN = 4;

function formatAttendeeName(number: number) {
  return `Attendee ${String(number).padStart(4, '0')}`;
}

async function addEventOfSize(tenant: ServerTenant, name: string, registrationCount: number) {
  const registrations = Array.from({ length: registrationCount }, (_, index) => ({
    name: formatAttendeeName(index + 1),
    qrCode: `T${index + 1}`,
  }));
  const event = await addUpcomingEvent(tenant, registrations.slice(0, -1), { name });
  // A separate write puts the last attendee at the end of the change feed.
  await tenant.addRegistrations(event.id, registrations.slice(-1));
}

/** Opens the event and waits until its last attendee is in the cache. */
async function openDownloadedEvent(app: PreviewApp, name: string, registrationCount: number) {
  await app.openEvent(name);
  await app.fillField('Search attendees', formatAttendeeName(registrationCount));
  await expect(app.getText(formatAttendeeName(registrationCount))).toBeVisible();
  await app.fillField('Search attendees', '');
  await expect(app.getText(formatAttendeeName(ROWS_PER_SCREEN))).toBeVisible();
}

/** Includes the rows that are mounted outside the list's viewport. */
function getMountedRows(app: PreviewApp) {
  return app.page.getByText(/^Attendee \d+$/);
}

/** Scrolls the attendee list a screen at a time until row `number` is in the viewport. */
async function scrollToAttendee(app: PreviewApp, number: number) {
  for (let rowNumber = 1; rowNumber <= number; rowNumber += ROWS_PER_SCREEN) {
    await app.getText(formatAttendeeName(rowNumber)).evaluate(row => row.scrollIntoView());
  }
}

test('an event of 5,000 registrations mounts no more rows than one of 500', async ({ app }) => {
  const tenant = await createServerTenant();
  await addEventOfSize(tenant, 'Awards Dinner', 500);
  await addEventOfSize(tenant, 'Business Expo', 5000);
  await app.signIn(tenant.credentials);

  await openDownloadedEvent(app, 'Business Expo', 5000);
  const largeEventRowCount = await getMountedRows(app).count();
  await app.pressButton('Back');
  await openDownloadedEvent(app, 'Awards Dinner', 500);

  await expect.poll(() => getMountedRows(app).count()).toBeGreaterThanOrEqual(largeEventRowCount);
});

test('scrolling through 200 attendees keeps fewer than 30 rows mounted', async ({ app }) => {
  const tenant = await createServerTenant();
  await addEventOfSize(tenant, 'Business Expo', 5000);
  await app.signIn(tenant.credentials);
  await openDownloadedEvent(app, 'Business Expo', 5000);

  await scrollToAttendee(app, 200);

  expect(await getMountedRows(app).count()).toBeLessThan(30);
});

test('ticket 4,999 of 5,000 is checked in by its code', async ({ app }) => {
  const tenant = await createServerTenant();
  await addEventOfSize(tenant, 'Business Expo', 5000);
  await app.signIn(tenant.credentials);
  await openDownloadedEvent(app, 'Business Expo', 5000);

  await app.scanCode('T4999');

  await expect(app.getText('Attendee 4999 checked in')).toBeVisible();
});
