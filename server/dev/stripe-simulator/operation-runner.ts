import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import type { FailureQueue, StripeOperation } from './failure-queue.js';
import { SimulatedError } from './payment-intents.js';

interface OperationResult {
  status: number;
  body: object;
}

interface IdempotentRequest {
  fingerprint: string;
  /** Undefined while the first request with the key is in progress. */
  result?: OperationResult;
}

type OperationHandlerFactory = (
  operation: StripeOperation,
  applyOperation: (request: Request, accountId: string) => object,
) => RequestHandler;

const INJECTED_ERROR: OperationResult = {
  status: 500,
  body: { error: { type: 'api_error', message: 'Injected failure' } },
};

const KEY_IN_USE_ERROR: OperationResult = {
  status: 409,
  body: {
    error: {
      type: 'invalid_request_error',
      code: 'idempotency_key_in_use',
      message: 'A request with this Idempotency-Key is in progress',
    },
  },
};

const KEY_MISMATCH_ERROR: OperationResult = {
  status: 400,
  body: {
    error: {
      type: 'idempotency_error',
      message: 'This Idempotency-Key was used with different parameters',
    },
  },
};

/** Runs `applyOperation` and converts its refusals to Stripe's error format. */
export function getOperationResult(applyOperation: () => object): OperationResult {
  const type = 'invalid_request_error';
  try {
    return { status: 200, body: applyOperation() };
  } catch (error) {
    if (error instanceof SimulatedError) {
      const { status, code, message } = error;
      return { status, body: { error: { type, code, message } } };
    }
    if (error instanceof z.ZodError) {
      return { status: 400, body: { error: { type, message: z.prettifyError(error) } } };
    }
    throw error;
  }
}

/**
 * Returns a factory of route handlers that apply injected failures and Stripe's idempotency rules:
 * a key belongs to one account, and replays its first result, even a 500.
 */
export function createOperationRunner(failures: FailureQueue): OperationHandlerFactory {
  const requestsByKey = new Map<string, IdempotentRequest>();

  async function runWithFailure(
    operation: StripeOperation,
    applyOperation: () => object,
  ): Promise<OperationResult> {
    const failure = failures.takeFailure(operation);
    if (failure?.mode.endsWith('before')) {
      await failure.trigger();
    }
    if (failure?.mode === 'error_before') {
      return INJECTED_ERROR;
    }
    const result = getOperationResult(applyOperation);
    if (failure?.mode.endsWith('after')) {
      await failure.trigger();
    }
    return failure?.mode === 'error_after' ? INJECTED_ERROR : result;
  }

  async function runOnce(
    key: string,
    fingerprint: string,
    runOperation: () => Promise<OperationResult>,
  ): Promise<OperationResult> {
    const previous = requestsByKey.get(key);
    if (previous && previous.fingerprint !== fingerprint) {
      return KEY_MISMATCH_ERROR;
    }
    if (previous) {
      return previous.result ?? KEY_IN_USE_ERROR;
    }
    requestsByKey.set(key, { fingerprint });
    const result = await runOperation();
    requestsByKey.set(key, { fingerprint, result });
    return result;
  }

  return (operation, applyOperation) => async (request, response) => {
    const accountId = request.get('Stripe-Context') ?? 'acct_platform';
    const key = request.get('Idempotency-Key');
    const fingerprint = JSON.stringify([request.path, request.body]);

    function runOperation(): Promise<OperationResult> {
      return runWithFailure(operation, () => applyOperation(request, accountId));
    }

    const result = key
      ? await runOnce(`${accountId} ${key}`, fingerprint, runOperation)
      : await runOperation();
    response.status(result.status).json(result.body);
  };
}
