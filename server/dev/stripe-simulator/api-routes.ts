import express, { type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod';

import type { FailureQueue, StripeOperation } from './failure-queue.js';
import type { IntentStore } from './intent-store.js';
import { createOperationRunner } from './operation-runner.js';
import {
  cancelIntent,
  captureIntent,
  createIntent,
  createObjectId,
  type SimulatedIntent,
} from './payment-intents.js';

const expandSchema = z.object({ expand: z.array(z.literal('latest_charge')).default([]) });

const connectionTokenSchema = z.strictObject({ location: z.string().optional() });

const onboardingLinkSchema = z.strictObject({
  link_type: z.literal('apple_terms_and_conditions'),
  link_options: z.strictObject({
    apple_terms_and_conditions: z.object({ merchant_display_name: z.string().min(1) }),
  }),
  on_behalf_of: z.string().nullable().default(null),
});

/** Serves the part of Stripe's `/v1` API that Lapel calls. */
export function createApiRouter(store: IntentStore, failures: FailureQueue): Router {
  const router = Router();
  const handleOperation = createOperationRunner(failures);

  function handleIntentOperation(
    operation: StripeOperation,
    changeIntent?: (intent: SimulatedIntent) => void,
  ): RequestHandler {
    return handleOperation(operation, (request, accountId) => {
      const intent = store.getIntent(accountId, String(request.params.id));
      changeIntent?.(intent);
      return serializeIntent(intent, request);
    });
  }

  router.use(express.urlencoded({ extended: true }));
  router.post(
    '/payment_intents',
    handleOperation('createIntent', (request, accountId) => {
      const intent = createIntent(request.body);
      store.addIntent(accountId, intent);
      return serializeIntent(intent, request);
    }),
  );
  router.get('/payment_intents/:id', handleIntentOperation('retrieveIntent'));
  router.post(
    '/payment_intents/:id/capture',
    handleIntentOperation('captureIntent', captureIntent),
  );
  router.post('/payment_intents/:id/cancel', handleIntentOperation('cancelIntent', cancelIntent));
  router.post(
    '/terminal/connection_tokens',
    handleOperation('createConnectionToken', request => ({
      ...connectionTokenSchema.parse(request.body ?? {}),
      object: 'terminal.connection_token',
      secret: createObjectId('pst_test'),
    })),
  );
  router.post(
    '/terminal/onboarding_links',
    handleOperation('createOnboardingLink', (request, accountId) => {
      const link = onboardingLinkSchema.parse(request.body);
      return {
        ...link,
        object: 'terminal.onboarding_link',
        redirect_url: `https://tap-to-pay.example/terms/${link.on_behalf_of ?? accountId}`,
      };
    }),
  );
  return router;
}

function serializeIntent(intent: SimulatedIntent, request: Request): object {
  const { expand } = expandSchema.parse(request.body ?? request.query);
  const charge = intent.latest_charge;
  return structuredClone({
    ...intent,
    latest_charge: expand.includes('latest_charge') ? charge : (charge?.id ?? null),
  });
}
