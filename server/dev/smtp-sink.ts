import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CapturedMail extends Email {
  /** The envelope's RCPT TO addresses. */
  recipients: string[];
}

export interface SmtpSink {
  url: string;
  messages: CapturedMail[];
  /** Makes the sink refuse the next RCPT TO command, or never respond to it. */
  injectFailure(mode: SmtpFailureMode): void;
  /** Returns how many injected failures no command has reached yet. */
  countQueuedFailures(): number;
  close(): Promise<void>;
}

type SmtpFailureMode = 'reject' | 'hang';

/** Starts an SMTP server on an ephemeral loopback port. It stores mail and delivers none. */
export async function startSmtpSink(onMessage?: (mail: CapturedMail) => void): Promise<SmtpSink> {
  const messages: CapturedMail[] = [];
  const failures: SmtpFailureMode[] = [];

  async function captureMessage(stream: Readable, recipients: string[]): Promise<void> {
    const mail = { ...(await PostalMime.parse(await buffer(stream))), recipients };
    messages.push(mail);
    onMessage?.(mail);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(_address, _session, callback): void {
      const failure = failures.shift();
      if (failure !== 'hang') {
        callback(failure === 'reject' ? new Error('Injected RCPT TO failure') : null);
      }
    },
    onData(stream, session, callback): void {
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
      captureMessage(stream, recipients).then(() => callback(), callback);
    },
  });
  // A client that resets its connection emits 'error', which ends the process unless it is handled.
  server.on('error', () => {});

  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    injectFailure: mode => failures.push(mode),
    countQueuedFailures: () => failures.length,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
