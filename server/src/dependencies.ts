import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type Stripe from 'stripe';
import type { MembershipClient } from './auth/membership-client.js';
import type { Mailer } from './mail/mailer.js';
import type { StripeWebhookSettings } from './payments/stripe-client.js';

/** What an entry point builds and passes to `createApp`. */
export interface AppDependencies {
  pool: Pool;
  logger: Logger;
  membershipClient: MembershipClient;
  mailer: Mailer;
  /** Both are null when the server runs without card payments. */
  stripe: Stripe | null;
  stripeWebhook: StripeWebhookSettings | null;
  /** Express's `trust proxy` setting. */
  trustProxy: boolean | number | string;
}
