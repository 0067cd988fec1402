import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createMembershipClient } from '../src/auth/membership-client.js';
import type { AppDependencies } from '../src/dependencies.js';
import { createMailer } from '../src/mail/mailer.js';
import { createStripeClient, createStripeWebhookSettings } from '../src/payments/stripe-client.js';
import { startMembershipStandIn, type MembershipStandIn } from './membership-system.js';
import { startSmtpSink, type CapturedMail, type SmtpSink } from './smtp-sink.js';
import {
  SIMULATOR_SECRET_KEY,
  SIMULATOR_WEBHOOK_SECRET,
  startStripeSimulator,
  type StripeSimulator,
} from './stripe-simulator/stripe-simulator.js';

export const DEV_ENCRYPTION_KEY = Buffer.from('lapel-development-encryption-key');

export interface StandIns {
  membershipSystem: MembershipStandIn;
  stripeSimulator: StripeSimulator;
  smtpSink: SmtpSink;
}

export interface StandInOptions {
  stripeSimulatorHost?: string;
  stripeSimulatorPort?: number;
  onMail?: (mail: CapturedMail) => void;
}

/** By default, each stand-in listens on an ephemeral loopback port. */
export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  return {
    stripeSimulator: await startStripeSimulator(
      options.stripeSimulatorPort,
      options.stripeSimulatorHost,
    ),
    membershipSystem: await startMembershipStandIn(),
    smtpSink: await startSmtpSink(options.onMail),
  };
}

export async function closeStandIns({
  membershipSystem,
  stripeSimulator,
  smtpSink,
}: StandIns): Promise<void> {
  await Promise.all([membershipSystem.close(), stripeSimulator.close(), smtpSink.close()]);
}

/** Returns the production clients, pointed at `standIns`. */
export function createDevDependencies(
  { stripeSimulator, smtpSink }: StandIns,
  settings: { pool: Pool; logger: Logger; encryptionKey?: Uint8Array },
): AppDependencies {
  return {
    pool: settings.pool,
    logger: settings.logger,
    membershipClient: createMembershipClient(settings.encryptionKey ?? DEV_ENCRYPTION_KEY),
    mailer: createMailer(smtpSink.url, 'Lapel <mail@lapel.example>'),
    stripe: createStripeClient(SIMULATOR_SECRET_KEY, stripeSimulator.address),
    stripeWebhook: createStripeWebhookSettings(SIMULATOR_SECRET_KEY, SIMULATOR_WEBHOOK_SECRET),
    trustProxy: false,
  };
}
