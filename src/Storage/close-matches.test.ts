import { SEARCH_CONTACTS } from '../../tests/sync/search-cases';
import { startOfflinePhone } from '../../tests/sync/simulated-phone';
import { formatContactName } from '../Formatting/names';
import { findCloseMatches } from './close-matches';

async function findCloseNames(phone, query) {
  return (await findCloseMatches(phone.session.database, query)).map(formatContactName);
}

test.each([
  ['swapped letters', 'brigth'],
  ['swapped letters in a short name', 'riuz'],
  ['a missing letter', 'bakry'],
  ['an extra letter', 'ruizz'],
  ['a wrong first letter', 'vakery'],
  ['a typo in an unfinished word', 'brigt'],
  ['a typo in one of two words', 'ana riuz'],
  ['a typo in both words', 'brigth bakrey'],
  ['a typo that leaves two letters', 'aa ruiz'],
  ['a missing space', 'anaruiz'],
  ['a letter in place of the space', 'anabruiz'],
  ['a comma between the names', 'ruiz, ana'],
])('finds the contact despite %s: %j', async (_description, query) => {
  const { phone } = await startOfflinePhone(SEARCH_CONTACTS);

  expect(await findCloseNames(phone, query)).toEqual(['Ana Ruiz']);
});

test.each(['', 'zz', 'xqzvk', '%%%', '5550100123', 'ana@brightbakery.exmaple'])(
  'finds nobody for %j',
  async query => {
    const { phone } = await startOfflinePhone(SEARCH_CONTACTS);

    expect(await findCloseNames(phone, query)).toEqual([]);
  },
);

test('corrects one part of a hyphenated name', async () => {
  const { phone } = await startOfflinePhone([{ lastName: 'Gibbs-West' }, { lastName: 'West' }]);

  expect(await findCloseNames(phone, 'gibs-west')).toEqual(['Ana Gibbs-West']);
});

test('omits a name that is much further off than the best one', async () => {
  const { phone } = await startOfflinePhone([{ lastName: 'Bright' }, { firstName: 'Beth' }]);

  expect(await findCloseNames(phone, 'brigth')).toEqual(['Ana Bright']);
});

test('ranks a contact with one wrong word above one with two', async () => {
  const { phone } = await startOfflinePhone([
    { firstName: 'Maria', lastName: 'Hartman' },
    { firstName: 'Marie', lastName: 'Hartman' },
  ]);

  expect(await findCloseNames(phone, 'marie hratman')).toEqual(['Marie Hartman', 'Maria Hartman']);
});

test('ranks a match in the name above one in the company', async () => {
  const { phone } = await startOfflinePhone([
    { lastName: 'Adams', company: 'Walker Tool' },
    { lastName: 'Walker' },
  ]);

  expect(await findCloseNames(phone, 'wakler')).toEqual(['Ana Walker', 'Ana Adams']);
});

test('returns at most 20 contacts', async () => {
  const { phone } = await startOfflinePhone(Array(30).fill({ lastName: 'Walker' }));

  expect(await findCloseNames(phone, 'wakler')).toHaveLength(20);
});

test('finds a contact created offline', async () => {
  const { phone } = await startOfflinePhone();

  await phone.createContact({ firstName: 'Sam', lastName: 'Okafor' });

  expect(await findCloseNames(phone, 'okafro')).toEqual(['Sam Okafor']);
});
