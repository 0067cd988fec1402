/** A transaction of the app on an invoice. */
export interface InvoicePayment {
  id: string;
  invoiceId: string;
  /** The amount less its refunds. */
  netCents: number;
  /** Whether the imported paid amount includes it. */
  isPosted: boolean;
}

interface PaidAmountChange {
  previousPaidCents: number;
  paidCents: number;
  /** Earlier rises that were too small to cover the oldest unposted payment. */
  unmatchedCents: number;
}

export interface Posting {
  /** The payments whose `isPosted` changes, with the new value. */
  changedPayments: InvoicePayment[];
  unmatchedCents: number;
  needsReview: boolean;
}

/**
 * Decides which of an invoice's `payments`, given oldest first, the file's paid amount includes.
 * A file does not list payments, so they are recognized by the change in that amount.
 */
export function reconcilePayments(payments: InvoicePayment[], change: PaidAmountChange): Posting {
  const riseCents = change.paidCents - change.previousPaidCents;
  if (riseCents < 0) {
    return reconcileFall(payments, change.paidCents, change.unmatchedCents + riseCents);
  }
  const unposted = payments.filter(payment => !payment.isPosted);
  if (unposted.length === 0) {
    return { changedPayments: [], unmatchedCents: 0, needsReview: false };
  }
  if (riseCents === 0) {
    return { changedPayments: [], unmatchedCents: change.unmatchedCents, needsReview: false };
  }

  // If this rise matches by itself, the earlier unmatched rises were payments at the office.
  const isExactMatch = sumNetCents(listCoveredPayments(unposted, riseCents)) === riseCents;
  const availableCents = isExactMatch ? riseCents : riseCents + change.unmatchedCents;
  const covered = listCoveredPayments(unposted, availableCents);
  const remainderCents = availableCents - sumNetCents(covered);
  return {
    changedPayments: covered.map(payment => ({ ...payment, isPosted: true })),
    unmatchedCents: covered.length < unposted.length ? remainderCents : 0,
    needsReview: remainderCents > 0,
  };
}

/**
 * A paid amount below the posted payments, as in an outdated file, cannot include them all. Those
 * that it does not cover count as unposted again, so that the member is not charged a second time.
 */
function reconcileFall(
  payments: InvoicePayment[],
  paidCents: number,
  unmatchedCents: number,
): Posting {
  const posted = payments.filter(payment => payment.isPosted);
  const uncovered = posted.slice(listCoveredPayments(posted, paidCents).length);
  return {
    changedPayments: uncovered.map(payment => ({ ...payment, isPosted: false })),
    unmatchedCents: Math.max(unmatchedCents, 0),
    needsReview: payments.length > 0,
  };
}

/** Returns the longest prefix of `payments` whose sum is at most `amountCents`. */
function listCoveredPayments(payments: InvoicePayment[], amountCents: number): InvoicePayment[] {
  return payments.filter((_, index) => sumNetCents(payments.slice(0, index + 1)) <= amountCents);
}

export function sumNetCents(payments: InvoicePayment[]): number {
  return payments.reduce((sum, payment) => sum + payment.netCents, 0);
}
