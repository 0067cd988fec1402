import type { ReactElement } from 'react';

import { Screen } from '../Components/Screen';
import { EmptyState, QueryFallback } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import type { PaymentOrigin } from '../payment-route-params';
import type { RootScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { useGetPaymentSubjectQuery } from '../State/payment-endpoints';
import { selectPaymentsEnabled } from '../State/session-slice';
import type { PaymentSubject } from '../Storage/payment-subject';
import { AmountForm } from './AmountForm';
import { getNotPayableReason } from './payment-rules';
import { PaymentStepView } from './PaymentStepView';
import { describeProblem } from './problem-messages';
import { usePaymentDraft } from './use-payment-draft';
import { usePaymentFlow } from './use-payment-flow';

function getTitle(origin: PaymentOrigin): string {
  switch (origin.kind) {
    case 'invoice':
      return 'Pay invoice';
    case 'registration':
      return 'Walk-up payment';
    case 'sale':
      return origin.contactId === undefined ? 'Quick sale' : 'Take payment';
  }
}

/** Every step of a payment is on this one route, so Back can never return to a finished step. */
export function PaymentAmountScreen({
  route,
  navigation,
}: RootScreenProps<'PaymentAmount'>): ReactElement {
  const query = useGetPaymentSubjectQuery(route.params);
  const frame = { title: getTitle(route.params), onClose: () => navigation.goBack() };

  if (query.data) {
    return <PaymentSteps subject={query.data} {...frame} />;
  }
  return (
    <Screen {...frame}>
      <ScrollBody>
        {query.data === null ? (
          <EmptyState
            icon="file-search-outline"
            title="Nothing to pay"
            message="The office has removed this record or its price."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}

interface PaymentStepsProps {
  subject: PaymentSubject;
  title: string;
  onClose: () => void;
}

function PaymentSteps({ subject, title, onClose }: PaymentStepsProps): ReactElement {
  const { flow, step } = usePaymentFlow();
  const draft = usePaymentDraft(subject);
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);

  // A payment under way finishes, whatever has since happened to the tenant or the subject.
  if (step !== null) {
    return <PaymentStepView flow={flow} step={step} isRecovered={false} onClose={onClose} />;
  }
  const problemCode = paymentsEnabled ? getNotPayableReason(subject) : 'payments_disabled';
  if (problemCode !== null) {
    const problem = describeProblem({ code: problemCode });
    return (
      <Screen title={title} onClose={onClose}>
        <ScrollBody>
          <EmptyState
            icon="credit-card-off-outline"
            title={problem.title}
            message={problem.message}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <AmountForm
      draft={draft}
      title={title}
      onSubmit={terms => void flow.submitPayment(terms)}
      onClose={onClose}
    />
  );
}
