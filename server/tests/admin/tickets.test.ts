import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMailer } from '../../src/mail/mailer.js';
import { readFeedToEnd } from '../support/change-feed.js';
import { getClosedAddress } from '../support/closed-port.js';
import { insertContact, insertEvent, insertRegistration } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin } from './admin-steps.js';

const ANA = { name: 'Ana Ruiz', email: 'ana@bright.example' };
const MARCUS = { name: 'Marcus Lee', email: 'marcus@acme.example' };

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;
let event;

beforeEach(async () => {
  server.smtpSink.messages.length = 0;
  staff = await signInToNewTenant(server);
  event = await insertEvent(staff, { name: 'Gala', startsAt: '2030-01-18T01:00:00Z' });
});

function registerAttendee(fields) {
  return insertRegistration(staff, { eventId: event.id, ...fields });
}

function sendTickets(...options) {
  return admin.runForTenant(staff, 'tickets', 'send', '--event', event.id, ...options);
}

function listRecipients() {
  return server.smtpSink.messages.flatMap(message => message.recipients).sort();
}

test('mails a QR image whose code checks that attendee in', async () => {
  await registerAttendee({ ...ANA, qrCode: '900000011700000021001' });
  await registerAttendee(MARCUS);
  await sendTickets();

  const image = PNG.sync.read(Buffer.from(server.smtpSink.messages[0].attachments[0].content));
  const scannedCode = jsQR(image.data, image.width, image.height).data;
  const { items } = await readFeedToEnd(staff, `/events/${event.id}/registrations`);
  const { id } = items.find(registration => registration.qrCode === scannedCode);
  const response = await staff.api.post(`/registrations/${id}/check-in`).send({});

  expect(response.body).toMatchObject({ name: 'Ana Ruiz', status: 'checked_in' });
});

test("gives the start time in the tenant's time zone", async () => {
  await registerAttendee(ANA);

  await sendTickets();

  expect(server.smtpSink.messages[0].text).toMatch(/January 17, 2030 at 7:00\sPM/);
});

test("uses the contact's email when the registration has none", async () => {
  const contact = await insertContact(staff, { email: ANA.email });
  await registerAttendee({ contactId: contact.id });

  await sendTickets();

  expect(listRecipients()).toEqual([ANA.email]);
});

test('reports the attendees without an email', async () => {
  await registerAttendee({ name: 'Guest', company: 'First River Bank' });

  expect(await sendTickets()).toContain('Without an email (1):\n  Guest, First River Bank');
});

test.each(['cancelled', 'pending_payment', 'checked_in'])(
  'sends nothing for a registration in status %s',
  async status => {
    await registerAttendee({ ...ANA, status });

    await sendTickets();

    expect(listRecipients()).toEqual([]);
  },
);

describe('after an import', () => {
  function importAna(header, cell) {
    return admin.importCsv(
      staff,
      'registrations',
      [`Name,Email,${header}`, `Ana Ruiz,${ANA.email},${cell}`],
      '--event',
      event.id,
    );
  }

  beforeEach(async () => {
    await importAna('Ticket type', 'Member');
    await sendTickets();
  });

  test('does not repeat the ticket of an updated registration', async () => {
    await importAna('Ticket type', 'VIP');

    expect(await sendTickets()).toContain(': 0 sent');
  });

  test('sends the code that replaced a generated one', async () => {
    await importAna('QR code', 'T1');

    await sendTickets();

    expect(server.smtpSink.messages[1].text).toContain('Code: T1');
  });
});

describe('with two attendees', () => {
  beforeEach(async () => {
    await registerAttendee(ANA);
    await registerAttendee(MARCUS);
  });

  function sendWithMailer(mailer) {
    const { runForTenant } = createAdmin(server, { loadMailer: async () => mailer });
    return runForTenant(staff, 'tickets', 'send', '--event', event.id);
  }

  test('a second run mails only the attendee who registered since', async () => {
    await sendTickets();
    await registerAttendee({ email: 'tom@becker.example' });

    await sendTickets();

    expect(listRecipients()).toEqual([ANA.email, MARCUS.email, 'tom@becker.example']);
  });

  test('concurrent runs mail each ticket once', async () => {
    await Promise.all([sendTickets(), sendTickets()]);

    expect(listRecipients()).toEqual([ANA.email, MARCUS.email]);
  });

  test('--resend repeats only the ticket of that address', async () => {
    await sendTickets();

    await sendTickets('--resend', 'ANA@bright.example');

    expect(listRecipients()).toEqual([ANA.email, ANA.email, MARCUS.email]);
  });

  test('--resend refuses an address that no attendee has', async () => {
    await expect(sendTickets('--resend', 'tom@becker.example')).rejects.toThrow(
      'no registered attendee',
    );
  });

  test('a refused address fails the command and does not hold up the others', async () => {
    server.smtpSink.injectFailure('reject');

    await expect(sendTickets()).rejects.toThrow('Failed (1):\n  Ana Ruiz');

    expect(listRecipients()).toEqual([MARCUS.email]);
  });

  test('the next run retries a refused address', async () => {
    server.smtpSink.injectFailure('reject');
    await expect(sendTickets()).rejects.toThrow();

    await sendTickets();

    expect(listRecipients()).toEqual([ANA.email, MARCUS.email]);
  });

  test('an unreachable SMTP server loses no ticket', async () => {
    const mailer = createMailer(`smtp://${await getClosedAddress()}`, 'mail@lapel.example');
    await expect(sendWithMailer(mailer)).rejects.toThrow('Failed (1)');

    await sendTickets();

    expect(listRecipients()).toEqual([ANA.email, MARCUS.email]);
  });

  test('a ticket whose acknowledgement is lost is not repeated', async () => {
    async function sendMail(message) {
      await server.dependencies.mailer.sendMail(message);
      throw new Error('Timeout');
    }
    await expect(sendWithMailer({ sendMail })).rejects.toThrow(`--resend ${ANA.email}`);

    await sendTickets();

    expect(listRecipients()).toEqual([ANA.email, MARCUS.email]);
  });
});
