import { type ReactElement, useEffect } from 'react';

import { WarningCard } from '../Components/WarningCard';
import { useServices } from '../Services/app-services';
import type { HapticKind } from '../Services/device-services';
import type { PaymentFlow, PaymentStep } from '../Sync/payments/payment-flow';
import { isCardMethod } from '../Sync/payments/reader-state';
import { CollectView } from './CollectView';
import { DecisionView, FailureView, UnknownOutcomeView } from './failure-views';
import { ReceiptView } from './ReceiptView';

const HAPTICS: Partial<Record<PaymentStep['status'], HapticKind>> = {
  succeeded: 'success',
  notCharged: 'error',
  unknown: 'warning',
  awaitingDecision: 'warning',
};

interface PaymentStepViewProps {
  flow: PaymentFlow;
  step: PaymentStep;
  /** A recovered payment has no amount form to return to. */
  isRecovered: boolean;
  onClose: () => void;
}

export function PaymentStepView({
  flow,
  step,
  isRecovered,
  onClose,
}: PaymentStepViewProps): ReactElement {
  const { haptics } = useServices();
  const { terms } = step;
  const haptic = HAPTICS[step.status];
  useEffect(() => {
    if (haptic) {
      haptics.playHaptic(haptic);
    }
  }, [haptics, haptic]);

  switch (step.status) {
    case 'succeeded': {
      const { amountCents, method } = step.transaction;
      const isEarlierAttempt =
        amountCents !== terms.amountCents || isCardMethod(method) !== isCardMethod(terms.method);
      return (
        <ReceiptView transaction={step.transaction} onDone={onClose}>
          {isRecovered && (
            <WarningCard
              title="This payment went through"
              message="It was interrupted. Don't take it again."
            />
          )}
          {isEarlierAttempt && (
            <WarningCard
              title="The card was charged after all"
              message={
                isCardMethod(terms.method)
                  ? 'The earlier attempt went through, so nothing else was charged.'
                  : `The ${terms.method} was not recorded, so hand it back.`
              }
            />
          )}
        </ReceiptView>
      );
    }
    case 'notCharged':
      return (
        <FailureView
          flow={flow}
          terms={terms}
          problem={step.problem}
          isRecovered={isRecovered}
          onClose={onClose}
        />
      );
    case 'unknown':
      return <UnknownOutcomeView flow={flow} terms={terms} onClose={onClose} />;
    case 'awaitingDecision':
      return <DecisionView flow={flow} terms={terms} />;
    default:
      return (
        <CollectView status={step.status} terms={terms} onCancel={() => flow.cancelCollection()} />
      );
  }
}
