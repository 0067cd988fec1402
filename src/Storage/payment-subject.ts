import type { Event, Invoice, Registration } from '../Api/generated';
import type { PaymentOrigin } from '../payment-route-params';
import type { SqlExecutor } from '../Services/sqlite';
import { type RecordTable, selectRecords } from './cached-records';
import { type LocalContact, readContact } from './contacts';

/** The records that a payment is for. */
export type PaymentSubject =
  | { kind: 'invoice'; contact: LocalContact; invoice: Invoice }
  | { kind: 'sale'; contact: LocalContact | null }
  | {
      kind: 'registration';
      event: Event;
      registration: Registration;
      ticketName: string;
      priceCents: number;
    };

/** Returns null if a record that `origin` requires is not in the cache, or a ticket has no price. */
export async function readPaymentSubject(
  executor: SqlExecutor,
  origin: PaymentOrigin,
): Promise<PaymentSubject | null> {
  function selectById<Result>(table: RecordTable, id: string): Promise<Result[]> {
    return selectRecords(executor, table, 'WHERE id = ?', [id]);
  }

  if (origin.kind === 'registration') {
    const [event] = await selectById<Event>('events', origin.eventId);
    const [registration] = await selectById<Registration>('registrations', origin.registrationId);
    const ticketType = event?.ticketTypes.find(({ id }) => id === registration?.ticketTypeId);
    if (!event || !registration || !ticketType?.priceCents) {
      return null;
    }
    const { name: ticketName, priceCents } = ticketType;
    return { kind: 'registration', event, registration, ticketName, priceCents };
  }
  const contact = origin.contactId ? await readContact(executor, origin.contactId) : null;
  if (origin.kind === 'sale') {
    return { kind: 'sale', contact };
  }
  const [invoice] = await selectById<Invoice>('invoices', origin.invoiceId);
  return contact && invoice ? { kind: 'invoice', contact, invoice } : null;
}
