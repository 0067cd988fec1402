import fc from 'fast-check';

import { formatCents, parseCents } from './money';

test.each([
  ['40', 4000],
  ['40.', 4000],
  ['40.5', 4050],
  ['.5', 50],
  ['19.99', 1999],
  ['$1,118.50', 111_850],
  ['1,118', 111_800],
  ['40,5', 4050],
  [' $ 5 ', 500],
])('parseCents reads "%s" as %i', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['', '.', '$', '-5', '1.234', '1e3', '12,34,56', '4 0', 'five'])(
  'parseCents rejects "%s"',
  text => {
    expect(parseCents(text)).toBeNull();
  },
);

test('parseCents inverts formatCents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2 ** 31 - 1 }), amountCents => {
      expect(parseCents(formatCents(amountCents))).toBe(amountCents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
