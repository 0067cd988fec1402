import Stripe from 'stripe';

/** Two attempts and the 500 ms between them end inside the app's 15 s timeout. */
const REQUEST_TIMEOUT_MS = 4_000;
const MAX_NETWORK_RETRIES = 1;

export type StripeAddress = Pick<Stripe.StripeConfig, 'protocol' | 'host' | 'port'>;

export interface StripeWebhookSettings {
  signingSecret: string;
  isLiveMode: boolean;
}

/** Without `address`, the client calls Stripe's own API host. */
export function createStripeClient(secretKey: string, address: StripeAddress = {}): Stripe {
  return new Stripe(secretKey, {
    ...address,
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: MAX_NETWORK_RETRIES,
    telemetry: false,
  });
}

export function createStripeWebhookSettings(
  secretKey: string,
  signingSecret: string,
): StripeWebhookSettings {
  return { signingSecret, isLiveMode: /^(sk|rk)_live_/.test(secretKey) };
}
