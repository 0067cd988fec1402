import { truncate } from 'node:fs/promises';
import { zipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  countRows,
  insertContact,
  insertEvent,
  insertTenantWithStaff,
} from '../support/factories.js';
import { setUpTestServer } from '../support/test-server.js';
import { createAdmin, listContactValues, listRows, writeTemporaryFile } from './admin-steps.js';
import { buildWorkbook } from './build-workbook.js';

const HEADER = 'ID,Last name,Company';
const ROWS = ['1,Peña,"Acme Tool, Inc."', '2,Ruiz,Total Wine'];
const CLEAN_FILE = [HEADER, ...ROWS].join('\n');
const EXPECTED_CONTACTS = [
  { source_id: '1', last_name: 'Peña', company: 'Acme Tool, Inc.' },
  { source_id: '2', last_name: 'Ruiz', company: 'Total Wine' },
];

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await insertTenantWithStaff(server.pool);
});

function importContacts(content, ...options) {
  return admin.importCsv(staff, 'contacts', content, ...options);
}

async function importWorkbook(recordType, workbook, ...options) {
  const filePath = await writeTemporaryFile(workbook, 'import.xlsx');
  return admin.runForTenant(staff, 'import', recordType, filePath, ...options);
}

test.each([
  ['semicolons', CLEAN_FILE.replace(/,(?! )/g, ';')],
  ['tabs', CLEAN_FILE.replace(/,(?! )/g, '\t')],
  ['a space after each comma', CLEAN_FILE.replace(/,(?! )/g, ', ')],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a title above the header', ['Contact report', '', CLEAN_FILE]],
  ['empty rows', [HEADER, '', ROWS[0], ',,', '  ', ROWS[1], '']],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]]],
  ['a totals footer', [CLEAN_FILE, 'Count\\Average\\Totals,2,']],
  ['a "Generated" footer', [CLEAN_FILE, 'Generated 1/5/2027 9:14 AM by Office']],
  [
    'remarks beside the footer and an empty row',
    [`${HEADER},Remarks`, ...ROWS, ',,,checked', 'Total,2,,checked'],
  ],
  ['other case, spacing and punctuation in headers', [' id ,LAST_NAME,Company:', ...ROWS]],
])('reads a CSV file with %s like the clean one', async (_, content) => {
  await importContacts(content);

  expect(await listContactValues(staff)).toMatchObject(EXPECTED_CONTACTS);
});

test('finds the tab delimiter under a title although every row has commas', async () => {
  const rows = ['1', '2', '3', '4'].map(id => `${id}\tRuiz\t\t\t18 Mill Street, Riverbend, MN`);

  const summary = await importContacts([
    'Contact report',
    'ID\tLast name\tEmail\tPhone\tAddress',
    ...rows,
  ]);

  expect(summary).toContain('4 created');
});

test('finds the semicolon delimiter under a title although the file has only two columns', async () => {
  expect(await importContacts(['Contact report', 'ID;Last name', '1;Ruiz'])).toContain('1 created');
});

test.each(['latin1', 'utf16le'])(
  'tells the operator to save a %s file as "CSV UTF-8" or xlsx',
  async encoding => {
    await expect(importContacts(Buffer.from(CLEAN_FILE, encoding))).rejects.toThrow(
      'Save it as "CSV UTF-8" or as xlsx',
    );
  },
);

test.each([
  ['no bytes', '', 'is empty'],
  ['only blank lines', '\n \n', 'is empty'],
  [
    'an unclosed quotation mark',
    [HEADER, '', '1,"Ruiz,', ROWS[1]],
    'Row 3 has an unbalanced quotation mark',
  ],
  [
    'an unquoted comma',
    [HEADER, '1,Lee,Acme Tool, Inc.'],
    'Row 2 has 4 cells, but the header has 3',
  ],
  [
    'no known header',
    ['Nom,Ville', 'Ruiz,Paris'],
    'Row 1 has "Nom", "Ville". Map a column with --column',
  ],
  [
    'a duplicate header',
    ['Last name,Email,E-mail', 'Ruiz,,'],
    'Columns 2 and 3 are both named "Email"',
  ],
  [
    'an id in scientific notation',
    [HEADER, '9.00E+20,Ruiz,'],
    '"9.00E+20" is in scientific notation',
  ],
  ['an overlong name', [HEADER, `1,${'x'.repeat(201)},Acme`], 'Row 2, column "Last name"'],
])('refuses a file with %s', async (_, content, expectedMessage) => {
  await expect(importContacts(content)).rejects.toThrow(expectedMessage);
});

