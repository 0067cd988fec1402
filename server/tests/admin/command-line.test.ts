import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getClosedAddress } from '../support/closed-port.js';
import { insertContact, insertTenantWithStaff } from '../support/factories.js';
import { lockTenantClock, waitForBlockedWrites } from '../support/tenant-clock.js';
import { setUpTestDatabase } from '../support/test-database.js';
import { createAdmin, listRows, writeTemporaryFile } from './admin-steps.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

const runProcess = promisify(execFile);
const database = await setUpTestDatabase();
// Without the npm_config_ variables of `npm test`, so that npm reads .npmrc as it does in a shell.
const environment = { PATH: process.env.PATH, DATABASE_URL: database.databaseUrl };
let staff;

beforeEach(async () => {
  staff = await insertTenantWithStaff(database.pool);
});

function runEntryPoint(args, variables = {}) {
  return runProcess(process.execPath, ['--import=tsx', 'src/admin/main.ts', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, ...variables },
  });
}

function runNpmScript(args, workingDirectory = SERVER_DIRECTORY) {
  return runProcess(
    'npm',
    [
      'run',
      'admin',
      '--no-update-notifier',
      '--prefix',
      SERVER_DIRECTORY,
      '--',
      ...args,
      '--tenant',
      staff.tenant.slug,
    ],
    { cwd: workingDirectory, env: environment },
  );
}

test('npm run admin writes only the CSV to standard output', async () => {
  await insertContact(staff);

  const { stdout } = await runNpmScript(['export', 'contacts']);

  expect(stdout).toBe(await createAdmin(database).runForTenant(staff, 'export', 'contacts'));
});

test('resolves a relative file against the directory in which npm was called', async () => {
  const filePath = await writeTemporaryFile(['Last name', 'Ruiz'], 'roster.csv');

  const { stdout } = await runNpmScript(['import', 'contacts', 'roster.csv'], dirname(filePath));

  expect(stdout).toContain('1 created');
});

test('exits with 1 and a message without a stack trace', async () => {
  await expect(runEntryPoint(['staff', 'list', '--tenant', 'nowhere'])).rejects.toMatchObject({
    code: 1,
    stderr: '--tenant: no tenant has the slug "nowhere". See "tenant list".\n',
  });
});

test('names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const variables = { DATABASE_URL: `postgres://${await getClosedAddress()}/lapel` };

  await expect(runEntryPoint(['tenant', 'list'], variables)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^DATABASE_URL: cannot connect to PostgreSQL .*\n$/),
  });
});

test('an import that is killed midway changes nothing', async () => {
  await insertContact(staff, { sourceId: '1' });
  const rowsBefore = await listRows(staff, 'contacts');
  const filePath = await writeTemporaryFile(['ID,Last name', '2,Inserted', '1,Updated']);
  // The import inserts before it updates, so this lock stops it between the two.
  const client = await database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; SELECT FROM contacts FOR UPDATE');
  const run = runEntryPoint(['import', 'contacts', filePath, '--tenant', staff.tenant.slug]);
  await waitForBlockedWrites(staff, 1);

  run.child.kill('SIGKILL');
  await expect(run).rejects.toMatchObject({ signal: 'SIGKILL' });
  await client.query('ROLLBACK');

  // The tenant's lock is free once the import's transaction has ended.
  await lockTenantClock(staff);
  expect(await listRows(staff, 'contacts')).toEqual(rowsBefore);
});
