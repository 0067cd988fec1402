import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Returns the `YYYY-MM-DD` date of `time` in the phone's time zone. */
export function toLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the `YYYY-MM-DD` date on which `event` starts, in the phone's time zone. */
export function getStartDate(event: { startsAt: string }): string {
  return toLocalDate(parseISO(event.startsAt));
}

/** Formats an ISO timestamp as `10:42 AM`. */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'h:mm a');
}

/** Formats a date or timestamp as `Jan 8`, with the year when it is not the current one. */
export function formatDate(isoText: string): string {
  // Unlike `new Date`, `parseISO` reads a date without a time as local midnight.
  const time = parseISO(isoText);
  return format(time, isSameYear(time, new Date()) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats a date or timestamp as `Friday, January 8`. */
export function formatLongDate(isoText: string): string {
  return format(parseISO(isoText), 'EEEE, MMMM d');
}

/** Formats a date or timestamp as `Yesterday`, `Today`, `Tomorrow` or `Jan 15`. */
export function formatDay(isoText: string): string {
  return getRelativeDayName(isoText) ?? formatDate(isoText);
}

/** Formats an ISO timestamp as `Today, 9:15 AM` or `Jan 3, 9:15 AM`. */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats a date as `Due today` or `Due Jan 15`. */
export function formatDueDate(date: string): string {
  return `Due ${getRelativeDayName(date)?.toLowerCase() ?? formatDate(date)}`;
}

function getRelativeDayName(isoText: string): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(parseISO(isoText), new Date())];
}
