import { createTestTenant } from '../../tests/support/fake-tenant';
import { SEARCH_CASES, SEARCH_CONTACTS } from '../../tests/sync/search-cases';
import { startPhoneOnFakeBackend } from '../../tests/sync/simulated-phone';
import { formatContactName } from '../Formatting/names';
import { findCloseMatches, findContactByEmail } from './contact-search';

async function startOfflinePhone(fieldSets = SEARCH_CONTACTS) {
  const tenant = createTestTenant();
  const contacts = fieldSets.map(fields => tenant.addContact(fields));
  const { phone } = await startPhoneOnFakeBackend(tenant);
  phone.network.setCondition('offline');
  return { phone, contacts };
}

async function searchNames(phone, query) {
  return (await phone.searchContacts(query)).map(formatContactName);
}

async function findCloseNames(phone, query) {
  return (await findCloseMatches(phone.session.database, query)).map(formatContactName);
}

describe('searchCachedContacts', () => {
  test.each(SEARCH_CASES)('%j finds %j', async (query, expectedNames) => {
    const { phone } = await startOfflinePhone();

    expect(await searchNames(phone, query)).toEqual(expectedNames);
  });

  test('an empty query lists everyone by last name, ignoring case and accents', async () => {
    const { phone } = await startOfflinePhone(
      ['Zhang', 'de Luca', 'Álvarez', 'Baker'].map(lastName => ({ firstName: '', lastName })),
    );

    expect(await searchNames(phone, '')).toEqual(['Álvarez', 'Baker', 'de Luca', 'Zhang']);
  });

  test('a pasted query of 2,000 words stays within the limits of SQLite', async () => {
    const { phone } = await startOfflinePhone([{}]);

    expect(await searchNames(phone, 'a '.repeat(2000))).toEqual(['Ana Ruiz']);
  });

  test('sorts a contact created offline among the cached ones', async () => {
    const { phone } = await startOfflinePhone([{ lastName: 'Adams' }, { lastName: 'Young' }]);

    await phone.createContact({ firstName: 'Ana', lastName: 'Moore' });

    expect(await searchNames(phone, 'ana')).toEqual(['Ana Adams', 'Ana Moore', 'Ana Young']);
  });

  test('matches the new value of a pending edit in place of the old one', async () => {
    const { phone, contacts } = await startOfflinePhone([{ lastName: 'Ruiz' }]);

    await phone.editContact(contacts[0].id, { lastName: 'Moore' });

    expect(await searchNames(phone, 'moore')).toEqual(['Ana Moore']);
    expect(await searchNames(phone, 'ruiz')).toEqual([]);
  });
});

describe('findCloseMatches', () => {
  test.each([
    ['swapped letters', 'brigth'],
    ['swapped letters in a short name', 'riuz'],
    ['a missing letter', 'bakry'],
    ['an extra letter', 'ruizz'],
    ['a wrong first letter', 'vakery'],
    ['a typo in one of two words', 'ana riuz'],
    ['a typo in both words', 'brigth bakrey'],
  ])('ranks the intended contact first for %s: %j', async (_description, query) => {
    const { phone } = await startOfflinePhone();

    const [bestName] = await findCloseNames(phone, query);

    expect(bestName).toBe('Ana Ruiz');
  });

  test.each(['', 'xqzvk', '%%%', '5550100123', 'ana@brightbakery.exmaple'])(
    'finds nobody for %j',
    async query => {
      const { phone } = await startOfflinePhone();

      expect(await findCloseNames(phone, query)).toEqual([]);
    },
  );

  test('finds a contact created offline', async () => {
    const { phone } = await startOfflinePhone([]);

    await phone.createContact({ firstName: 'Sam', lastName: 'Okafor' });

    expect(await findCloseNames(phone, 'okafro')).toEqual(['Sam Okafor']);
  });
});

describe('findContactByEmail', () => {
  test('ignores letter case', async () => {
    const { phone, contacts } = await startOfflinePhone([{ email: 'Ana.1-2@example.com' }]);

    expect(await findContactByEmail(phone.session.database, 'ana.1-2@EXAMPLE.com')).toEqual(
      contacts[0],
    );
  });

  test('does not match part of an address', async () => {
    const { phone } = await startOfflinePhone([{ email: 'diana@example.com' }]);

    expect(await findContactByEmail(phone.session.database, 'ana@example.com')).toBeNull();
  });

  test('skips the excluded contact', async () => {
    const { phone, contacts } = await startOfflinePhone([{ email: 'ana@example.com' }]);

    expect(
      await findContactByEmail(phone.session.database, 'ana@example.com', contacts[0].id),
    ).toBeNull();
  });

  test('finds a contact created offline', async () => {
    const { phone } = await startOfflinePhone([]);

    const id = await phone.createContact({ lastName: 'Ruiz', email: 'ana@example.com' });

    expect(await findContactByEmail(phone.session.database, 'ana@example.com')).toMatchObject({
      id,
    });
  });
});
