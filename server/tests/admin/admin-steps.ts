// `server` is the result of setUpTestServer, and `staff` that of a sign-in helper.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import { createProgram } from '../../src/admin/program.js';

export const SAMPLE_RECORD_TYPES = {
  'growthzone-organizations.xlsx': 'contacts',
  'growthzone-people.csv': 'contacts',
  'wild-apricot-contacts.csv': 'contacts',
  'growthzone-invoices.xlsx': 'invoices',
  'events.csv': 'events',
  'growthzone-attendees.csv': 'registrations',
  'eventbrite-attendees.csv': 'registrations',
};

export function getSamplePath(fileName) {
  return join(import.meta.dirname, 'samples', fileName);
}

/** `content` is an array of lines, a string or bytes. The file is deleted after the test. */
export async function writeTemporaryFile(content, fileName = 'import.csv') {
  const directory = await mkdtemp(join(tmpdir(), 'lapel-admin-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, fileName);
  await writeFile(filePath, Array.isArray(content) ? content.join('\n') : content);
  return filePath;
}

/** Returns functions that run admin commands in this process and return their standard output. */
export function createAdmin(server, overrides = {}) {
  async function runCommand(...args) {
    let output = '';
    const dependencies = {
      environment: {},
      connectDatabase: async () => server.pool,
      loadMailer: async () => server.dependencies.mailer,
      loadStripe: async () => server.dependencies.stripe,
      writeOutput: text => (output += text),
      reportProgress: () => {},
      ...overrides,
    };
    const silentProgram = new Command().exitOverride().configureOutput({ writeErr: () => {} });
    await createProgram(dependencies, silentProgram).parseAsync(args, { from: 'user' });
    return output;
  }

  function runForTenant(staff, ...args) {
    return runCommand(...args, '--tenant', staff.tenant.slug);
  }

  async function importCsv(staff, recordType, content, ...options) {
    return runForTenant(staff, 'import', recordType, await writeTemporaryFile(content), ...options);
  }

  /** Returns the summary of the last file. */
  async function importSamples(staff, fileNames = Object.keys(SAMPLE_RECORD_TYPES)) {
    let summary = '';
    for (const fileName of fileNames) {
      summary = await runForTenant(
        staff,
        'import',
        SAMPLE_RECORD_TYPES[fileName],
        getSamplePath(fileName),
      );
    }
    return summary;
  }

  /** Returns one object per exported row, keyed by header. */
  async function exportRecords(staff, recordType, ...options) {
    const csv = await runForTenant(staff, 'export', recordType, ...options);
    return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  }

  return { runCommand, runForTenant, importCsv, importSamples, exportRecords };
}

export async function listRows({ pool, tenantId }, table, orderBy = 'id') {
  const sql = `SELECT * FROM ${table} WHERE tenant_id = $1 ORDER BY ${orderBy}`;
  return (await pool.query(sql, [tenantId])).rows;
}

/** Returns the first row of `table` whose `column` equals `value`. */
export async function findRow(staff, table, column, value) {
  return (await listRows(staff, table)).find(row => row[column] === value);
}

/** Returns the contacts without the ids and times that differ between tenants. */
export async function listContactValues({ pool, tenantId }) {
  const sql = `SELECT source_id, first_name, last_name, company, email, phone, address, membership_status
               FROM contacts WHERE tenant_id = $1 ORDER BY source_id, search_text`;
  return (await pool.query(sql, [tenantId])).rows;
}
