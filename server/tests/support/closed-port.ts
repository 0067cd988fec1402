import { startHttpListener } from '../../src/http/listener.js';

/** Returns the host and port of a loopback listener that has just closed. */
export async function getClosedAddress() {
  const listener = await startHttpListener(() => {}, { host: '127.0.0.1', port: 0 });
  await listener.close();
  return new URL(listener.url).host;
}
