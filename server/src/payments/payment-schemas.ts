import { z } from 'zod';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/field-schemas.js';

/** Stripe's limits for a charge in US dollars. */
const MIN_CARD_CENTS = 50;
const MAX_AMOUNT_CENTS = 99_999_999;

const cardMethodSchema = z.enum(['tap', 'reader']).meta({ id: 'CardMethod' });

const manualMethodSchema = z.enum(['cash', 'check']).meta({ id: 'ManualMethod' });

const notPayableReasonSchema = z
  .enum([
    'invoice_void',
    'invoice_paid',
    'exceeds_balance',
    'payment_in_progress',
    'registration_cancelled',
    'registration_paid',
    'ticket_price_mismatch',
  ])
  .meta({ id: 'NotPayableReason' });

const failureCodeSchema = z
  .enum([
    'card_declined',
    'canceled',
    'expired',
    'processor_canceled',
    ...notPayableReasonSchema.options,
  ])
  .meta({ id: 'PaymentFailureCode' });

export const transactionSchema = z
  .object({
    id: idSchema.describe('For a card, the id of its payment'),
    tenantId: idSchema,
    contactId: idSchema.nullable(),
    invoiceId: idSchema.nullable(),
    registrationId: idSchema.nullable(),
    amountCents: z.int(),
    refundedCents: z.int(),
    description: z.string(),
    method: z
      .enum([...cardMethodSchema.options, ...manualMethodSchema.options])
      .meta({ id: 'PaymentMethod' }),
    status: z.enum(['succeeded', 'refunded']),
    processorPaymentId: z.string().nullable(),
    cardBrand: z.string().nullable(),
    last4: z.string().nullable(),
    checkNumber: z.string().nullable(),
    receiptEmail: z.string().nullable().describe('The recipient of the latest receipt'),
    contactName: z.string().nullable().describe("The attendee's name, or else the contact's"),
    contactEmail: z.string().nullable().describe("The attendee's email, or else the contact's"),
    invoiceNumber: z.string().nullable(),
    invoiceBalanceCents: z.int().nullable().describe("The invoice's current balance"),
    eventName: z.string().nullable(),
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.describe('Advances with each refund and receipt'),
  })
  .meta({ id: 'Transaction' });

// Calling nullable() on a named schema would make its shared OpenAPI component nullable.
export const paymentSchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'succeeded', 'failed']),
    pendingState: z
      .enum(['awaiting_card', 'authorized', 'capturing', 'canceling', 'unknown'])
      .nullable()
      .describe('Null unless status is pending. unknown means that Stripe reported no outcome'),
    isAuthorized: z.boolean().describe('True while an authorization awaits its capture'),
    failureCode: z
      .union([failureCodeSchema, z.null()])
      .describe('card_declined leaves the payment pending; every other code ends in failed'),
    declineCode: z.string().nullable().describe("Stripe's reason for the latest decline"),
    payableCents: z.int().nullable().describe('Set if failureCode is a NotPayableReason'),
    transaction: z.union([transactionSchema, z.null()]),
  })
  .meta({ id: 'Payment' });

export const paymentIntentSchema = z
  .object({ ...paymentSchema.shape, clientSecret: z.string(), connectionToken: z.string() })
  .meta({ id: 'PaymentIntent' });

const paymentRequestSchema = z.object({
  id: idSchema.optional(),
  amountCents: z.int().min(1).max(MAX_AMOUNT_CENTS),
  description: createNullableSchema(createTextSchema(200)).optional(),
  contactId: idSchema.nullish(),
  invoiceId: idSchema.nullish(),
  registrationId: idSchema.nullish(),
});

export const intentRequestSchema = paymentRequestSchema
  .extend({
    amountCents: z
      .int()
      .min(MIN_CARD_CENTS, `The processor's minimum for a card is ${MIN_CARD_CENTS} cents`)
      .max(MAX_AMOUNT_CENTS),
    method: cardMethodSchema.optional(),
  })
  .meta({ id: 'PaymentIntentRequest' });

export const confirmRequestSchema = z
  .object({ paymentId: idSchema, method: cardMethodSchema.optional() })
  .meta({ id: 'ConfirmPaymentRequest' });

export const transactionRequestSchema = paymentRequestSchema
  .extend({
    method: manualMethodSchema,
    checkNumber: createNullableSchema(createTextSchema(30)).optional(),
  })
  .meta({ id: 'TransactionRequest' });

export const paymentConflictSchema = z
  .object({
    code: z.enum(['not_payable', 'duplicate_id']),
    message: z.string(),
    reason: notPayableReasonSchema.optional(),
    payableCents: z.int().optional(),
  })
  .meta({ id: 'PaymentConflict' });

export type CardMethod = z.infer<typeof cardMethodSchema>;
export type NotPayableReason = z.infer<typeof notPayableReasonSchema>;
export type FailureCode = z.infer<typeof failureCodeSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentWithSecrets = z.infer<typeof paymentIntentSchema>;
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;
export type IntentRequest = z.infer<typeof intentRequestSchema>;
export type TransactionRequest = z.infer<typeof transactionRequestSchema>;
