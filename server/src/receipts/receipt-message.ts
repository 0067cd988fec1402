import { formatCents } from '../invoices/format-cents.js';
import type { MailMessage } from '../mail/mailer.js';
import type { Transaction } from '../payments/payment-schemas.js';
import type { Tenant } from '../tenants/tenant-schemas.js';
import type { ChipFields } from './receipt-queries.js';

const CARD_BRAND_NAMES: Record<string, string> = {
  amex: 'American Express',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

export function buildReceiptMessage(
  tenant: Tenant,
  transaction: Transaction,
  chipFields: ChipFields,
): Omit<MailMessage, 'to'> {
  const { refundedCents, invoiceBalanceCents } = transaction;
  const amount = formatCents(transaction.amountCents);
  return {
    subject: `Your ${amount} receipt from ${tenant.name}`,
    content: {
      heading: tenant.name,
      introduction: `Thank you. We received your payment of ${amount}.`,
      details: [
        { label: 'Amount', value: amount },
        { label: 'Refunded', value: refundedCents > 0 ? formatCents(refundedCents) : null },
        { label: 'For', value: transaction.description },
        { label: 'Date', value: formatLocalTime(transaction.createdAt, tenant.timeZone) },
        { label: 'Paid by', value: transaction.contactName },
        { label: 'Paid with', value: formatMethod(transaction) },
        { label: 'Application name', value: chipFields.applicationPreferredName },
        { label: 'AID', value: chipFields.dedicatedFileName },
        { label: 'Invoice', value: transaction.invoiceNumber },
        {
          label: 'Remaining balance',
          value: invoiceBalanceCents === null ? null : formatCents(invoiceBalanceCents),
        },
        { label: 'Received by', value: transaction.createdByName },
        { label: 'Reference', value: transaction.id },
      ],
    },
  };
}

function formatLocalTime(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-US', {
    timeZone,
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

function formatMethod({ method, checkNumber, cardBrand, last4 }: Transaction): string {
  if (method === 'cash') {
    return 'Cash';
  }
  if (method === 'check') {
    return checkNumber ? `Check ${checkNumber}` : 'Check';
  }
  const brandName = CARD_BRAND_NAMES[cardBrand ?? ''] ?? 'Card';
  return last4 ? `${brandName} ending in ${last4}` : brandName;
}
