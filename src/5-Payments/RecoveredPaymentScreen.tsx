import { type ReactElement, useEffect } from 'react';

import { Screen } from '../Components/Screen';
import { LoadingState } from '../Components/screen-states';
import type { RootScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectRecoveredPayment } from '../State/payment-slice';
import { PaymentStepView } from './PaymentStepView';
import { usePaymentFlow } from './use-payment-flow';

export function RecoveredPaymentScreen({
  navigation,
}: RootScreenProps<'RecoveredPayment'>): ReactElement {
  const { flow, step } = usePaymentFlow();
  // Resuming pauses reconciliation, so no other payment is selected until this screen closes.
  const recoveredPayment = useAppSelector(selectRecoveredPayment);
  useEffect(() => {
    if (recoveredPayment) {
      void flow.resumePayment(recoveredPayment);
    }
  }, [flow, recoveredPayment]);

  if (step === null) {
    return (
      <Screen title="Checking payment" onClose={() => navigation.goBack()}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <PaymentStepView flow={flow} step={step} isRecovered onClose={() => navigation.goBack()} />
  );
}
