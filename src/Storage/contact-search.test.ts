import { SEARCH_CASES, SEARCH_CONTACTS } from '../../tests/sync/search-cases';
import { startOfflinePhone } from '../../tests/sync/simulated-phone';
import { formatContactName } from '../Formatting/names';
import { findContactByEmail } from './contact-search';

async function searchNames(phone, query) {
  return (await phone.searchContacts(query)).map(formatContactName);
}

describe('searchCachedContacts', () => {
  test.each(SEARCH_CASES)('%j finds %j', async (query, expectedNames) => {
    const { phone } = await startOfflinePhone(SEARCH_CONTACTS);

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
