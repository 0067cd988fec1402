import { buildCallUrl, buildEmailUrl, buildTextUrl } from './contact-urls';

test.each([
  ['(555) 010-0122', 'tel:5550100122'],
  ['(+44) 20 7946 0958', 'tel:+442079460958'],
  ['555-010-0122 x12', 'tel:5550100122,12'],
  ['555-010-0122 Ext. 204', 'tel:5550100122,204'],
  ['Fax 5550100122', 'tel:5550100122'],
])('buildCallUrl maps %s to %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test('buildTextUrl omits the extension', () => {
  expect(buildTextUrl('555-010-0122 x12')).toBe('sms:5550100122');
});

test('buildEmailUrl escapes reserved characters', () => {
  expect(buildEmailUrl('ana+dues@bright.example')).toBe('mailto:ana%2Bdues@bright.example');
});
