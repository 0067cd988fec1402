import { cleanText, formatCount } from './text';

test.each([
  ['NUL and other control characters', 'a\u0000b\u001b\u0085c', 'abc'],
  ['a lone surrogate', 'a\ud83db', 'ab'],
  ['surrounding white space', ' a b\n', 'a b'],
  ['carriage returns', 'a\r\nb', 'a\nb'],
])('cleanText removes %s', (_description, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test('cleanText keeps emoji, other scripts, tabs and line feeds', () => {
  const text = '👩‍🍳 李明\tمرحبا\nPeña';

  expect(cleanText(text)).toBe(text);
});

test.each([
  [1, '1 change'],
  [1200, '1,200 changes'],
])('formatCount formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'change')).toBe(expectedText);
});
