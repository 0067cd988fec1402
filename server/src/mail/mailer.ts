import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

import { INLINE_IMAGE_CID, type MailContent, renderHtml, renderText } from './mail-content.js';

/** Bounds the whole SMTP exchange, so that a route responds inside the app's 15 s timeout. */
const SEND_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  content: MailContent;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. Rejects on a refusal or a timeout. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // These close a silent connection. pTimeout below also covers a server that responds slowly.
    connectionTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  async function sendMail({ to, subject, content }: MailMessage): Promise<void> {
    const { image } = content;
    const delivery = transport.sendMail({
      from,
      // nodemailer parses a string as an address list; an object is always one recipient.
      to: { name: '', address: to },
      subject,
      text: renderText(content),
      html: renderHtml(content),
      attachments: image
        ? [{ cid: INLINE_IMAGE_CID, filename: image.filename, content: image.content }]
        : [],
    });
    await pTimeout(delivery, {
      milliseconds: SEND_TIMEOUT_MS,
      message: `The SMTP server did not accept the message within ${SEND_TIMEOUT_MS} ms`,
    });
  }

  return { sendMail };
}
