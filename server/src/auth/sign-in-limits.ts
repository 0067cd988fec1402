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
 * No limit applies to an address alone, because colleagues share one. An attempt is counted before
 * it runs, so that concurrent guesses cannot exceed a limit, and refunded unless it returns false.
 */
export async function limitFailedSignIns(
  pool: Pool,
  { account, address }: { account: string; address: string | undefined },
  verifyPassword: () => Promise<boolean>,
): Promise<boolean> {
  const addressCounter = createCounter(pool, MAX_FAILURES_PER_ADDRESS, [account, address]);
  const accountCounter = createCounter(pool, MAX_FAILURES_PER_ACCOUNT, [account]);
  // In this order, a blocked address cannot use up the account's attempts from other addresses.
  await countAttempt(addressCounter);
  await countAttempt(accountCounter);

  const isVerified = await verifyPassword().catch(async (error: unknown) => {
    await refundAttempt(addressCounter);
    await refundAttempt(accountCounter);
    throw error;
  });
  if (isVerified) {
    await addressCounter.limiter.delete(addressCounter.key);
    await refundAttempt(accountCounter);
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

async function countAttempt({ limiter, key }: Counter): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(
      'rate_limited',
      `Too many failed sign-ins; retry in ${retryAfterSeconds} s`,
      {
        retryAfterSeconds,
      },
    );
  }
}

async function refundAttempt({ limiter, key }: Counter): Promise<void> {
  await limiter.reward(key);
}
