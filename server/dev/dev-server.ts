import type { Pool } from 'pg';
import type { LevelWithSilent } from 'pino';
import type { MembershipClient } from '../src/auth/membership-client.js';
import { REQUEST_POOL_OPTIONS, createPool } from '../src/database/pool.js';
import { createLogger } from '../src/http/logging.js';
import { startServer } from '../src/server.js';
import { prepareDatabase } from './databases.js';
import { TOKEN_PATH } from './membership-system.js';
import {
  closeStandIns,
  createDevDependencies,
  startStandIns,
  type StandInOptions,
  type StandIns,
} from './stand-ins.js';

interface DevServerOptions extends StandInOptions {
  databaseUrl: string;
  host: string;
  port: number;
  encryptionKey?: Uint8Array;
  logLevel?: LevelWithSilent;
  /** Runs after the migrations and before the first request can arrive. */
  seedDatabase?: (standIns: StandIns, pool: Pool) => Promise<void>;
}

export interface DevServer extends StandIns {
  apiUrl: string;
  close: () => Promise<void>;
}

/** Creates and migrates the database if needed, then starts the stand-ins and the server. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, encryptionKey, logLevel = 'warn' } = options;
  await prepareDatabase(databaseUrl);
  const standIns = await startStandIns(options);
  const pool = createPool(databaseUrl, REQUEST_POOL_OPTIONS);
  await options.seedDatabase?.(standIns, pool);

  const logger = createLogger(logLevel);
  const dependencies = createDevDependencies(standIns, { pool, logger, encryptionKey });
  const membershipClient = redirectStandInRequests(
    dependencies.membershipClient,
    standIns.membershipSystem.tokenUrl,
  );
  const server = await startServer({ ...dependencies, membershipClient }, options);

  async function closeDevServer(): Promise<void> {
    await server.close();
    await closeStandIns(standIns);
  }

  return { ...standIns, apiUrl: server.url, close: closeDevServer };
}

/**
 * A tenant stores the token URL that one run printed, and each run's stand-in has another port.
 * This sends requests for any run's stand-in to the one at `tokenUrl`.
 */
function redirectStandInRequests(client: MembershipClient, tokenUrl: string): MembershipClient {
  return {
    verifyPassword(system, username, password): Promise<boolean> {
      const isStandIn = system.tokenUrl.endsWith(TOKEN_PATH);
      return client.verifyPassword(
        isStandIn ? { ...system, tokenUrl } : system,
        username,
        password,
      );
    },
  };
}
