import { createRepeatFilter } from './repeat-filter';

jest.useFakeTimers();

test('rejects a key for as long as it keeps being reported', () => {
  const isNewKey = createRepeatFilter(2000);

  const results = Array.from({ length: 5 }, () => {
    jest.advanceTimersByTime(1999);
    return isNewKey('A');
  });

  expect(results).toEqual([true, false, false, false, false]);
});

test('accepts a key again after intervalMs without a report', () => {
  const isNewKey = createRepeatFilter(2000);
  isNewKey('A');

  jest.advanceTimersByTime(2000);

  expect(isNewKey('A')).toBe(true);
});

test('accepts each of two alternating keys once', () => {
  const isNewKey = createRepeatFilter(2000);

  expect(['A', 'B', 'A', 'B'].map(isNewKey)).toEqual([true, true, false, false]);
});
