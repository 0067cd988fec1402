import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PaymentMethod } from '../Api/generated';
import { Button } from '../Components/Button';
import { METHOD_ICONS } from '../Components/TransactionCard';
import { useKeepAwake } from '../Components/use-keep-awake';
import { formatPercentage } from '../Formatting/payments';
import type { ReaderPrompt } from '../Services/card-terminal';
import { useAppSelector } from '../State/hooks';
import { selectReader } from '../State/payment-slice';
import type { PaymentTerms } from '../Storage/unfinished-payments';
import { isCancelable, type ProgressStatus } from '../Sync/payments/payment-outcome';
import type { ReaderState } from '../Sync/payments/reader-state';
import { palette } from '../theme';
import { StatusLayout } from './StatusLayout';

const PROMPT_MESSAGES: Record<ReaderPrompt, string> = {
  present_card: 'Tap, insert or swipe the card on the reader',
  tap_card: 'Hold the card to the reader',
  insert_card: 'Insert the card',
  swipe_card: 'Swipe the card',
  insert_or_swipe_card: 'Insert or swipe the card',
  remove_card: 'Remove the card',
  retry_card: 'Try the card again',
  card_removed_early: 'The card was removed too soon. Try again',
  multiple_cards: 'Hold only one card at a time',
  try_another_card: 'Try another card',
  try_another_method: 'Try tapping, inserting or swiping instead',
  check_mobile_device: 'Ask the cardholder to check their phone',
};

function describePrompt(method: PaymentMethod, prompt: ReaderPrompt | null): string {
  if (method === 'tap' && (prompt === null || prompt === 'tap_card' || prompt === 'present_card')) {
    return 'Hold the card to the phone until it beeps';
  }
  return PROMPT_MESSAGES[prompt ?? 'present_card'];
}

function describePreparation(method: PaymentMethod, reader: ReaderState): string {
  if (reader.updateProgress === null) {
    return method === 'tap' ? 'Starting tap to pay' : 'Connecting to the card reader';
  }
  const activity = reader.method === 'tap' ? 'Setting up tap to pay' : 'Updating the reader';
  return `${activity} · ${formatPercentage(reader.updateProgress)}`;
}

function describeProgress(
  status: ProgressStatus,
  method: PaymentMethod,
  reader: ReaderState,
): { title: string; detail: string } {
  switch (status) {
    case 'preparing':
      return { title: 'Getting ready', detail: describePreparation(method, reader) };
    case 'collecting':
      return { title: 'Present card', detail: describePrompt(method, reader.prompt) };
    case 'authorizing':
      return {
        title: 'Processing',
        detail:
          reader.prompt === 'remove_card' ? PROMPT_MESSAGES.remove_card : 'Waiting for the bank',
      };
    case 'checking':
      return { title: 'Checking payment', detail: "Don't take it again while Lapel checks" };
    case 'recording':
      return { title: 'Recording payment', detail: 'This takes a moment' };
    case 'canceling':
      return { title: 'One moment', detail: 'Cancelling the earlier attempt' };
  }
}

interface CollectViewProps {
  status: ProgressStatus;
  terms: PaymentTerms;
  onCancel: () => void;
}

/** Shows a payment in progress. Back acts as Cancel, and does nothing once the card is read. */
export function CollectView({ status, terms, onCancel }: CollectViewProps): ReactElement {
  const reader = useAppSelector(selectReader);
  usePreventRemove(true, onCancel);
  useKeepAwake();

  return (
    <StatusLayout
      icon={status === 'collecting' ? METHOD_ICONS[terms.method] : 'timer-sand'}
      amountCents={terms.amountCents}
      {...describeProgress(status, terms.method, reader)}
      footer={
        <Button
          label="Cancel"
          kind="outline"
          isDisabled={!isCancelable(status)}
          onPress={onCancel}
        />
      }
    >
      <ActivityIndicator animating={status !== 'collecting'} color={palette.accent} aria-hidden />
    </StatusLayout>
  );
}
