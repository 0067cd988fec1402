import { expect } from '@playwright/test';

import { createServerTenant } from '../support/server-tenant';
import { addUpcomingEvent } from './support/events';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  const tenant = await createServerTenant();
  await tenant.addContact();
  await addUpcomingEvent(tenant, [{ name: 'Grace Kim', qrCode: 'T1' }], { name: 'Winter Mixer' });
  await app.signIn(tenant.credentials);
});

test('a queued note survives a restart in airplane mode', async ({ app }) => {
  await app.openContact('Ana Ruiz');
  await app.getControl('Network').selectOption('offline');
  await app.addNote('Opening a second shop');
  await expect(app.getText('Waiting to sync')).toBeVisible();

  const restart = app.page.waitForEvent('load');
  await app.pressButton('Restart the app');
  await restart;

  await expect(app.getText('Offline · 1 change waiting to sync')).toBeVisible();
});

test('the cache admits a scanned ticket while requests hang', async ({ app }) => {
  await app.openEvent('Winter Mixer');
  await expect(app.getText('Grace Kim')).toBeVisible();

  await app.getControl('Network').selectOption('hanging');
  await app.scanCode('T1');

  await expect(app.getButton(/^Grace Kim Waiting to sync/)).toBeVisible();
});

test('a declined card shows the decline reason', async ({ app }) => {
  await app.getControl('Next card').selectOption('decline');

  await app.pressButton('Quick sale');
  await app.payAmount('5');

  await expect(app.getText('The card has insufficient funds.')).toBeVisible();
});

test('a reader timeout after authorization ends in a receipt', async ({ app }) => {
  await app.getControl('Next card').selectOption('timeout');

  await app.pressButton('Quick sale');
  await app.payAmount('5');

  await expect(app.getText('Paid')).toBeVisible();
});

test('a denied camera permission replaces the scanner with a message', async ({ app }) => {
  await app.getControl('Deny camera permission').check();

  await app.openEvent('Winter Mixer');

  await expect(app.getText(/^Allow camera access/)).toBeVisible();
});

test('a phone without tap-to-pay support is told to use a reader', async ({ app }) => {
  const restart = app.page.waitForEvent('load');
  await app.getControl('Tap to pay').selectOption('unsupported');
  await restart;

  await app.pressButton('Quick sale');

  await expect(
    app.getText("This phone doesn't support tap to pay; use a card reader"),
  ).toBeVisible();
});

test('the screen size control resizes the screen', async ({ app }) => {
  await app.getControl('Screen size').selectOption('360x640');

  expect(await app.page.locator('#root').boundingBox()).toMatchObject({ width: 360, height: 640 });
});

test('the text size control doubles body text', async ({ app }) => {
  await expect(app.getText('New contact')).toHaveCSS('font-size', '15px');

  await app.getControl('Text size').selectOption('200');

  await expect(app.getText('New contact')).toHaveCSS('font-size', '30px');
});
