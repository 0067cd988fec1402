import cors from 'cors';
import express from 'express';
import { z } from 'zod';

import { startHttpListener } from '../../src/http/listener.js';
import type { StripeAddress } from '../../src/payments/stripe-client.js';
import { createApiRouter } from './api-routes.js';
import {
  type FailureMode,
  FailureQueue,
  type InjectedFailure,
  type StripeOperation,
} from './failure-queue.js';
import { IntentStore } from './intent-store.js';
import { getOperationResult } from './operation-runner.js';
import {
  authorizeIntent,
  declineIntent,
  refundIntent,
  type SimulatedCharge,
  type SimulatedIntent,
} from './payment-intents.js';

export const SIMULATOR_SECRET_KEY = 'sk_test_simulator';
export const SIMULATOR_WEBHOOK_SECRET = 'whsec_simulator';

const cardPresentationSchema = z.object({
  clientSecret: z.string(),
  // `timeout` authorizes the card like `success`; the card terminal then reports a timeout.
  outcome: z.enum(['success', 'decline', 'timeout']),
  declineCode: z.string().default('insufficient_funds'),
});

interface CardResult {
  status: SimulatedIntent['status'];
  declineCode: string | null;
}

export interface StripeSimulator {
  url: string;
  /** The second argument of `createStripeClient`. */
  address: StripeAddress;
  listIntents(accountId: string): SimulatedIntent[];
  /** The in-process equivalent of `POST /test/present-card`. */
  presentCard(presentation: z.input<typeof cardPresentationSchema>): CardResult;
  refundCharge(clientSecret: string, amountCents: number): SimulatedCharge;
  /** Fails the next `requestCount` requests for `operation`; by default, all until its release. */
  injectFailure(
    operation: StripeOperation,
    mode: FailureMode,
    requestCount?: number,
  ): InjectedFailure;
  releaseFailures(): void;
  close(): Promise<void>;
}

/**
 * Starts an in-memory stand-in for Stripe's API. Port 0 selects an ephemeral port.
 * A `listenHost` of 0.0.0.0 also admits a phone on the local network.
 */
export async function startStripeSimulator(
  requestedPort = 0,
  listenHost = '127.0.0.1',
): Promise<StripeSimulator> {
  const store = new IntentStore();
  const failures = new FailureQueue();

  function presentCard(presentation: unknown): CardResult {
    const { clientSecret, outcome, declineCode } = cardPresentationSchema.parse(presentation);
    const intent = store.getIntentBySecret(clientSecret);
    if (outcome === 'decline') {
      declineIntent(intent, declineCode);
    } else {
      authorizeIntent(intent);
    }
    return { status: intent.status, declineCode: intent.last_payment_error?.decline_code ?? null };
  }

  const app = express();
  app.set('query parser', 'extended');
  app.use('/v1', createApiRouter(store, failures));
  app.use('/test', cors(), express.json());
  app.post('/test/present-card', (request, response) => {
    const { status, body } = getOperationResult(() => presentCard(request.body));
    response.status(status).json(body);
  });

  const listener = await startHttpListener(app, { host: listenHost, port: requestedPort });
  const url = new URL(listener.url.replace('//0.0.0.0', '//127.0.0.1'));

  return {
    url: url.origin,
    address: { protocol: 'http', host: url.hostname, port: url.port },
    listIntents: accountId => store.listIntents(accountId),
    presentCard,
    refundCharge: (clientSecret, amountCents) =>
      refundIntent(store.getIntentBySecret(clientSecret), amountCents),
    injectFailure: (operation, mode, requestCount = Infinity) =>
      failures.addFailure(operation, mode, requestCount),
    releaseFailures: () => failures.releaseFailures(),
    close: () => listener.close(0),
  };
}
