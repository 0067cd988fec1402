/**
 * A payment moves `open → capturing → succeeded` or `open → canceling → failed`.
 *
 * The decision (`capturing` or `canceling`) is committed before Stripe is called, so any process can
 * finish it after a crash. The final status always follows the intent's: an authorization can
 * expire, and an administrator can capture or cancel it in Stripe's dashboard.
 *
 * Every transition reads the payment again under the tenant's lock, so the exported functions are
 * safe to repeat and to run concurrently. Each returns the intent as Stripe last reported it, or
 * null if it had no reason to call Stripe.
 */
import type Stripe from 'stripe';
import { runTenantWrite, type TenantWrite } from '../database/tenant-write.js';
import type { AppDependencies } from '../dependencies.js';
import { findPayableRefusal } from './payable-check.js';
import {
  getPayment,
  updatePaymentAttempt,
  updatePaymentStatus,
  type PaymentRow,
  type StatusChange,
} from './payment-queries.js';
import type { CardMethod } from './payment-schemas.js';
import { recordTransaction } from './record-transaction.js';
import {
  finalizeIntent,
  hasIntent,
  isMissingResourceError,
  requireStripe,
  retrieveIntent,
  type IntentReference,
} from './stripe-requests.js';
import type { CardDetails } from './transaction-queries.js';

type Dependencies = Pick<AppDependencies, 'pool' | 'stripe'>;

/** Captures an authorized payment that is still payable. Nothing else starts a capture. */
export async function confirmPayment(
  dependencies: Dependencies,
  payment: PaymentRow,
  method: CardMethod | undefined,
): Promise<Stripe.PaymentIntent | null> {
  const intent = await reconcilePayment(dependencies, payment);
  if (payment.status !== 'open') {
    return intent;
  }
  const decided = await changeOpenPayment(dependencies, payment, async write => {
    const current = await updatePaymentAttempt(write, payment.id, { method });
    return intent?.status === 'requires_capture'
      ? updatePaymentStatus(write, payment.id, await decideCapture(write, current))
      : current;
  });
  return decided.status === 'open' ? intent : reconcilePayment(dependencies, decided);
}

/** Cancels an `open` payment. A capture that has started is finished instead. */
export async function cancelPayment(
  dependencies: Dependencies,
  payment: PaymentRow,
): Promise<Stripe.PaymentIntent | null> {
  const decided = await changeOpenPayment(dependencies, payment, write =>
    updatePaymentStatus(write, payment.id, { status: 'canceling', failureCode: 'canceled' }),
  );
  return reconcilePayment(dependencies, decided);
}

/** Cancels the payment if it is `open` and idle, and finishes a decision that has been committed. */
export async function finishAbandonedPayment(
  dependencies: Dependencies,
  payment: PaymentRow,
): Promise<Stripe.PaymentIntent | null> {
  const decided = await changeOpenPayment(dependencies, payment, async (write, current) =>
    current.isIdle
      ? updatePaymentStatus(write, payment.id, { status: 'canceling', failureCode: 'expired' })
      : current,
  );
  return reconcilePayment(dependencies, decided);
}

/** Sends a committed decision to Stripe and stores a final outcome. It makes no decision. */
export async function reconcilePayment(
  dependencies: Dependencies,
  payment: PaymentRow,
): Promise<Stripe.PaymentIntent | null> {
  if (isFinished(payment)) {
    return null;
  }
  const intent = hasIntent(payment)
    ? await sendDecision(requireStripe(dependencies.stripe), payment)
    : null;
  if (intent?.status === 'succeeded') {
    await recordSuccess(dependencies, payment, intent);
  } else if (intent?.status === 'canceled' || (intent === null && payment.status === 'canceling')) {
    await recordFailure(dependencies, payment);
  }
  return intent;
}

function isFinished({ status }: PaymentRow): boolean {
  return status === 'succeeded' || status === 'failed';
}

/** Runs `change` if the payment is still `open`, and returns the resulting row either way. */
function changeOpenPayment(
  { pool }: Dependencies,
  { tenantId, id }: PaymentRow,
  change: (write: TenantWrite, current: PaymentRow) => Promise<PaymentRow>,
): Promise<PaymentRow> {
  return runTenantWrite(pool, tenantId, async write => {
    const current = await getPayment(write.client, tenantId, id);
    return current.status === 'open' ? change(write, current) : current;
  });
}

async function decideCapture(write: TenantWrite, payment: PaymentRow): Promise<StatusChange> {
  const refusal = await findPayableRefusal(write, payment);
  return refusal
    ? { status: 'canceling', failureCode: refusal.reason, payableCents: refusal.payableCents }
    : { status: 'capturing' };
}

function sendDecision(
  stripe: Stripe,
  payment: PaymentRow & IntentReference,
): Promise<Stripe.PaymentIntent | null> {
  switch (payment.status) {
    case 'capturing':
      return captureIntent(stripe, payment);
    case 'canceling':
      return cancelIntent(stripe, payment);
    default:
      return retrieveIntent(stripe, payment);
  }
}

async function captureIntent(
  stripe: Stripe,
  reference: IntentReference,
): Promise<Stripe.PaymentIntent> {
  const intent = await finalizeIntent(stripe, reference, 'capture');
  // An intent that has lost its authorization would otherwise reserve its amount indefinitely.
  return intent.status === 'requires_payment_method'
    ? finalizeIntent(stripe, reference, 'cancel')
    : intent;
}

/** Returns null if Stripe has no such intent, as after a switch from a test key to a live key. */
async function cancelIntent(
  stripe: Stripe,
  reference: IntentReference,
): Promise<Stripe.PaymentIntent | null> {
  try {
    return await finalizeIntent(stripe, reference, 'cancel');
  } catch (error) {
    if (isMissingResourceError(error)) {
      return null;
    }
    throw error;
  }
}

function recordSuccess(
  { pool }: Dependencies,
  { tenantId, id }: PaymentRow,
  intent: Stripe.PaymentIntent,
): Promise<void> {
  return runTenantWrite(pool, tenantId, async write => {
    const current = await getPayment(write.client, tenantId, id);
    if (!isFinished(current)) {
      await updatePaymentStatus(write, id, { status: 'succeeded' });
      await recordTransaction(write, {
        ...current,
        // Stripe's dashboard can capture less than the authorized amount.
        amountCents: intent.amount_received,
        card: getCardDetails(intent),
      });
    }
  });
}

function recordFailure({ pool }: Dependencies, { tenantId, id }: PaymentRow): Promise<void> {
  return runTenantWrite(pool, tenantId, async write => {
    const current = await getPayment(write.client, tenantId, id);
    if (!isFinished(current)) {
      await updatePaymentStatus(write, id, {
        status: 'failed',
        failureCode: current.failureCode ?? 'processor_canceled',
        payableCents: current.payableCents,
      });
    }
  });
}

function getCardDetails({ id, latest_charge: charge }: Stripe.PaymentIntent): CardDetails {
  const card = typeof charge === 'string' ? null : charge?.payment_method_details?.card_present;
  return {
    processorPaymentId: id,
    cardBrand: card?.brand,
    last4: card?.last4,
    applicationPreferredName: card?.receipt?.application_preferred_name,
    dedicatedFileName: card?.receipt?.dedicated_file_name,
  };
}
