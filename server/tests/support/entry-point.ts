import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Runs the TypeScript file at `path` as a process that has only the variables in `environment`. */
export function startEntryPoint(path, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], { env: environment });
  onTestFinished(() => child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));

  return {
    child,
    output,
    exitCode: once(child, 'close').then(([code]) => code),
    waitForOutput: text =>
      expect.poll(() => output.stdout + output.stderr, { timeout: 55_000 }).toContain(text),
  };
}
