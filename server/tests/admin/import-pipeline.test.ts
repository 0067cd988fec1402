import { beforeEach, expect, test, vi } from 'vitest';
import { countRows, insertTenantWithStaff } from '../support/factories.js';
import { getTenantClock, lockTenantClock } from '../support/tenant-clock.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createAdmin,
  getSamplePath,
  listContactValues,
  SAMPLE_RECORD_TYPES,
} from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await insertTenantWithStaff(server.pool);
});

function importContacts(...rows) {
  return admin.importCsv(staff, 'contacts', ['ID,Last name,Status', ...rows]);
}

test('starts the summary with the four counts', async () => {
  await importContacts('1,Ruiz,', '2,Lee,');

  const summary = await importContacts('1,Ruiz,', '2,Lee,Active', '3,Kim,', '4,Shah,', 'Total,4,');

  expect(summary).toMatch(/^Contacts: 2 created, 1 updated, 1 unchanged, 1 skipped\n/);
});

test.each([
  ['Email', 'ana at bright'],
  ['Phone', '555'],
])('leaves an invalid %s out with a warning', async (header, cell) => {
  const summary = await admin.importCsv(staff, 'contacts', [`Last name,${header}`, `Ruiz,${cell}`]);

  expect(summary).toContain(`Warnings (1):\n  Row 2, column "${header}": "${cell}"`);
  expect(await listContactValues(staff)).toMatchObject([
    { last_name: 'Ruiz', email: null, phone: null },
  ]);
});

test('names the row, column and value of every error', async () => {
  await expect(importContacts('1,Ruiz,Gold', '', '2,Lee,Silver')).rejects.toThrow(
    /Row 2, column "Status": "Gold".*\n.*Row 4, column "Status": "Silver"/,
  );
});

test('names an unknown contact and an unreadable amount in one message', async () => {
  await importContacts('1,Ruiz,');

  await expect(
    admin.importCsv(staff, 'invoices', ['Invoice number,Contact ID,Total', '1,1,ten', '2,999,100']),
  ).rejects.toThrow(/Errors \(2\):\n.*"ten".*\n.*"999"/);
});

test('writes none of the valid rows when one row has an error', async () => {
  await expect(importContacts('1,Ruiz,Active', '2,Lee,Gold')).rejects.toThrow(
    'Nothing was imported',
  );

  expect(await countRows(staff, 'contacts')).toBe(0);
});

test("validates the file without the tenant's lock", async () => {
  await lockTenantClock(staff);

  await expect(importContacts('1,Ruiz,Gold')).rejects.toThrow('is not a known status');
});

test('creates each contact once when two imports run together', async () => {
  await Promise.all([importContacts(',Ruiz,'), importContacts(',Ruiz,')]);

  expect(await countRows(staff, 'contacts')).toBe(1);
});

test('vacuums and analyzes the table afterwards', async () => {
  const sql = `SELECT least(vacuum_count, analyze_count) AS count
               FROM pg_stat_user_tables WHERE relname = 'contacts'`;
  const countBefore = (await server.pool.query(sql)).rows[0].count;

  await importContacts('1,Ruiz,');

  await expect
    .poll(async () => (await server.pool.query(sql)).rows[0].count)
    .toBeGreaterThan(countBefore);
});

test('analyzes a large batch of invoices before it joins them, and again afterwards', async () => {
  async function getAnalyzeCount() {
    const sql = "SELECT pg_stat_get_analyze_count('invoices'::regclass) AS count";
    return (await server.pool.query(sql)).rows[0].count;
  }
  await importContacts('1,Ruiz,');
  const rows = Array.from({ length: 500 }, (_, index) => `${index},1,100,0`);
  const countBefore = await getAnalyzeCount();

  await admin.importCsv(staff, 'invoices', ['Invoice number,Contact ID,Total,Paid', ...rows]);

  await expect.poll(getAnalyzeCount).toBe(countBefore + 2);
});

test('reports progress on a long file', async () => {
  const reportProgress = vi.fn();
  const rows = Array.from({ length: 5001 }, (_, index) => `${index},Ruiz`);

  await createAdmin(server, { reportProgress }).importCsv(staff, 'contacts', [
    'ID,Last name',
    ...rows,
  ]);

  expect(reportProgress).toHaveBeenCalledWith('Validated 5000 of 5001 rows');
  expect(reportProgress).toHaveBeenLastCalledWith('Wrote 5000 of 5001 rows');
});

test.each(Object.entries(SAMPLE_RECORD_TYPES))(
  '--dry-run prints the summary of %s and writes nothing',
  async (fileName, recordType) => {
    const fileNames = Object.keys(SAMPLE_RECORD_TYPES);
    await admin.importSamples(staff, fileNames.slice(0, fileNames.indexOf(fileName)));
    const clockBefore = await getTenantClock(staff);

    const output = await admin.runForTenant(
      staff,
      'import',
      recordType,
      getSamplePath(fileName),
      '--dry-run',
    );

    expect(await getTenantClock(staff)).toBe(clockBefore);
    expect(output).toBe(
      `${await admin.importSamples(staff, [fileName])}Dry run: nothing was written.\n`,
    );
  },
);
