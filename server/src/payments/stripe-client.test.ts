import { expect, test } from 'vitest';
import { createStripeWebhookSettings } from './stripe-client.js';

test.each([
  ['sk_live_example', true],
  ['rk_live_example', true],
  ['sk_test_example', false],
  ['rk_test_example', false],
])('secret key %s sets isLiveMode to %s', (secretKey, expected) => {
  expect(createStripeWebhookSettings(secretKey, 'whsec_example').isLiveMode).toBe(expected);
});
