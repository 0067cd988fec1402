import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';

const WINDOW_SECONDS = 15 * 60;
export const MAX_FAILURES_PER_ADDRESS = 10;
export const MAX_FAILURES_PER_ACCOUNT = 50;

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

/**
 * Runs `verifyPassword` unless the account has too many recent failures, from `address` or overall.
 * No limit applies to an address alone, because colleagues share one.
 */
export async function limitFailedSignIns(
  pool: Pool,
  { account, address }: { account: string; address: string | undefined },
  verifyPassword: () => Promise<boolean>,
): Promise<boolean> {
  const addressCounter = createCounter(pool, MAX_FAILURES_PER_ADDRESS, [account, address]);
  const accountCounter = createCounter(pool, MAX_FAILURES_PER_ACCOUNT, [account]);
  // In this order, a blocked address cannot use up the account's attempts from other addresses.
  const isVerified = await runCountedAttempt(addressCounter, () =>
    runCountedAttempt(accountCounter, verifyPassword),
  );
  if (isVerified) {
    await addressCounter.limiter.delete(addressCounter.key);
    await decrementCounter(accountCounter);
  }
  return isVerified;
}

function createCounter(pool: Pool, maxFailures: number, keyParts: unknown[]): Counter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: maxFailures,
    duration: WINDOW_SECONDS,
  });
  return { limiter, key: createHash('sha256').update(JSON.stringify(keyParts)).digest('hex') };
}

/** Counts before `attempt` runs, so that concurrent guesses cannot exceed the limit. */
async function runCountedAttempt(
  counter: Counter,
  attempt: () => Promise<boolean>,
): Promise<boolean> {
  await incrementCounter(counter);
  try {
    return await attempt();
  } catch (error) {
    await decrementCounter(counter);
    throw error;
  }
}

/** Throws `rate_limited` if the counter exceeds its limit. */
async function incrementCounter({ limiter, key }: Counter): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const message = `Too many failed sign-ins; retry in ${retryAfterSeconds} s`;
    throw new ApiError('rate_limited', message, { retryAfterSeconds });
  }
}

async function decrementCounter({ limiter, key }: Counter): Promise<void> {
  await limiter.reward(key);
}
