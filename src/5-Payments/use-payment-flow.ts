import { useEffect, useState } from 'react';

import { useAppDispatch } from '../State/hooks';
import { createPaymentFlow } from '../State/payment-thunks';
import type { PaymentFlow, PaymentStep } from '../Sync/payments/payment-flow';

/** Creates a flow that lasts as long as the screen. `step` is null while no payment is under way. */
export function usePaymentFlow(): { flow: PaymentFlow; step: PaymentStep | null } {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<PaymentStep | null>(null);
  const [flow] = useState(() => dispatch(createPaymentFlow(setStep)));
  useEffect(() => () => void flow.closeFlow(), [flow]);
  return { flow, step };
}
