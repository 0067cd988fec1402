import { type ReactElement, useEffect } from 'react';

import { useServices } from '../Services/app-services';
import type { HapticKind } from '../Services/device-services';
import type { PaymentFlow, PaymentStep } from '../Sync/payments/payment-flow';
import { isCardMethod } from '../Sync/payments/reader-state';
import { CollectView } from './CollectView';
import { DecisionView, FailureView, UnknownOutcomeView } from './failure-views';
import { WarningCard } from './payment-cards';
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
            <WarningCard title="An earlier payment went through" message="Don't take it again." />
          )}
          {isEarlierAttempt && (
            <WarningCard
              title="The card was charged after all"
              message="The earlier attempt went through, so nothing else was taken or recorded."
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
