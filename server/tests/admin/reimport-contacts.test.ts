import { beforeEach, expect, test } from 'vitest';
import { readFeedToEnd } from '../support/change-feed.js';
import { countRows } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, findRow } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  await importAna();
});

function importContacts(...lines) {
  return admin.importCsv(staff, 'contacts', lines);
}

function getContact(sourceId = '1') {
  return findRow(staff, 'contacts', 'source_id', sourceId);
}

function importAna({ phone = '555-010-0001', company = 'Bright Bakery' } = {}) {
  return importContacts('ID,First name,Last name,Company,Phone', `1,Ana,Ruiz,${company},${phone}`);
}

async function editContact(fields, sourceId = '1') {
  const { id, updated_at: updatedAt } = await getContact(sourceId);
  await staff.api
    .patch(`/contacts/${id}`)
    .send({ updatedAt, ...fields })
    .expect(200);
}

async function listChangesDuring(runImport) {
  const { cursor } = await readFeedToEnd(staff, '/contacts/changes');
  await runImport();
  return (await readFeedToEnd(staff, '/contacts/changes', cursor)).items;
}

test("keeps a staff edit when the file's value is the same as last time", async () => {
  await editContact({ phone: '555-010-0002' });

  await importAna();

  expect((await getContact()).phone).toBe('555-010-0002');
});

test('keeps a field blank that staff cleared', async () => {
  await editContact({ phone: null });

  await importAna();

  expect((await getContact()).phone).toBeNull();
});

test("takes the file's change to a field that staff did not edit", async () => {
  await editContact({ phone: '555-010-0002' });

  await importAna({ company: 'Bright Bread' });

  expect(await getContact()).toMatchObject({ company: 'Bright Bread', phone: '555-010-0002' });
});

test('keeps the edit when staff and the file changed the same field', async () => {
  await editContact({ phone: '555-010-0002' });

  await importAna({ phone: '555-010-0003' });

  expect((await getContact()).phone).toBe('555-010-0002');
});

test('lists both values when staff and the file changed the same field', async () => {
  await editContact({ phone: '555-010-0002' });

  const summary = await importAna({ phone: '555-010-0003' });

  expect(summary).toContain('"555-010-0002" in Lapel and "555-010-0003" in the file');
});

test('follows the file again once the office has copied the edit', async () => {
  await editContact({ phone: '555-010-0002' });
  await importAna({ phone: '555-010-0002' });

  await importAna({ phone: '555-010-0003' });

  expect((await getContact()).phone).toBe('555-010-0003');
});

test('matches a row without an id after staff edited the email', async () => {
  await importContacts('Last name,Email', 'Lee,lee@acme.example');
  await editContact({ email: 'marcus@acme.example' }, null);

  expect(await importContacts('Last name,Email', 'Lee,lee@acme.example')).toContain('1 unchanged');
});

test('leaves alone the fields whose columns are absent', async () => {
  await importContacts('ID,Status', '1,Active');

  expect(await getContact()).toMatchObject({
    last_name: 'Ruiz',
    company: 'Bright Bakery',
    phone: '555-010-0001',
    membership_status: 'active',
  });
});

test.each([
  ['Company', 'Bright Bakery'],
  ['Contact Name', 'Ana Ruiz'],
])('does not turn a person into an organization in a file of ID and %s', async (header, cell) => {
  await importContacts(`ID,${header}`, `1,${cell}`);

  expect(await getContact()).toMatchObject({ last_name: 'Ruiz', company: 'Bright Bakery' });
});

test('does not rename a person without a first name in a file of ID and Company', async () => {
  await importContacts('ID,Last name', '2,Lee');

  await importContacts('ID,Company', '2,Acme Tool');

  expect(await getContact('2')).toMatchObject({ last_name: 'Lee', company: 'Acme Tool' });
});

test('renames an organization in a file of ID and Company', async () => {
  await importContacts('ID,Company', '2,Acme');

  await importContacts('ID,Company', '2,Acme Tool');

  expect(await getContact('2')).toMatchObject({ last_name: 'Acme Tool', company: 'Acme Tool' });
});

test('keeps an address when the file has a city but no street column', async () => {
  await importContacts('ID,Address,City', '1,18 Mill Street,Riverbend');

  await importContacts('ID,City', '1,Riverbend');

  expect((await getContact()).address).toBe('18 Mill Street, Riverbend');
});

test('clears a field whose cell is now blank', async () => {
  await importAna({ phone: '' });

  expect((await getContact()).phone).toBeNull();
});

test('keeps the stored phone when the new one is invalid', async () => {
  await importAna({ phone: 'n/a' });

  expect((await getContact()).phone).toBe('555-010-0001');
});

test('does not delete a contact that the file omits', async () => {
  await importContacts('ID,Last name', '2,Lee');

  expect(await countRows(staff, 'contacts')).toBe(2);
});

test('puts a changed contact in the change feed', async () => {
  const changes = await listChangesDuring(() => importAna({ company: 'Bright Bread' }));

  expect(changes).toMatchObject([{ company: 'Bright Bread' }]);
});

test('keeps an unchanged contact out of the change feed', async () => {
  expect(await listChangesDuring(importAna)).toEqual([]);
});

test('keeps a contact out of the change feed when the file only catches up with an edit', async () => {
  await editContact({ phone: '555-010-0002' });

  expect(await listChangesDuring(() => importAna({ phone: '555-010-0002' }))).toEqual([]);
});
