import { execFile, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll } from 'vitest';

const TSC_PATH = createRequire(import.meta.url).resolve('typescript/bin/tsc');

/**
 * Compiles the server for the calling test file. Its processes use the database and the stand-ins
 * of `server`, the result of setUpTestServer. Await it at the file's top level.
 */
export async function setUpServerProcesses(server) {
  const outputDirectory = join(import.meta.dirname, '../../dist', `faults-${randomUUID()}`);
  const signalSenders = [];

  async function startProcess(databaseUrl = server.databaseUrl) {
    const child = fork(join(outputDirectory, 'tests/faults/loopback-main.js'), { execArgv: [] });
    const exit = once(child, 'exit').then(([exitCode]) => exitCode);

    /** Resolves to the exit code. */
    function sendSignal(signal) {
      child.kill(signal);
      return exit;
    }

    signalSenders.push(sendSignal);
    const { stripeSimulator, smtpSink } = server;
    child.send({
      databaseUrl,
      standIns: {
        stripeSimulator: { address: stripeSimulator.address },
        smtpSink: { url: smtpSink.url },
      },
    });
    const [url] = await Promise.race([
      once(child, 'message'),
      exit.then(exitCode => Promise.reject(new Error(`The server exited with code ${exitCode}`))),
    ]);
    return { ...server, url, api: supertest(url), sendSignal };
  }

  async function killProcesses() {
    await Promise.all(signalSenders.map(sendSignal => sendSignal('SIGKILL')));
  }

  afterAll(async () => {
    await killProcesses();
    await rm(outputDirectory, { recursive: true });
  });
  const project = join(import.meta.dirname, 'tsconfig.build.json');
  await promisify(execFile)(process.execPath, [
    TSC_PATH,
    '--project',
    project,
    '--outDir',
    outputDirectory,
  ]);
  return { startProcess, killProcesses };
}

/** Returns `staff` with a client that sends the same access token to `instance`. */
export function connectStaff(staff, instance) {
  return {
    ...staff,
    api: supertest.agent(instance.url).auth(staff.accessToken, { type: 'bearer' }),
  };
}
