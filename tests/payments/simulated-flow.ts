import type { PaymentTerms } from '../../src/Storage/unfinished-payments';
import { PaymentFlow, type PaymentStep } from '../../src/Sync/payments/payment-flow';
import type { SimulatedPhone } from '../sync/simulated-phone';

/** By default, a $5.00 sale by tap. */
export function buildTerms(fields: Partial<PaymentTerms> = {}): PaymentTerms {
  return {
    method: 'tap',
    amountCents: 500,
    description: null,
    checkNumber: null,
    payerName: null,
    ...fields,
  };
}

/** Returns a payment flow without its screens, and a getter for the step that they would show. */
export function startFlow(phone: SimulatedPhone) {
  let currentStep: PaymentStep | null = null;
  const flow = new PaymentFlow(phone.session, step => {
    currentStep = step;
  });
  return { flow, getStep: () => currentStep };
}
