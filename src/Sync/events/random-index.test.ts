import { selectRandomIndex } from './random-index';

const MAX_SAMPLE = 2 ** 32 - 1;
/** The largest multiple of 10 that is at most 2^32. */
const LIMIT_FOR_TEN = 4_294_967_290;

function createSource(...samples) {
  return jest.fn(() => samples.shift());
}

test('accepts the last sample below the rejection limit', () => {
  expect(selectRandomIndex(10, createSource(LIMIT_FOR_TEN - 1, 3))).toBe(9);
});

test('rejects the sample at the rejection limit', () => {
  expect(selectRandomIndex(10, createSource(LIMIT_FOR_TEN, 3))).toBe(3);
});

test('samples again until one is accepted', () => {
  expect(selectRandomIndex(10, createSource(MAX_SAMPLE, LIMIT_FOR_TEN + 1, 17))).toBe(7);
});

test('rejects no sample when length divides 2^32', () => {
  expect(selectRandomIndex(8, createSource(MAX_SAMPLE, 0))).toBe(7);
});

test('reads its samples from crypto.getRandomValues by default', () => {
  jest.spyOn(crypto, 'getRandomValues').mockReturnValueOnce(Uint8Array.of(0, 0, 1, 2));

  expect(selectRandomIndex(1000)).toBe(258);
});

test('throws for a length of 0', () => {
  expect(() => selectRandomIndex(0)).toThrow('length 0 is less than 1');
});
