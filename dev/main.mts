// `npm run dev`: starts the API server, then Metro and the browser preview.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { concurrently, type ConcurrentlyResult } from 'concurrently';

import { DEV_PORTS, getLoopbackUrl } from './dev-ports.mts';

const POLL_INTERVAL_MS = 200;

const processes: ConcurrentlyResult[] = [];
let isStopping = false;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPortAvailable(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

function stopProcesses(): void {
  if (!isStopping) {
    isStopping = true;
    processes.flatMap(({ commands }) => commands).forEach(command => command.kill());
  }
}

/** npm forwards SIGTERM only to its script shell, and dash exits without forwarding it. */
function stopWhenParentExits(): void {
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) {
      stopProcesses();
    }
  }, POLL_INTERVAL_MS).unref();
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
  exitWithMessage('The server\'s packages are missing: run "npm ci --prefix server" first.');
}
for (const { variable, port } of Object.values(DEV_PORTS)) {
  if (!(await checkPortAvailable(port))) {
    exitWithMessage(
      `Cannot listen on port ${port}: stop the program that uses it, or set ${variable} to a free port.`,
    );
  }
}

stopWhenParentExits();
// The server starts alone, so that its database error is not buried under the bundlers' output.
startProcess('npm run dev --silent --no-json --prefix server');
if (await waitForResponse(`${getLoopbackUrl(DEV_PORTS.api)}/health`)) {
  startProcess(`npm start --silent -- --no-interactive --port ${DEV_PORTS.metro.port}`);
  startProcess('npm run preview --silent -- --logLevel warn');
  const metroStatusUrl = `${getLoopbackUrl(DEV_PORTS.metro)}/status`;
  const previewUrl = getLoopbackUrl(DEV_PORTS.preview);
  if ((await waitForResponse(metroStatusUrl)) && (await waitForResponse(previewUrl))) {
    console.log(`\nOpen ${previewUrl} and sign in with a test login above. Ctrl-C stops Lapel.\n`);
  }
}
