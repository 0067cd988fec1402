import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** The app stops waiting for a response after this long. */
const DEFAULT_GRACE_PERIOD_MS = 15_000;

export interface ListenAddress {
  host: string;
  /** 0 selects an ephemeral port. */
  port: number;
}

interface HttpListener {
  url: string;
  /** Refuses new connections, and gives requests in progress `gracePeriodMs` to finish. */
  close: (gracePeriodMs?: number) => Promise<void>;
}

export async function startHttpListener(
  handler: RequestListener,
  { host, port }: ListenAddress,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handler);
  await once(server.listen(port, host), 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  async function closeListener(gracePeriodMs = DEFAULT_GRACE_PERIOD_MS): Promise<void> {
    // `server.close` ends only the keep-alive connections that are idle when it is called.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
    await new Promise(resolve => server.close(resolve));
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`, close: closeListener };
}
