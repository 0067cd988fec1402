import { formatCents } from './money';
import { formatCount, joinDetails } from './text';

interface TransactionAmounts {
  amountCents: number;
  refundedCents: number;
}

interface PaymentDetails {
  method: keyof typeof METHOD_LABELS;
  cardBrand: string | null;
  last4: string | null;
  checkNumber: string | null;
}

export const PAYMENTS_OFFLINE_MESSAGE = 'Payments need a connection';

export const TAP_UNSUPPORTED_MESSAGE = "This phone doesn't support tap to pay; use a card reader";

export const METHOD_LABELS = {
  tap: 'Tap on phone',
  reader: 'Card reader',
  cash: 'Cash',
  check: 'Check',
} as const;

const CARD_BRAND_NAMES: Partial<Record<string, string>> = {
  amex: 'American Express',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

/** Formats as `Visa •••• 4242`, `Check #1042` or `Cash`. */
export function formatTender({ method, cardBrand, last4, checkNumber }: PaymentDetails): string {
  if (method === 'cash' || method === 'check') {
    return checkNumber ? `Check #${checkNumber.replace(/^#/, '')}` : METHOD_LABELS[method];
  }
  const brandName = CARD_BRAND_NAMES[cardBrand ?? ''] ?? 'Card';
  return last4 ? `${brandName} •••• ${last4}` : brandName;
}

/** Formats as `$40.00 from Ana Ruiz`, or as `$40.00` without a payer. */
export function formatAmountAndPayer(payment: {
  amountCents: number;
  payerName: string | null;
}): string {
  const amountText = formatCents(payment.amountCents);
  return payment.payerName === null ? amountText : `${amountText} from ${payment.payerName}`;
}

/** Returns the total of `transactions` less their refunds. */
export function sumNetCents(transactions: TransactionAmounts[]): number {
  return transactions.reduce(
    (sum, { amountCents, refundedCents }) => sum + amountCents - refundedCents,
    0,
  );
}

/** Formats as `12 payments · $640.00`. */
export function formatTransactionTotal(transactions: TransactionAmounts[]): string {
  return joinDetails(
    formatCount(transactions.length, 'payment'),
    formatCents(sumNetCents(transactions)),
  );
}

/** Formats a `fraction` from 0 to 1 as `82%`. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
