import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { countRows, insertContact } from '../../tests/support/factories.js';
import { sendOverlappingWrites } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInColleague,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

describe('POST /contacts', () => {
  function postContact(fields) {
    return staff.api.post('/contacts').send({ firstName: 'Ana', lastName: 'Ruiz', ...fields });
  }

  test('returns 201 with status none and no balance', async () => {
    const response = await postContact({ company: 'Bright Bakery' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      tenantId: staff.tenantId,
      firstName: 'Ana',
      lastName: 'Ruiz',
      company: 'Bright Bakery',
      email: null,
      phone: null,
      address: null,
      membershipStatus: 'none',
      balanceCents: 0,
      updatedBy: staff.staffUserId,
    });
  });

  test('stores the contact under a client-generated id', async () => {
    const id = randomUUID();
    const { body: createdContact } = await postContact({ id });

    const response = await staff.api.get(`/contacts/${id}`);

    expect(response.body).toEqual(createdContact);
  });

  test('returns 409 when the id is taken', async () => {
    const { id } = await insertContact(staff);

    const response = await postContact({ id });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('duplicate_id');
  });

  test('ignores the fields that only the back office sets', async () => {
    const response = await postContact({
      membershipStatus: 'active',
      balanceCents: 100,
      tenantId: randomUUID(),
    });

    expect(response.body).toMatchObject({
      membershipStatus: 'none',
      balanceCents: 0,
      tenantId: staff.tenantId,
    });
  });

  test('accepts a duplicate email, which the app only warns about', async () => {
    await postContact({ email: 'ana@bakery.example' });

    await postContact({ email: 'ana@bakery.example' });

    expect(await countRows(staff, 'contacts')).toBe(2);
  });

  test.each(['firstName', 'lastName'])('accepts a contact without %s', async field => {
    const response = await postContact({ [field]: undefined });

    expect(response.body[field]).toBe('');
  });

  test('returns 400 when both names are blank', async () => {
    const response = await postContact({ firstName: ' ', lastName: '\u0000' });

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'firstName' });
  });

  test.each([
    ['firstName', ' Ana ', 'Ana'],
    ['firstName', 'A\u0000n\u001ba', 'Ana'],
    ['lastName', 'Ruiz 🎂', 'Ruiz 🎂'],
    ['lastName', 'رويز', 'رويز'],
    ['company', '  ', null],
    ['email', '', null],
    ['email', ' ana@bakery.example ', 'ana@bakery.example'],
    ['email', "pat.o'neil+dues@bakery.example", "pat.o'neil+dues@bakery.example"],
    ['phone', '555 0100 22', '555 0100 22'],
    ['phone', '010-0122', '010-0122'],
    ['phone', '+123 456 789 012 345', '+123 456 789 012 345'],
    ['address', '112 Main St\nRiverbend', '112 Main St\nRiverbend'],
  ])('stores the %s %j as %j', async (field, value, expected) => {
    const response = await postContact({ [field]: value });

    expect(response.body[field]).toBe(expected);
  });

  test.each([
    ['email', 'ana@bakery'],
    ['email', 'ana bakery.example'],
    ['phone', '(555) 010'],
    ['phone', '1234 5678 9012 3456'],
    ['phone', 'n/a'],
  ])('returns 400 for the %s %j', async (field, value) => {
    const response = await postContact({ [field]: value });

    expect(response.status).toBe(400);
    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  // Varied characters defeat PostgreSQL's compression of an index entry.
  test.each([
    ['4-byte characters', index => String.fromCodePoint(0x20000 + ((index * 7919) % 40_000))],
    [
      'ligatures that normalize to several letters',
      index => String.fromCodePoint(0x3300 + ((index * index * 31) % 87)),
    ],
  ])('accepts names of maximum length in %s', async (_description, getCharacter) => {
    const characters = Array.from({ length: 500 }, (_, index) => getCharacter(index));

    const response = await postContact({
      firstName: characters.slice(0, 100).join(''),
      lastName: characters.slice(100, 300).join(''),
      company: characters.slice(300).join(''),
    });

    expect(response.status).toBe(201);
  });
});

describe('PATCH /contacts/:id', () => {
  let contact;

  beforeEach(async () => {
    contact = await insertContact(staff, { company: 'Bright Bakery', phone: '(555) 010-0122' });
  });

  function patchContact(fields, caller = staff) {
    return caller.api
      .patch(`/contacts/${contact.id}`)
      .send({ updatedAt: contact.updatedAt, ...fields });
  }

  test('changes only the given fields', async () => {
    await patchContact({ phone: '555 0100 22' });

    const response = await staff.api.get(`/contacts/${contact.id}`);

    expect(response.body).toMatchObject({
      firstName: 'Ana',
      lastName: 'Ruiz',
      company: 'Bright Bakery',
      phone: '555 0100 22',
    });
  });

  test.each([null, ''])('clears a field that is %j', async company => {
    const response = await patchContact({ company });

    expect(response.body.company).toBeNull();
  });

  test('accepts the updatedAt that the previous edit returned', async () => {
    const { body: editedContact } = await patchContact({ firstName: 'Anna' });

    const response = await patchContact({ updatedAt: editedContact.updatedAt, lastName: 'Diaz' });

    expect(response.body).toMatchObject({ firstName: 'Anna', lastName: 'Diaz' });
  });

  test('compares updatedAt as an instant', async () => {
    const response = await patchContact({
      updatedAt: contact.updatedAt.replace('Z', '000+00:00'),
      firstName: 'Anna',
    });

    expect(response.status).toBe(200);
  });

  test("returns 409 with the colleague's version when updatedAt is stale", async () => {
    await patchContact({ phone: '555 0199 00' }, await signInColleague(server, staff));

    const response = await patchContact({ phone: '555 0100 22' });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'edit_conflict',
      contact: { id: contact.id, phone: '555 0199 00', updatedByName: 'Chris Wu' },
    });
  });

  test('applies one of several concurrent edits to the same version', async () => {
    const responses = await sendOverlappingWrites(
      staff,
      ['A', 'B', 'C', 'D'].map(company => patchContact({ company })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('returns 400 for an edit that would clear the only name', async () => {
    contact = await insertContact(staff, { firstName: '' });

    const response = await patchContact({ lastName: '' });

    expect(response.body.code).toBe('validation_failed');
  });
});
