import { CommandError, getErrorMessage } from '../command-error.js';
import type { TenantContext } from '../dependencies.js';
import { formatSection, joinLines } from '../output.js';
import { listStoredEvents, requireEvent, type StoredEvent } from '../stored-events.js';
import { isCertainlyUnsent, isRecipientRefusal } from './smtp-errors.js';
import { buildTicketMessage } from './ticket-message.js';
import {
  claimTicket,
  listRegisteredAttendees,
  releaseTicket,
  type Attendee,
} from './ticket-queries.js';

const TICKETS_PER_PROGRESS_MESSAGE = 25;

type Recipient = Attendee & { email: string };

export async function sendTickets(
  context: TenantContext,
  options: { event: string; resend?: string },
): Promise<string> {
  const event = requireEvent(
    await listStoredEvents(context.pool, context.tenant.id),
    options.event,
  );
  const attendees = await listRegisteredAttendees(context, event.id);
  const recipients = selectRecipients(attendees, options.resend);

  const { sentCount, failures } = await deliverTickets(context, event, recipients);

  const previouslySentCount = attendees.filter(attendee => attendee.ticketSentAt !== null).length;
  const namesWithoutEmail = attendees
    .filter(attendee => attendee.email === null)
    .map(({ name, company }) => (company ? `${name}, ${company}` : name));
  const summary = [
    `Tickets for ${event.name}: ${sentCount} sent, ${previouslySentCount} sent earlier`,
    ...formatSection('Without an email', namesWithoutEmail),
  ];
  if (failures.length > 0) {
    throw new CommandError([...summary, ...formatSection('Failed', failures)].join('\n'));
  }
  return joinLines(summary);
}

function selectRecipients(attendees: Attendee[], resendEmail: string | undefined): Recipient[] {
  const recipients = attendees.filter((attendee): attendee is Recipient => attendee.email !== null);
  if (resendEmail === undefined) {
    return recipients.filter(recipient => recipient.ticketSentAt === null);
  }
  const matches = recipients.filter(
    ({ email }) => email.toLowerCase() === resendEmail.toLowerCase(),
  );
  if (matches.length === 0) {
    throw new CommandError(`--resend: no registered attendee has the email "${resendEmail}".`);
  }
  return matches;
}

/** Claims each ticket before sending it, so that neither a crash nor a second run repeats one. */
async function deliverTickets(
  context: TenantContext,
  event: StoredEvent,
  recipients: Recipient[],
): Promise<{ sentCount: number; failures: string[] }> {
  const mailer = await context.loadMailer();
  const failures: string[] = [];
  let sentCount = 0;
  for (const [index, recipient] of recipients.entries()) {
    if (index > 0 && index % TICKETS_PER_PROGRESS_MESSAGE === 0) {
      context.reportProgress(`Sent ${sentCount} of ${recipients.length} tickets`);
    }
    const qrCode = await claimTicket(context, recipient);
    if (qrCode === null) {
      continue;
    }
    const message = await buildTicketMessage(context.tenant, event, recipient, qrCode);
    try {
      await mailer.sendMail({ ...message, to: recipient.email });
      sentCount++;
    } catch (error) {
      failures.push(await handleFailure(context, recipient, error));
      if (!isRecipientRefusal(error)) {
        context.reportProgress(
          `Stopped at ticket ${index + 1} of ${recipients.length}. Run the command again to continue.`,
        );
        break;
      }
    }
  }
  return { sentCount, failures };
}

/** Releases the ticket unless it may have been delivered, and returns the line for the summary. */
async function handleFailure(
  context: TenantContext,
  recipient: Recipient,
  error: unknown,
): Promise<string> {
  const failure = `${recipient.name} <${recipient.email}>: ${getErrorMessage(error)}.`;
  if (!isCertainlyUnsent(error)) {
    return `${failure} It may have been delivered; if not, use --resend ${recipient.email}.`;
  }
  await releaseTicket(context, recipient);
  return `${failure} It was not sent, so the same command will try it again.`;
}
