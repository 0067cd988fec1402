import QRCode from 'qrcode';
import type { MailMessage } from '../../mail/mailer.js';
import type { Tenant } from '../../tenants/tenant-schemas.js';
import type { StoredEvent } from '../stored-events.js';
import type { Attendee } from './ticket-queries.js';

const PIXELS_PER_MODULE = 10;

export async function buildTicketMessage(
  tenant: Tenant,
  event: StoredEvent,
  attendee: Attendee,
  qrCode: string,
): Promise<Omit<MailMessage, 'to'>> {
  const startTime = new Date(event.startsAt).toLocaleString('en-US', {
    timeZone: tenant.timeZone,
    dateStyle: 'full',
    timeStyle: 'short',
  });
  return {
    subject: `Your ticket for ${event.name}`,
    content: {
      heading: event.name,
      introduction: `Here is your ticket from ${tenant.name}. Show this code when you arrive.`,
      image: {
        filename: 'ticket.png',
        content: await QRCode.toBuffer(qrCode, { scale: PIXELS_PER_MODULE }),
        altText: 'QR code of your ticket',
      },
      details: [
        { label: 'Attendee', value: attendee.name },
        { label: 'Company', value: attendee.company },
        { label: 'Ticket', value: attendee.ticketTypeName },
        { label: 'When', value: startTime },
        { label: 'Where', value: event.location },
        { label: 'Code', value: qrCode },
      ],
    },
  };
}
