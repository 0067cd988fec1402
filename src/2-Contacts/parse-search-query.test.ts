import { parseSearchQuery } from './parse-search-query';

test.each([
  ['ana', { firstName: 'Ana', lastName: '' }],
  [' ana  McKay ruiz ', { firstName: 'Ana', lastName: 'McKay Ruiz' }],
  ['ana@bright.example', { email: 'ana@bright.example' }],
  ['+1 (555) 010-0122', { phone: '+1 (555) 010-0122' }],
  ['', { firstName: '', lastName: '' }],
])('parses "%s" to %j', (query, expectedFields) => {
  expect(parseSearchQuery(query)).toEqual(expectedFields);
});
