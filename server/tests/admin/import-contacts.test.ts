import { beforeEach, describe, expect, test } from 'vitest';
import { countRows, insertContact } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, findRow, listRows } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function importContacts(...lines) {
  return admin.importCsv(staff, 'contacts', lines);
}

function getContact(sourceId = '1') {
  return findRow(staff, 'contacts', 'source_id', sourceId);
}

test.each([
  ['Active', 'active'],
  ['Courtesy', 'active'],
  ['Active - Courtesy', 'active'],
  ['Pending - Renewal', 'active'],
  ['Pending - Level change', 'active'],
  ['Lapsed', 'lapsed'],
  ['Dropped', 'lapsed'],
  ['Suspended', 'lapsed'],
  ['Prospect', 'prospect'],
  ['Pending Approval', 'prospect'],
  ['Pending - New', 'prospect'],
  ['None', 'none'],
  ['Non Member', 'none'],
  ['NON-MEMBER', 'none'],
  ['', 'none'],
])('reads the status "%s" as %s', async (word, expectedStatus) => {
  await importContacts('ID,Last name,Status', `1,Ruiz,${word}`);

  expect((await getContact()).membership_status).toBe(expectedStatus);
});

test('keeps the leading zeros of an id', async () => {
  await importContacts('ID,Last name', '007,Ruiz', '7,Lee');

  expect((await getContact('007')).last_name).toBe('Ruiz');
});

test('uses the company as the last name of a row without a person', async () => {
  await importContacts('ID,First name,Last name,Company', '1,,,Bright Bakery');

  expect(await getContact()).toMatchObject({
    last_name: 'Bright Bakery',
    company: 'Bright Bakery',
  });
});

test('skips a row without a name or company', async () => {
  const summary = await importContacts('ID,First name,Last name,Email', '1,,,a@bright.example');

  expect(summary).toContain('Skipped rows (1):\n  Row 2: no name or company.');
});

test('restores the leading zero of a ZIP code', async () => {
  await importContacts('ID,Last name,City,State,ZIP', '1,Ruiz,Boston,MA,2134');

  expect((await getContact()).address).toBe('Boston, MA 02134');
});

test('drops the decimals that a number format adds to a phone', async () => {
  await importContacts('ID,Last name,Phone', '1,Ruiz,5550100140.00');

  expect((await getContact()).phone).toBe('5550100140');
});

test('makes an imported contact searchable', async () => {
  await importContacts('First name,Last name', 'José,Peña');

  const response = await staff.api.get('/contacts').query({ q: 'jose pena' });

  expect(response.body.items).toMatchObject([{ lastName: 'Peña' }]);
});

describe('matching', () => {
  const HEADER = 'ID,First name,Last name,Email';

  test('matches by source id although the name and email changed', async () => {
    await importContacts(HEADER, '1,Ana,Ruiz,ana@bright.example');

    await importContacts(HEADER, '1,Ana,Lee,lee@bright.example');

    expect(await listRows(staff, 'contacts')).toMatchObject([{ last_name: 'Lee' }]);
  });

  test.each([
    ['the same email and name in another letter case', ',ANA,RUIZ,Ana@Bright.example', 1],
    ['the same email and another name', ',Luis,Ruiz,ana@bright.example', 2],
    ['the same name and another email', ',Ana,Ruiz,ana@acme.example', 2],
    ['the same email and name, and another source id', '2,Ana,Ruiz,ana@bright.example', 2],
  ])('given a row with %s (%s), holds %i contacts', async (_, row, expectedCount) => {
    await importContacts(HEADER, '1,Ana,Ruiz,ana@bright.example');

    await importContacts(HEADER, row);

    expect(await countRows(staff, 'contacts')).toBe(expectedCount);
  });

  test('matches a contact created in the app when it returns with a source id', async () => {
    const { id } = await insertContact(staff, { email: 'ana@bright.example' });

    await importContacts(HEADER, '1,Ana,Ruiz,ana@bright.example');

    expect(await listRows(staff, 'contacts')).toMatchObject([{ id, source_id: '1' }]);
  });

  test('keeps namesakes without an email apart by company', async () => {
    await importContacts('Last name,Company', 'Lee,Acme Tool');

    await importContacts('Last name,Company', 'Lee,Cedar Grill');

    expect(await countRows(staff, 'contacts')).toBe(2);
  });

  test("does not match another tenant's contact", async () => {
    const otherStaff = await signInToNewTenant(server);
    await admin.importCsv(otherStaff, 'contacts', [HEADER, '1,Ana,Ruiz,']);

    expect(await importContacts(HEADER, '1,Ana,Lee,')).toContain('1 created, 0 updated');
  });

  test('skips an exact repeat of a row', async () => {
    expect(await importContacts(HEADER, '1,Ana,Ruiz,', '1,Ana,Ruiz,')).toContain(
      'Row 3: same as row 2.',
    );
  });

  test('refuses one id with two sets of values', async () => {
    await expect(importContacts(HEADER, '1,Ana,Ruiz,', '1,Marcus,Lee,')).rejects.toThrow(
      'Row 3, column "ID": "1" is also in row 2',
    );
  });
});

describe('organizations', () => {
  const HEADER = 'ID,First name,Last name,Company,Status,Primary Business Id';
  const BAKERY = '9,,,Bright Bakery,Active,';

  test('links a person whose organization is further down the file', async () => {
    await importContacts(HEADER, '1,Ana,Ruiz,,,9', BAKERY);

    expect((await getContact()).organization_contact_id).toBe((await getContact('9')).id);
  });

  test("prefers the file's company and status to the organization's", async () => {
    await importContacts(HEADER, BAKERY, '1,Ana,Ruiz,Ruiz Catering,Lapsed,9');

    expect(await getContact()).toMatchObject({
      company: 'Ruiz Catering',
      membership_status: 'lapsed',
    });
  });

  test("passes an organization's new status to people outside the file", async () => {
    await importContacts(HEADER, BAKERY, '1,Ana,Ruiz,,,9');

    await importContacts('ID,Status', '9,Dropped');

    expect((await getContact()).membership_status).toBe('lapsed');
  });

  test('removes the inherited company and status when a person leaves the organization', async () => {
    await importContacts(HEADER, BAKERY, '1,Ana,Ruiz,,,9');

    await importContacts('ID,First name,Last name,Primary Business Id', '1,Ana,Ruiz,');

    expect(await getContact()).toMatchObject({ company: null, membership_status: 'none' });
  });

  test('refuses an unknown organization', async () => {
    await expect(importContacts(HEADER, '1,Ana,Ruiz,,,9')).rejects.toThrow(
      'Row 2, column "Primary Business Id": "9" is not the id of any contact',
    );
  });

  test('refuses organizations that belong to each other', async () => {
    await expect(importContacts(HEADER, '1,,,Acme,,2', '2,,,Cedar,,1')).rejects.toThrow('cycle');
  });
});
