import { getDistinctCompany, getInitials, capitalizeWords } from './names';

test.each([
  ['ana maria ruiz', 'AM'],
  ['Bailey & Finch', 'BF'],
  ['🎂 Émile', 'É'],
  ['', ''],
])('getInitials maps "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('getDistinctCompany returns null for an organization', () => {
  expect(getDistinctCompany({ firstName: '', lastName: 'Acme', company: 'Acme' })).toBeNull();
});

test.each([
  ['élodie roy', 'Élodie Roy'],
  ['ana deLuca', 'Ana DeLuca'],
  ['', ''],
])('capitalizeWords(%j) returns %j', (text, expected) => {
  expect(capitalizeWords(text)).toBe(expected);
});
