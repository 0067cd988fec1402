import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { formatCsv, parseCsv, unescapeCell } from '../../src/admin/files/csv.js';
import { parseDate, parseTimestamp } from '../../src/admin/imports/dates.js';
import { reconcilePayments, sumNetCents } from '../../src/admin/imports/invoices/posting.js';
import { CellError, parseCents, parseIdentifier } from '../../src/admin/imports/values.js';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

describe('amounts', () => {
  test('every US spelling of an amount gives its cents', () => {
    const styles = fc.constantFrom(
      { style: 'currency', currency: 'USD' },
      { style: 'currency', currency: 'USD', currencyDisplay: 'code' },
      { useGrouping: false },
      { minimumFractionDigits: 4 },
      {},
    );
    fc.assert(
      fc.property(fc.nat(), styles, (cents, style) => {
        expect(parseCents((cents / 100).toLocaleString('en-US', style))).toBe(cents);
      }),
    );
  });

  test.each([
    '1.234',
    '12,50',
    '1.118,50',
    '1,23,456',
    '1e3',
    '€10',
    '$',
    '.',
    '5$5',
    '21474836.48',
  ])('refuses %s', cell => {
    expect(() => parseCents(cell)).toThrow(CellError);
  });
});

describe('dates', () => {
  const times = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });

  test('every US spelling of a date gives that date', () => {
    fc.assert(
      fc.property(times, fc.constantFrom('short', 'medium', 'long', 'full'), (time, dateStyle) => {
        const cell = time.toLocaleString('en-US', {
          dateStyle,
          timeStyle: 'short',
          timeZone: 'UTC',
        });

        expect(parseDate(cell)).toBe(time.toISOString().slice(0, 10));
      }),
    );
  });

  test('an ISO timestamp gives the same instant in any tenant time zone', () => {
    fc.assert(
      fc.property(
        times,
        fc.constantFrom('America/Chicago', 'Pacific/Honolulu'),
        (time, timeZone) => {
          const timestamp = time.toISOString().replace(/\d{3}Z/, '000Z');

          expect(parseTimestamp(timestamp, timeZone)).toBe(timestamp);
        },
      ),
    );
  });

  test.each([
    ['1/17/2030 11:30 AM', '2030-01-17T17:30'],
    ['7/17/2030 11:30 AM', '2030-07-17T16:30'],
    ['1/17/30 12:00 am', '2030-01-17T06:00'],
    ['1/17/2030 12 p.m.', '2030-01-17T18:00'],
    ['January 17th, 2030 11:30 AM', '2030-01-17T17:30'],
    ['17-Jan-30 17:30', '2030-01-17T23:30'],
    ['2030-01-17T11:30:00-05:00', '2030-01-17T16:30'],
    ['47500.4791666667', '2030-01-17T17:30'],
  ])('reads %s in Chicago as %s UTC', (cell, expectedTime) => {
    expect(parseTimestamp(cell, 'America/Chicago')).toBe(`${expectedTime}:00.000Z`);
  });

  test.each([
    '13/1/2030',
    '2/30/2030',
    '01.02.2030',
    '1/17',
    '1/17/2030 13:00 PM',
    '3/10/2030 2:30 AM',
  ])('refuses %s in Chicago', cell => {
    expect(() => parseTimestamp(cell, 'America/Chicago')).toThrow(CellError);
  });
});

test('a string of digits is the same identifier', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,30}$/), digits => parseIdentifier(digits) === digits),
  );
});

test('a parser throws nothing but CellError', () => {
  const parsers = fc.constantFrom(parseCents, parseDate, parseIdentifier, cell =>
    parseTimestamp(cell, 'America/Chicago'),
  );
  const cells = fc.string({
    unit: fc.constantFrom(
      '2030',
      '1/17/',
      '12',
      '0',
      ':',
      '-',
      '+',
      '.',
      ',',
      ' ',
      'T',
      'pm',
      '$',
      '\0',
    ),
    minLength: 1,
  });
  fc.assert(
    fc.property(parsers, cells, (parseCell, cell) => {
      try {
        return !Number.isNaN(parseCell(cell));
      } catch (error) {
        return error instanceof CellError;
      }
    }),
  );
});

describe('CSV', () => {
  const HEADERS = ['ID', 'Name', 'Note'];
  const cells = fc.string({ unit: fc.constantFrom(...'aé😀1 ,;\t\n"\'=+-@') });
  const tables = fc
    .array(fc.tuple(cells, cells, fc.constant('end')))
    .map(rows => [HEADERS, ...rows]);

  function parseText(text) {
    return parseCsv(Buffer.from(text), row => row.filter(cell => HEADERS.includes(cell)).length);
  }

  test('any delimiter, line end and quoting style gives the same cells', () => {
    const dialects = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    fc.assert(
      fc.property(tables, dialects, (rows, dialect) => {
        expect(parseText(Papa.unparse(rows, dialect))).toEqual(rows);
      }),
    );
  });

  test('no exported cell starts like a formula', () => {
    fc.assert(
      fc.property(tables, rows => {
        expect(parseText(formatCsv(rows)).flat()).not.toContainEqual(
          expect.stringMatching(/^[=+\-@\t]/),
        );
      }),
    );
  });

  test('an exported cell reads back as the same text', () => {
    fc.assert(
      fc.property(tables, rows => {
        expect(parseText(formatCsv(rows)).map(row => row.map(unescapeCell))).toEqual(rows);
      }),
    );
  });
});

test('a rise equal to the oldest payments posts exactly those, without review', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 50_000 }));
  fc.assert(
    fc.property(amounts, fc.nat(10), (amountsCents, postedCount) => {
      const payments = amountsCents.map((netCents, id) => ({ id, netCents, isPosted: false }));
      const posted = payments
        .slice(0, postedCount)
        .map(payment => ({ ...payment, isPosted: true }));

      const posting = reconcilePayments(payments, {
        previousPaidCents: 0,
        paidCents: sumNetCents(posted),
        unmatchedCents: 0,
      });

      expect(posting).toEqual({ changedPayments: posted, unmatchedCents: 0, needsReview: false });
    }),
  );
});
