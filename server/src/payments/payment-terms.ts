import { assertContactExists } from '../contacts/contact-queries.js';
import type { Queryable } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { ApiError, createValidationError } from '../http/errors.js';
import { getInvoice } from '../invoices/invoice-queries.js';
import { getTenant } from '../tenants/tenant-queries.js';
import { hasCancellation } from './cancellation-queries.js';
import { findPayableRefusal } from './payable-check.js';
import type { PaymentTerms } from './payment-queries.js';
import type { PaymentRequest } from './payment-schemas.js';
import { getTicket } from './ticket-queries.js';

const MIN_SALE_CENTS = 50;
const MAX_SALE_CENTS = 1_000_000;

type DefaultTerms = Pick<PaymentTerms, 'contactId' | 'description'>;

/** Returns the tenant's Stripe account id, or throws `payments_disabled`. */
export async function requirePaymentsEnabled(
  database: Queryable,
  tenantId: string,
): Promise<string> {
  const { paymentsEnabled, processorAccountId } = await getTenant(database, tenantId);
  if (!paymentsEnabled || processorAccountId === null) {
    throw new ApiError('payments_disabled', `paymentsEnabled is false for tenant ${tenantId}`);
  }
  return processorAccountId;
}

/** Checks a new payment of any method and fills in its defaults. Throws if it is not acceptable. */
export async function validateTerms(
  write: TenantWrite,
  request: PaymentRequest,
): Promise<PaymentTerms> {
  if (request.id && (await hasCancellation(write, request.id))) {
    throw new ApiError('duplicate_id', `id ${request.id} belongs to a canceled payment`);
  }
  await assertContactExists(write, request.contactId);
  const defaults = await validateLink(write, request);
  const terms = {
    amountCents: request.amountCents,
    description: request.description ?? defaults.description,
    contactId: request.contactId ?? defaults.contactId,
    invoiceId: request.invoiceId ?? null,
    registrationId: request.registrationId ?? null,
  };
  const refusal = await findPayableRefusal(write, terms);
  if (refusal) {
    const { message, ...details } = refusal;
    throw new ApiError('not_payable', message, details);
  }
  return terms;
}

async function validateLink(
  { client, tenantId }: TenantWrite,
  { amountCents, contactId, invoiceId, registrationId }: PaymentRequest,
): Promise<DefaultTerms> {
  if (invoiceId && registrationId) {
    throw createValidationError('registrationId', 'Cannot be combined with invoiceId');
  }
  if (invoiceId) {
    const invoice = await getInvoice(client, tenantId, invoiceId);
    if (contactId && contactId !== invoice.contactId) {
      throw createValidationError('contactId', `Invoice ${invoiceId} belongs to another contact`);
    }
    return { contactId: invoice.contactId, description: `Invoice ${invoice.number}` };
  }
  if (registrationId) {
    const ticket = await getTicket(client, tenantId, registrationId);
    return { contactId: ticket.contactId, description: `${ticket.eventName}: ${ticket.typeName}` };
  }
  if (amountCents < MIN_SALE_CENTS || amountCents > MAX_SALE_CENTS) {
    throw createValidationError(
      'amountCents',
      `An ad hoc sale must be between ${MIN_SALE_CENTS} and ${MAX_SALE_CENTS} cents`,
    );
  }
  return { contactId: null, description: 'Sale' };
}

/** Returns whether `request` repeats the amount and links that are stored under its id. */
export function hasSameTerms(stored: PaymentTerms, request: PaymentRequest): boolean {
  const defaultContactId = stored.invoiceId || stored.registrationId ? stored.contactId : null;
  return (
    stored.amountCents === request.amountCents &&
    stored.invoiceId === (request.invoiceId ?? null) &&
    stored.registrationId === (request.registrationId ?? null) &&
    stored.contactId === (request.contactId ?? defaultContactId)
  );
}

export function createDuplicateIdError(id: string): ApiError {
  return new ApiError(
    'duplicate_id',
    `id ${id} belongs to a payment with a different amountCents, method or link`,
  );
}
