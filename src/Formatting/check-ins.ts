import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatTime } from './dates';

interface CheckInFields {
  status: string;
  checkedInAt: string | null;
  checkedInByName: string | null;
}

/** Formats the reason why a registration whose status is not `registered` cannot be checked in. */
export function formatRefusal({ status, checkedInAt, checkedInByName }: CheckInFields): string {
  if (checkedInAt !== null) {
    const day = isToday(parseISO(checkedInAt)) ? '' : ` on ${formatDate(checkedInAt)}`;
    return `Already checked in at ${formatTime(checkedInAt)} by ${checkedInByName}${day}`;
  }
  return status === 'cancelled' ? 'Registration cancelled' : 'Ticket not paid yet';
}
