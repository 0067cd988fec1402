import { execFileSync } from 'node:child_process';

import { formatDayAndTime, formatDueDate } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

test.each([
  ['2027-01-07', 'Due yesterday'],
  ['2027-01-08', 'Due today'],
  ['2027-01-15', 'Due Jan 15'],
  ['2026-12-15', 'Due Dec 15, 2026'],
])('formatDueDate formats %s as "%s"', (date, expectedText) => {
  expect(formatDueDate(date)).toBe(expectedText);
});

test('formatDayAndTime uses the local time', () => {
  expect(formatDayAndTime(new Date('2027-01-07T21:15').toISOString())).toBe('Yesterday, 9:15 PM');
});

describe.each(['America/Chicago', 'Pacific/Honolulu'])('in %s', timeZone => {
  /** A Jest worker cannot change its time zone, so `expression` is evaluated in a child process. */
  function evaluateInTimeZone(expression: string) {
    const script = `const dates = require('./dates.ts'); process.stdout.write(${expression})`;
    return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
  }

  test('the date 2027-01-08 is formatted as January 8', () => {
    expect(evaluateInTimeZone("dates.formatDate('2027-01-08')")).toMatch(/^Jan 8\b/);
  });

  test('7 PM has the local date, although the UTC date is the next one', () => {
    expect(evaluateInTimeZone("dates.toLocalDate(new Date('2027-01-08T19:00'))")).toBe(
      '2027-01-08',
    );
  });
});
