import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

interface RealServer {
  apiUrl: string;
  /** Serves the server's test factories and the SMTP sink's messages. */
  controlUrl: string;
  stripeSimulatorUrl: string;
  /** The membership stand-in, which accepts `password` with any username. */
  tokenUrl: string;
  password: string;
  databaseUrl: string;
}

let serverProcess: ChildProcess;

/** Starts the server and its stand-ins on ephemeral loopback ports, in a new database. */
export async function startRealServer() {
  serverProcess = fork('tests/support/app-test-server.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const server = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', code => reject(new Error(`The server exited with code ${code}`)));
  });
  // Test workers are other processes, which inherit the environment.
  process.env.LAPEL_REAL_SERVER = JSON.stringify(server);
}

/** Resolves after the server has dropped its database. */
export async function stopRealServer() {
  if (serverProcess.connected) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
}

export function getRealServer(): RealServer {
  const serializedServer = process.env.LAPEL_REAL_SERVER;
  if (serializedServer === undefined) {
    throw new Error('getRealServer was called before startRealServer');
  }
  return JSON.parse(serializedServer);
}
