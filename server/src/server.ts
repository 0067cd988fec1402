import { createApp } from './app.js';
import { deleteExpiredRows } from './database/expired-rows.js';
import type { AppDependencies } from './dependencies.js';
import { startHttpListener, type ListenAddress } from './http/listener.js';
import { startPaymentJob } from './payments/payment-job.js';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;

interface RunningServer {
  url: string;
  /** Waits for the requests and jobs in progress, then ends the pool. */
  close: () => Promise<void>;
}

/** Serves the API and runs the periodic jobs. */
export async function startServer(
  dependencies: AppDependencies,
  address: ListenAddress,
): Promise<RunningServer> {
  const { pool, logger } = dependencies;
  const listener = await startHttpListener(createApp(dependencies), address);
  const purgeTimer = setInterval(() => {
    deleteExpiredRows(pool).catch((err: unknown) =>
      logger.error({ err }, 'Failed to delete expired rows'),
    );
  }, PURGE_INTERVAL_MS);
  const paymentJob = startPaymentJob(dependencies);

  async function closeServer(): Promise<void> {
    clearInterval(purgeTimer);
    await Promise.all([listener.close(), paymentJob.stop()]);
    await pool.end();
  }

  return { url: listener.url, close: closeServer };
}

/** Closes `server` and exits on the first SIGINT or SIGTERM. */
export function closeOnSignal(server: Pick<RunningServer, 'close'>): void {
  // A terminal and npm each deliver Ctrl-C, so a repeated signal must not cut the shutdown short.
  const firstSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void firstSignal.then(server.close).then(() => process.exit());
}