describe('columns', () => {
  test('lists the ignored columns', async () => {
    expect(await importContacts(['Last name,Title,Fax', 'Ruiz,Owner,'])).toContain(
      'Ignored columns: Title, Fax',
    );
  });

  test('finds a one-column header under a title that names a column', async () => {
    const event = await insertEvent(staff);
    const lines = ['Event:,Gala', 'Name', 'Ana Ruiz'];

    const summary = await admin.importCsv(staff, 'registrations', lines, '--event', event.id);

    expect(summary).toContain('1 created');
  });

  test('maps other headers with --column', async () => {
    await importContacts(
      ['Surname;Email;Work mail', 'Ruiz;ana@home.example;ana@bright.example'],
      '--column',
      'lastName=Surname',
      '--column',
      'email=Work mail',
    );

    expect(await listContactValues(staff)).toMatchObject([
      { last_name: 'Ruiz', email: 'ana@bright.example' },
    ]);
  });

  test.each([
    ['fax=Company', 'unknown field "fax"'],
    ['email=Work mail', 'No column for email'],
    ['email', 'Expected FIELD=HEADER'],
  ])('refuses --column %s', async (option, expectedMessage) => {
    await expect(importContacts(CLEAN_FILE, '--column', option)).rejects.toThrow(expectedMessage);
  });
});

describe('xlsx', () => {
  const SHEET = [
    ['ID', 'Last name', 'Company'],
    [1, 'Peña', 'Acme Tool, Inc.'],
    [2, 'Ruiz', 'Total Wine'],
  ];

  test('reads the sheet that has the columns', async () => {
    await importWorkbook('contacts', buildWorkbook([['Report settings']], SHEET));

    expect(await listContactValues(staff)).toMatchObject(EXPECTED_CONTACTS);
  });

  test('refuses two sheets that have the columns', async () => {
    await expect(importWorkbook('contacts', buildWorkbook(SHEET, SHEET))).rejects.toThrow(
      'The sheets "Sheet1", "Sheet2" each have',
    );
  });

  test('refuses an error cell instead of reading it as nothing paid', async () => {
    await insertContact(staff, { sourceId: '101' });
    const workbook = buildWorkbook([
      ['Invoice number', 'Contact ID', 'Total', 'Paid'],
      [7014, 101, 100, { error: '#N/A' }],
    ]);

    await expect(importWorkbook('invoices', workbook)).rejects.toThrow(
      'Row 2, column "Paid": "#N/A"',
    );
  });

  test('reads a balance that a formula computed with floating-point error', async () => {
    await insertContact(staff, { sourceId: '101' });
    const workbook = buildWorkbook([
      ['Invoice number', 'Contact ID', 'Total', 'Balance'],
      [7014, 101, 100.1, 100.1 - 100],
    ]);

    await importWorkbook('invoices', workbook);

    expect(await listRows(staff, 'invoices')).toMatchObject([{ paid_cents: 10_000 }]);
  });

  test('refuses a code that Excel has rounded to 15 digits', async () => {
    const event = await insertEvent(staff);
    const workbook = buildWorkbook([
      ['Name', 'QR code'],
      ['Grace Kim', 9.000000117e20],
    ]);

    await expect(importWorkbook('registrations', workbook, '--event', event.id)).rejects.toThrow(
      'loses digits',
    );
  });

  test('refuses a file that is not a workbook', async () => {
    await expect(importWorkbook('contacts', CLEAN_FILE)).rejects.toThrow(
      'not a readable xlsx workbook',
    );
  });
});

describe('limits', () => {
  // Node cannot read 3 GB into one buffer, so that case passes only if nothing is read.
  test.each([51, 3072])('refuses a file of %i MB by its size', async megabytes => {
    const filePath = await writeTemporaryFile(CLEAN_FILE);
    await truncate(filePath, megabytes * 1024 * 1024);

    await expect(admin.runForTenant(staff, 'import', 'contacts', filePath)).rejects.toThrow(
      `The file is ${megabytes} MB; the limit is 50 MB`,
    );
  });

  test('refuses a CSV file of 500,001 rows', async () => {
    await expect(importContacts(`Last name\n${'Ruiz\n'.repeat(500_001)}`)).rejects.toThrow(
      'more than 500,000 rows',
    );

    expect(await countRows(staff, 'contacts')).toBe(0);
  });

  test('refuses a sheet of 500,001 rows', async () => {
    const rows = [['Last name']];
    rows[500_001] = ['Ruiz'];

    await expect(importWorkbook('contacts', buildWorkbook(rows))).rejects.toThrow(
      'more than 500,000 rows',
    );
  });

  test('refuses a small workbook that expands to over 250 MB', async () => {
    const workbook = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(251 * 1024 * 1024) },
      { level: 1 },
    );

    await expect(importWorkbook('contacts', workbook)).rejects.toThrow('the limit is 250 MB');
  });
});
