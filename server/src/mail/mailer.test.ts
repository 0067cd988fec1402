import { afterEach, beforeEach, expect, test } from 'vitest';
import { startSmtpSink, type SmtpSink } from '../../dev/smtp-sink.js';
import { createMailer } from './mailer.js';

let sink: SmtpSink;

beforeEach(async () => {
  sink = await startSmtpSink();
});

afterEach(() => sink.close());

async function sendMessage({ to = 'ana@bakery.example', subject = 'Receipt', ...content } = {}) {
  await createMailer(sink.url, 'Lapel <mail@chamber.example>').sendMail({
    to,
    subject,
    content: { heading: 'Chamber', introduction: 'Thank you.', details: [], ...content },
  });
  return sink.messages[0];
}

test('renders each detail in the text part', async () => {
  const mail = await sendMessage({ details: [{ label: 'Paid by', value: 'José Peña' }] });

  expect(mail.text).toContain('Paid by: José Peña');
});

test('omits a detail whose value is null', async () => {
  const mail = await sendMessage({ details: [{ label: 'Invoice', value: null }] });

  expect(mail.text + mail.html).not.toContain('Invoice');
});

test('escapes markup in every string of the HTML part', async () => {
  const markup = '"><script>';

  const mail = await sendMessage({
    heading: markup,
    introduction: markup,
    image: { filename: 'code.png', content: Buffer.from('png'), altText: markup },
    details: [{ label: markup, value: markup }],
  });

  expect(mail.html).not.toContain('<script>');
  expect(mail.html).toContain('&quot;&gt;&lt;script&gt;');
});

test('attaches the image under the Content-ID that the HTML part references', async () => {
  const image = { filename: 'code.png', content: Buffer.from('png'), altText: 'Ticket code' };

  const mail = await sendMessage({ image });

  const contentId = mail.html.match(/src="cid:(.+?)"/)[1];
  expect(mail.attachments).toMatchObject([{ contentId: `<${contentId}>`, mimeType: 'image/png' }]);
});

test('keeps a line break in the subject from adding a header', async () => {
  const mail = await sendMessage({ subject: 'Receipt\r\nCc: other@bakery.example' });

  expect(mail.cc).toBeUndefined();
  expect(mail.recipients).toEqual(['ana@bakery.example']);
});

test('rejects when the SMTP server refuses the recipient', async () => {
  sink.injectFailure('reject');

  await expect(sendMessage()).rejects.toMatchObject({ code: 'EENVELOPE' });
});
