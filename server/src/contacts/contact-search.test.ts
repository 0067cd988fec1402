import { beforeEach, describe, expect, test } from 'vitest';
import { insertContact, insertContacts } from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function searchNames(query) {
  const response = await staff.api.get('/contacts').query({ q: query }).expect(200);
  return response.body.items.map(contact => `${contact.firstName} ${contact.lastName}`);
}

describe('in a sample roster', () => {
  beforeEach(async () => {
    await insertContacts(staff, [
      {
        firstName: 'Ana',
        lastName: 'Ruiz',
        company: 'Bright Bakery',
        email: 'orders@bakery.example',
        phone: '(555) 010-0122',
      },
      { firstName: 'José', lastName: 'Peña', phone: '+1 555.777.3344' },
      { firstName: 'Pat', lastName: "O'Neil" },
      { firstName: 'Sam', lastName: 'O’Neil' },
      { firstName: 'Dwight', lastName: 'Wright' },
      { firstName: 'Søren', lastName: 'Groß', company: '100% Juice' },
      { firstName: '伟', lastName: '王', company: 'Tea 🍵', email: 'wei_wang@tea.example' },
    ]);
  });

  test.each([
    ['jose pena', ['José Peña']],
    ['PEÑA', ['José Peña']],
    ['Pen\u0303a', ['José Peña']],
    ['soren gross', ['Søren Groß']],
    ["o'neil", ["Pat O'Neil", 'Sam O’Neil']],
    ['o’neil', ["Pat O'Neil", 'Sam O’Neil']],
    ['oneil', ["Pat O'Neil", 'Sam O’Neil']],
    ['ruiz ana', ['Ana Ruiz']],
    ['ruiz, ana', ['Ana Ruiz']],
    ['ana bright', ['Ana Ruiz']],
    ['  ana   ruiz ', ['Ana Ruiz']],
    ['ana wright', []],
    ['ORDERS@bakery.example', ['Ana Ruiz']],
    ['orders@bakery.invalid', []],
    ['orders@bakery_example', []],
    ['5550100122', ['Ana Ruiz']],
    ['555-010-0122', ['Ana Ruiz']],
    ['(555) 010-0122', ['Ana Ruiz']],
    ['+1 555 010 0122', ['Ana Ruiz']],
    ['+1 (555) 010', ['Ana Ruiz']],
    ['1-555-010-0122', ['Ana Ruiz']],
    ['0122', ['Ana Ruiz']],
    ['5557773344', ['José Peña']],
    ['bright', ['Ana Ruiz']],
    ['brigth', []],
    ['%', ['Søren Groß']],
    ['_', ['伟 王']],
    ['\\', []],
    ['王', ['伟 王']],
    ['🍵', ['伟 王']],
    ['ru\u0000iz', ['Ana Ruiz']],
    ["'; DROP TABLE contacts; --", []],
  ])('the query %j matches %j', async (query, expectedNames) => {
    expect(await searchNames(query)).toEqual(expectedNames);
  });

  test('a word does not match across two fields', async () => {
    expect(await searchNames('ruizana')).toEqual([]);
  });

  test.each([undefined, '', '  '])('the query %j matches everyone', async query => {
    expect(await searchNames(query)).toHaveLength(7);
  });
});

test('sorts by last name, then first name, ignoring letter case and accents', async () => {
  await insertContacts(staff, [
    { firstName: 'Al', lastName: 'Leeds' },
    { firstName: 'Zoe', lastName: 'Lee' },
    { firstName: 'amy', lastName: 'lee' },
    { firstName: 'Eva', lastName: 'Álvarez' },
  ]);

  expect(await searchNames('l')).toEqual(['Eva Álvarez', 'amy lee', 'Zoe Lee', 'Al Leeds']);
});

test('returns the first 50 matches by name', async () => {
  const lastNames = Array.from({ length: 60 }, (_, index) => `Member ${index + 10}`);
  await insertContacts(
    staff,
    lastNames.toReversed().map(lastName => ({ lastName })),
  );

  expect(await searchNames('member')).toEqual(
    lastNames.slice(0, 50).map(lastName => `Ana ${lastName}`),
  );
});

test('matches the new value of an edited field, and not the old one', async () => {
  const { id, updatedAt } = await insertContact(staff, { company: 'Bright Bakery' });

  await staff.api.patch(`/contacts/${id}`).send({ updatedAt, company: 'Summit Coffee' });

  expect(await searchNames('summit')).toEqual(['Ana Ruiz']);
  expect(await searchNames('bright')).toEqual([]);
});

test('stores a contact whose search text is truncated within a surrogate pair', async () => {
  await insertContact(staff, { lastName: '🎉'.repeat(200), company: '🎂'.repeat(200) });

  expect(await searchNames('🎂')).toHaveLength(1);
});
