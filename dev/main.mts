// `npm run dev`: starts the API server, then Metro and the browser preview.
import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { concurrently, type ConcurrentlyResult } from 'concurrently';

import { DEV_PORTS } from './dev-ports.mts';

const POLL_INTERVAL_MS = 200;
const PREVIEW_URL = `http://127.0.0.1:${DEV_PORTS.preview}`;

const processes: ConcurrentlyResult[] = [];
let isStopping = false;

function stopProcesses(): void {
  isStopping = true;
  processes.flatMap(({ commands }) => commands).forEach(command => command.kill());
}

/** When any process exits, the others are stopped. */
function startProcess(command: string): void {
  const child = concurrently([command], { raw: true });
  processes.push(child);
  child.result
    .catch(() => {
      if (!isStopping) {
        process.exitCode = 1;
      }
    })
    .finally(stopProcesses);
}

/** Resolves to true once `url` responds, or to false if a process exits first. */
async function waitForResponse(url: string): Promise<boolean> {
  while (!isStopping) {
    try {
      await fetch(url, { method: 'HEAD' });
      return !isStopping;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  return false;
}

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are missing: run "npm ci --prefix server" first.');
  process.exit(1);
}

// The server starts alone, so that its database error is not buried under the bundlers' output.
startProcess('npm run dev --silent --prefix server');
if (await waitForResponse(`http://127.0.0.1:${DEV_PORTS.api}/health`)) {
  startProcess(`npm start --silent -- --no-interactive --port ${DEV_PORTS.metro}`);
  startProcess('npm run preview --silent -- --logLevel warn');
  const metroStatusUrl = `http://127.0.0.1:${DEV_PORTS.metro}/status`;
  if ((await waitForResponse(metroStatusUrl)) && (await waitForResponse(PREVIEW_URL))) {
    console.log(`\nOpen ${PREVIEW_URL} and sign in with a test login above. Ctrl-C stops Lapel.\n`);
  }
}
