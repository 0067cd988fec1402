import Stripe from 'stripe';
import { afterAll } from 'vitest';
import { SIMULATOR_SECRET_KEY } from '../../dev/stripe-simulator/stripe-simulator.js';
import { createPool } from '../../src/database/pool.js';

/**
 * Starts an app on the database of `server` that can lose its connection at any step. A step is a
 * COMMIT or a request to Stripe, since nothing else changes state. Await it at a file's top level.
 *
 * `injectFailure({ stepIndex, stepCount, timing })` fails `stepCount` consecutive steps from
 * `stepIndex`, counted from that call. `timing` is 'before' or 'after' the step takes effect.
 */
export async function startFailingInstance(server) {
  let failure = { stepIndex: 0, stepCount: 0, timing: 'before' };
  let nextStepIndex = 0;

  async function runStep(applyStep) {
    const offset = nextStepIndex++ - failure.stepIndex;
    if (offset < 0 || offset >= failure.stepCount) {
      return applyStep();
    }
    if (failure.timing === 'after') {
      await applyStep();
    }
    throw Object.assign(new Error('Injected connection failure'), { code: 'ECONNABORTED' });
  }

  const pool = createPool(server.databaseUrl, { max: 2 });
  afterAll(() => pool.end());
  pool.on('connect', client => {
    const sendQuery = client.query.bind(client);
    client.query = (sql, ...rest) =>
      sql === 'COMMIT' ? runStep(() => sendQuery(sql)) : sendQuery(sql, ...rest);
  });

  const stripe = new Stripe(SIMULATOR_SECRET_KEY, {
    ...server.stripeSimulator.address,
    maxNetworkRetries: 0,
    telemetry: false,
    httpClient: Stripe.createFetchHttpClient((url, options) => runStep(() => fetch(url, options))),
  });

  return {
    ...(await server.startInstance({ pool, stripe })),
    countSteps: () => nextStepIndex,
    injectFailure(nextFailure) {
      failure = nextFailure;
      nextStepIndex = 0;
    },
  };
}
