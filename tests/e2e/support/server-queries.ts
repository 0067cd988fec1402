import axios from 'axios';
import { addHours } from 'date-fns/addHours';

import { listContactNotes, listTransactions } from '../../../src/Api/generated';
import { getRealServer } from '../../support/real-server';
import type { ServerTenant } from '../../support/server-tenant';

export async function fetchNoteBodies({ client }: ServerTenant, contactId: string) {
  const { data } = await listContactNotes({ client, path: { id: contactId } });
  return data.items.map(note => note.body);
}

export async function fetchTransactions({ client }: ServerTenant) {
  const startTime = addHours(new Date(), -1).toISOString();
  const endTime = addHours(new Date(), 1).toISOString();
  const { data } = await listTransactions({ client, query: { startTime, endTime } });
  return data.items;
}

/** Returns the plain text of each message that the SMTP sink received for `recipient`. */
export async function fetchMailTexts(recipient: string) {
  const { data: messages } = await axios.get(`${getRealServer().controlUrl}/mail`);
  return messages.filter(mail => mail.recipients.includes(recipient)).map(mail => mail.text);
}
