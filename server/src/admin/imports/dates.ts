import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { CellError } from './values.js';

// `yyyy` also matches a two-digit year, as a year of the first century; MIN_YEAR rules that out.
const DATE_FORMATS = [
  'M/d/yyyy',
  'yyyy-M-d',
  'M/d/yy',
  'yyyy/M/d',
  'd-MMM-yyyy',
  'd-MMM-yy',
  'd MMMM yyyy',
  'MMMM do yyyy',
  'EEEE MMMM do yyyy',
];
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

const TIME_PATTERN =
  /(?:T| | at )(?<hour>\d{1,2})(?=:| ?[ap]\.?m)(?::(?<minute>[0-5]\d))?(?::(?<second>[0-5]\d)(?:\.\d+)?)? ?(?:(?<meridiem>[ap])\.?m\.?)? ?(?<offset>Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

/** A date that a spreadsheet wrote as its number of days since 1899-12-30. */
const SERIAL_DATE_PATTERN = /^[2-7]\d{4}(\.\d+)?$/;
const SECONDS_PER_DAY = 24 * 60 * 60;

/** date-fns parses slowly, and a long file repeats few dates. */
const calendarDateCache = new Map<string, string>();

interface WrittenTime {
  /** YYYY-MM-DD. */
  date: string;
  hour: number;
  minute: number;
  second: number;
  /** The UTC offset, if the cell has one. */
  offset: string | undefined;
}

/** Returns the date that the cell shows, as YYYY-MM-DD. Any time of day is dropped. */
export function parseDate(cell: string): string {
  return parseWrittenTime(cell).date;
}

/** Returns an ISO timestamp. A time without an offset is in `timeZone`; a date alone is 00:00. */
export function parseTimestamp(cell: string, timeZone: string): string {
  const { date, hour, minute, second, offset } = parseWrittenTime(cell);
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const time = new TZDate(year, month - 1, day, hour, minute, second, offset ?? timeZone);
  if (time.getHours() !== hour) {
    throw new CellError(`does not exist in ${timeZone}, where daylight saving time skips it`);
  }
  return new Date(time.getTime()).toISOString();
}

/** Formats an ISO `timestamp` as the clocks in `timeZone` show it. */
export function formatLocalTime(timestamp: string, timeZone: string, pattern: string): string {
  return format(new TZDate(timestamp, timeZone), pattern);
}

export function getLocalDate(timestamp: string, timeZone: string): string {
  return formatLocalTime(timestamp, timeZone, 'yyyy-MM-dd');
}

function parseWrittenTime(cell: string): WrittenTime {
  const text = expandSerialDate(cell.normalize('NFKC').replace(/[\s,]+/g, ' '));
  const timeMatch = TIME_PATTERN.exec(text);
  const { hour = '0', minute = '0', second = '0', meridiem, offset } = timeMatch?.groups ?? {};
  const dateText = text.slice(0, timeMatch?.index);
  const date = calendarDateCache.get(dateText) ?? parseCalendarDate(dateText);
  calendarDateCache.set(dateText, date);
  return {
    date,
    hour: convertTo24Hour(Number(hour), meridiem),
    minute: Number(minute),
    second: Number(second),
    offset: offset?.replace(/Z|UTC/i, '+00:00'),
  };
}

function expandSerialDate(text: string): string {
  if (!SERIAL_DATE_PATTERN.test(text)) {
    return text;
  }
  const secondCount = Math.round(Number(text) * SECONDS_PER_DAY);
  return new Date(Date.UTC(1899, 11, 30, 0, 0, secondCount)).toISOString().replace('Z', '');
}

function parseCalendarDate(text: string): string {
  for (const dateFormat of DATE_FORMATS) {
    const date = parse(text, dateFormat, new Date());
    if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  throw new CellError(
    'is not a date such as 2030-01-17 or, month first, 1/17/2030, with an optional time such as 5:30 PM',
  );
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (hour > (meridiem === undefined ? 23 : 12)) {
    throw new CellError(`has an invalid hour, ${hour}`);
  }
  if (meridiem === undefined) {
    return hour;
  }
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}
