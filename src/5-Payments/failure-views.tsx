import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Components/Button';
import { showToast } from '../Components/toasts';
import { useOpenSettingsAction } from '../Components/use-open-settings-action';
import { formatCents } from '../Formatting/money';
import { formatAmountAndPayer } from '../Formatting/payments';
import { joinDetails } from '../Formatting/text';
import type { PaymentTerms } from '../Storage/unfinished-payments';
import type { PaymentFlow } from '../Sync/payments/payment-flow';
import type { PaymentProblem } from '../Sync/payments/payment-outcome';
import { isCardMethod } from '../Sync/payments/reader-state';
import { palette } from '../theme';
import { describeProblem } from './problem-messages';
import { StatusLayout } from './StatusLayout';

interface OutcomeViewProps {
  flow: PaymentFlow;
  terms: PaymentTerms;
  onClose: () => void;
}

interface FailureViewProps extends OutcomeViewProps {
  problem: PaymentProblem;
  isRecovered: boolean;
}

export function FailureView({
  flow,
  terms,
  problem,
  isRecovered,
  onClose,
}: FailureViewProps): ReactElement {
  const { title, message, remedy } = describeProblem(problem);
  const openSettingsAction = useOpenSettingsAction();
  const isCard = isCardMethod(terms.method);
  // Without the form behind it, the screen has to say whose payment this was.
  const amountText = isRecovered ? formatAmountAndPayer(terms) : formatCents(terms.amountCents);

  function renderFooter(): ReactElement {
    if (isRecovered || remedy === 'none') {
      return <Button label="Done" onPress={onClose} />;
    }
    if (remedy === 'changeAmount') {
      return <Button label="Change amount" onPress={() => flow.returnToForm()} />;
    }
    return (
      <>
        <Button label="Retry" onPress={() => void flow.submitPayment(terms)} />
        <Button label="Change method" kind="outline" onPress={() => flow.returnToForm()} />
      </>
    );
  }

  return (
    <StatusLayout
      icon={isCard ? 'credit-card-off-outline' : 'cash-remove'}
      color={palette.error}
      title={title}
      message={message}
      detail={`${amountText} was not ${isCard ? 'charged' : 'recorded'}.`}
      footer={renderFooter()}
      onClose={onClose}
    >
      {remedy === 'openSettings' && (
        <Button {...openSettingsAction} kind="accent" icon="cog-outline" />
      )}
    </StatusLayout>
  );
}

/** It offers no other method, because the money may have been taken. */
export function UnknownOutcomeView({ flow, terms, onClose }: OutcomeViewProps): ReactElement {
  const amountText = formatCents(terms.amountCents);

  return (
    <StatusLayout
      icon="help"
      color={palette.warning}
      title="Not confirmed yet"
      message={
        isCardMethod(terms.method)
          ? `${amountText} may have been charged. Don't charge again.`
          : `${amountText} may have been recorded. Don't enter it again.`
      }
      detail="Retry checks the same payment. If you leave, Lapel keeps checking and shows you the result."
      footer={<Button label="Retry" onPress={() => void flow.recheckPayment()} />}
      onClose={onClose}
    />
  );
}

/** Asks whether to finish an interrupted payment, since staff may have taken the money another way. */
export function DecisionView({ flow, terms }: Omit<OutcomeViewProps, 'onClose'>): ReactElement {
  const isCard = isCardMethod(terms.method);
  usePreventRemove(true, () => showToast('error', 'Complete or cancel this payment first'));

  return (
    <StatusLayout
      icon={isCard ? 'credit-card-clock-outline' : 'cash-clock'}
      color={palette.warning}
      title="Finish this payment?"
      message={joinDetails(formatAmountAndPayer(terms), terms.description)}
      detail={
        isCard
          ? 'The card was approved but not charged yet. Cancel if they have since paid another way.'
          : `The ${terms.method} wasn't recorded. Cancel if it was handed back or has since been recorded.`
      }
      footer={
        <>
          <Button label="Complete" onPress={() => void flow.completePayment()} />
          <Button label="Cancel payment" kind="outline" onPress={() => void flow.cancelPayment()} />
        </>
      }
    />
  );
}
