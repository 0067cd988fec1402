import { useRef } from 'react';
import { shallowEqual } from 'react-redux';

import type { Failure } from '../Api/failure';
import { SAVE_FAILED_MESSAGE } from '../Components/toasts';
import { PAYMENTS_OFFLINE_MESSAGE } from '../Formatting/payments';
import { useRegisterWalkUpMutation } from '../State/event-endpoints';
import type { WalkUpFields } from '../Storage/pending-action';
import { buildWalkUp } from '../Sync/action-builders';
import type { WalkUpRequest } from '../Sync/events/walk-up';

type WalkUpOutcome = { registrationId: string; isPaymentDue: boolean } | { errorMessage: string };

function getErrorMessage(failure: Failure): string {
  switch (failure.kind) {
    case 'unreachable':
      return PAYMENTS_OFFLINE_MESSAGE;
    case 'internal':
      return SAVE_FAILED_MESSAGE;
    case 'response':
      return failure.code === 'payments_disabled'
        ? 'Payments have been turned off for your organization.'
        : "The server couldn't register this walk-up. Try again.";
  }
}

/** Returns a function that registers a walk-up. A retry with equal fields reuses the same id. */
export function useRegisterWalkUp(
  eventId: string,
): (fields: WalkUpFields, priceCents: number) => Promise<WalkUpOutcome> {
  const [registerWalkUp] = useRegisterWalkUpMutation();
  const latestAction = useRef<WalkUpRequest['action'] | null>(null);

  return async (fields, priceCents) => {
    const newAction = buildWalkUp(eventId, fields);
    if (
      latestAction.current === null ||
      !shallowEqual(latestAction.current.payload.fields, newAction.payload.fields)
    ) {
      latestAction.current = newAction;
    }
    const action = latestAction.current;
    const { data: status, error } = await registerWalkUp({ action, priceCents });
    if (error) {
      return { errorMessage: 'kind' in error ? getErrorMessage(error) : SAVE_FAILED_MESSAGE };
    }
    const { registrationId } = action.payload;
    return { registrationId, isPaymentDue: status === 'pending_payment' };
  };
}
