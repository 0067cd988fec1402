import type { CardMethod } from '../../Api/generated';
import { rejectOnAbort } from '../../Services/terminal-timeout';
import type { UnfinishedPayment } from '../../Storage/unfinished-payments';
import type { SyncContext } from '../cache-updates';
import {
  getErrorOutcome,
  getErrorProblem,
  type PaymentOutcome,
  type ProgressListener,
} from './payment-outcome';
import { requestCapture, requestIntent } from './payment-requests';
import type { ReaderConnection } from './reader-connection';

const POLL_INTERVAL_MS = 2_000;
const POLL_TIMEOUT_MS = 20_000;

interface CardAttempt {
  payment: UnfinishedPayment;
  method: CardMethod;
  onProgress: ProgressListener;
}

/** Runs one attempt, from the intent to the capture. `signal` stops it until the card is read. */
export async function collectCardPayment(
  context: SyncContext & { reader: ReaderConnection },
  attempt: CardAttempt,
  signal: AbortSignal,
): Promise<PaymentOutcome> {
  const { reader } = context;
  const { payment, method, onProgress } = attempt;
  try {
    const intent = await rejectOnAbort(requestIntent(context, payment, method), signal);
    // An earlier attempt's authorization can arrive late, so the card must not be read again.
    if (intent.pendingState !== 'awaiting_card') {
      onProgress('checking');
      return await captureCardPayment(context, attempt);
    }
    await rejectOnAbort(reader.connectMethod(method), signal);
    onProgress('collecting');
    await reader.collectCard(intent.clientSecret, signal);
  } catch (error) {
    return getErrorOutcome(error);
  }

  onProgress('authorizing');
  const terminalProblem = await reader.authorizeCard().then(() => null, getErrorProblem);
  // The card can be authorized although the terminal failed, so only the server decides.
  const outcome = await captureCardPayment(context, attempt);
  if (outcome.status === 'notCharged' && !outcome.isFinal && terminalProblem !== null) {
    // The server's reason may be the decline of an earlier attempt.
    return { ...outcome, problem: terminalProblem };
  }
  return outcome;
}

/** Repeats the capture request until the outcome is known or `POLL_TIMEOUT_MS` has elapsed. */
export async function captureCardPayment(
  context: SyncContext,
  { payment, method, onProgress }: CardAttempt,
): Promise<PaymentOutcome> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let outcome = await requestCapture(context, payment, method);
  while (outcome.status === 'unknown' && Date.now() < deadline && !context.signal.aborted) {
    onProgress('checking');
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    outcome = await requestCapture(context, payment, method);
  }
  return outcome;
}
