import type { TicketType } from '../Api/generated';
import { SAVE_FAILED_MESSAGE } from '../Components/toasts';
import { formatRefusal } from '../Formatting/check-ins';
import { formatDayAndTime } from '../Formatting/dates';
import { formatCents } from '../Formatting/money';
import { joinDetails, joinSentences } from '../Formatting/text';
import type { MembershipAlert } from '../Storage/membership-alerts';
import type { CheckInResult, UnknownCodeResult } from '../Sync/events/check-in';

/** `failed` means that SQLite could not store the action. */
export type DisplayedResult = CheckInResult | { kind: 'failed' };

export type ResultTone = 'success' | 'duplicate' | 'refusal' | 'undo';

export interface ResultMessage {
  tone: ResultTone;
  title: string;
  detail: string;
  alerts: { contactId: string; text: string }[];
}

function formatTicketName({ name }: TicketType): string {
  return /ticket/i.test(name) ? name : `${name} ticket`;
}

/** Names the alert's organization, unless it is `impliedCompany`. */
function formatAlert(alert: MembershipAlert, impliedCompany: string | null): string {
  const { organizationName, isLapsed, balanceCents } = alert;
  const prefix = joinDetails(
    organizationName !== impliedCompany && organizationName,
    isLapsed && 'Lapsed',
  );
  const balanceLabel = prefix === '' ? 'Balance' : 'balance';
  return joinDetails(prefix, balanceCents > 0 && `${balanceLabel} ${formatCents(balanceCents)}`);
}

function describeUnknownCode({
  isListStale,
  listUpdatedAt,
}: UnknownCodeResult): Pick<ResultMessage, 'title' | 'detail'> {
  if (listUpdatedAt === null) {
    return {
      title: "Can't check this code yet",
      detail: "The attendee list hasn't finished downloading.",
    };
  }
  return {
    title: 'Code not found for this event',
    detail: isListStale
      ? `Offline. List last updated: ${formatDayAndTime(listUpdatedAt)}`
      : 'Try searching by name.',
  };
}

export function buildResultMessage(
  result: DisplayedResult,
  ticketTypes: TicketType[],
): ResultMessage {
  switch (result.kind) {
    case 'admitted': {
      const { name, company, ticketTypeId } = result.attendee;
      const ticketType = ticketTypes.find(({ id }) => id === ticketTypeId);
      return {
        tone: 'success',
        // The no-break space keeps "in" from wrapping onto a line of its own.
        title: `${name} checked\u00A0in`,
        detail: joinDetails(company, ticketType && formatTicketName(ticketType)),
        alerts: result.alerts.map(alert => ({
          contactId: alert.contactId,
          text: formatAlert(alert, result.alerts.length === 1 ? company : null),
        })),
      };
    }
    case 'refused':
      return {
        tone: result.attendee.status === 'checked_in' ? 'duplicate' : 'refusal',
        title: result.attendee.name,
        detail: formatRefusal(result.attendee),
        alerts: [],
      };
    case 'undone':
      return { tone: 'undo', title: result.attendee.name, detail: 'Check-in undone', alerts: [] };
    case 'unknownCode':
      return { tone: 'refusal', ...describeUnknownCode(result), alerts: [] };
    case 'failed':
      return { tone: 'refusal', title: 'Not saved', detail: SAVE_FAILED_MESSAGE, alerts: [] };
  }
}

/** Formats the whole message as one line, for a screen reader or a toast. */
export function formatResultSummary({ title, detail, alerts }: ResultMessage): string {
  return joinSentences(title, detail, ...alerts.map(alert => alert.text));
}
