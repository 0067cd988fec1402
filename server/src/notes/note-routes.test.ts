import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { countRows, insertContact } from '../../tests/support/factories.js';
import { getTenantClock } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInColleague,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;
let contact;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  contact = await insertContact(staff);
});

function postNote(fields) {
  return staff.api.post('/notes').send({ contactId: contact.id, body: 'Visited', ...fields });
}

test('returns 201 with the note and its author', async () => {
  const response = await postNote({ body: 'Opening a second shop' });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    contactId: contact.id,
    authorId: staff.staffUserId,
    authorName: 'Dana Cole',
    body: 'Opening a second shop',
    createdAt: expect.any(String),
  });
});

test("lists a note to a colleague with the author's name", async () => {
  const colleague = await signInColleague(server, staff);
  await postNote({ body: 'Wants a ribbon cutting' });

  const response = await colleague.api.get(`/contacts/${contact.id}/notes`);

  expect(response.body.items).toMatchObject([
    { body: 'Wants a ribbon cutting', authorName: 'Dana Cole' },
  ]);
});

test('lists notes by descending createdAt', async () => {
  await postNote({ body: 'Second' });
  await postNote({ body: 'Third' });
  await postNote({ body: 'First', elapsedMs: 3_600_000 });

  const response = await staff.api.get(`/contacts/${contact.id}/notes`);

  expect(response.body.items.map(note => note.body)).toEqual(['Third', 'Second', 'First']);
});

test("omits another contact's notes", async () => {
  const otherContact = await insertContact(staff);
  await postNote({ contactId: otherContact.id });

  const response = await staff.api.get(`/contacts/${contact.id}/notes`);

  expect(response.body.items).toEqual([]);
});

test('subtracts elapsedMs from the write time to get createdAt', async () => {
  const response = await postNote({ elapsedMs: 7_200_000 });

  expect(Date.parse(response.body.createdAt)).toBe((await getTenantClock(staff)) - 7_200_000);
});

test('returns 409 when the id is taken', async () => {
  const id = randomUUID();
  await postNote({ id });

  const response = await postNote({ id });

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('duplicate_id');
  expect(await countRows(staff, 'notes')).toBe(1);
});

test.each([
  ['4,000 characters', 'x'.repeat(4000)],
  ['4,000 emoji', '🎉'.repeat(4000)],
  ['line breaks and tabs', 'One\n\tTwo\r\nThree'],
  ['other scripts and joined emoji', 'مرحبا 你好 👩‍👩‍👧'],
  ['SQL syntax', "'); DROP TABLE notes; --"],
])('stores a body of %s unchanged', async (_description, body) => {
  const response = await postNote({ body });

  expect(response.body.body).toBe(body);
});

test('removes NUL and other control characters from the body', async () => {
  const response = await postNote({ body: 'Pas\u0000ted\u0007 text\u009b' });

  expect(response.body.body).toBe('Pasted text');
});

test('replaces a lone surrogate in the body', async () => {
  const response = await postNote({ body: 'Cut \ud83c' });

  expect(response.body.body).toBe('Cut \ufffd');
});

test.each([
  ['4,001 characters', 'x'.repeat(4001)],
  ['white space', ' \n '],
  ['NUL characters', '\u0000\u0000'],
])('returns 400 for a body of %s', async (_description, body) => {
  const response = await postNote({ body });

  expect(response.status).toBe(400);
  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'body' });
});
