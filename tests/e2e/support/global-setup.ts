import path from 'node:path';

import { build, preview } from 'vite';

import { getRealServer, startRealServer, stopRealServer } from '../../support/real-server';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../../dev/preview');

/** Serves a build of the preview and the real server on ephemeral ports. Returns the teardown. */
export default async function startServers() {
  await startRealServer();
  // The preview's Vite configuration proxies to the ports in these variables.
  process.env.PORT = new URL(getRealServer().apiUrl).port;
  process.env.STRIPE_SIMULATOR_PORT = new URL(getRealServer().stripeSimulatorUrl).port;

  await build({ root: PREVIEW_DIRECTORY, logLevel: 'error' });
  const previewServer = await preview({ root: PREVIEW_DIRECTORY, preview: { port: 0 } });
  process.env.LAPEL_PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    await stopRealServer();
  };
}
