import { useCallback, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Event } from '../Api/generated';
import { showToast } from '../Components/toasts';
import { useServices } from '../Services/app-services';
import type { HapticKind } from '../Services/device-services';
import {
  useCheckInByCodeMutation,
  useCheckInByIdMutation,
  useGetWalkUpResultMutation,
  useUndoCheckInMutation,
} from '../State/event-endpoints';
import type { CheckInResult, ResultAttendee } from '../Sync/events/check-in';
import { createRepeatFilter } from './repeat-filter';
import {
  buildResultMessage,
  type DisplayedResult,
  formatResultSummary,
  type ResultMessage,
  type ResultTone,
} from './result-messages';

/** The camera reports a code on every frame, so a code counts again only after this absence. */
const RESCAN_INTERVAL_MS = 2000;
const DOUBLE_TAP_INTERVAL_MS = 400;

const HAPTICS: Record<ResultTone, HapticKind | null> = {
  success: 'success',
  duplicate: 'warning',
  refusal: 'error',
  undo: null,
};

type ResultSource = 'scan' | 'touch';

export interface LatestResult {
  message: ResultMessage;
  attendee: ResultAttendee | null;
  source: ResultSource;
}

interface CheckInActions {
  scanCode: (code: string) => void;
  checkInAttendee: (registrationId: string) => void;
  undoCheckIn: (attendee: ResultAttendee) => void;
  showWalkUpResult: (registrationId: string) => void;
}

/** Runs check-in requests concurrently, and holds the result of the latest one that has ended. */
export function useCheckIn({
  id: eventId,
  ticketTypes,
}: Event): [LatestResult | null, CheckInActions] {
  const { haptics } = useServices();
  const [checkInByCode] = useCheckInByCodeMutation();
  const [checkInById] = useCheckInByIdMutation();
  const [undoCheckIn] = useUndoCheckInMutation();
  const [getWalkUpResult] = useGetWalkUpResultMutation();
  const [isNewScan] = useState(() => createRepeatFilter(RESCAN_INTERVAL_MS));
  const [isNewTap] = useState(() => createRepeatFilter(DOUBLE_TAP_INTERVAL_MS));
  const [latestResult, setLatestResult] = useState<LatestResult | null>(null);
  const requestCount = useRef(0);
  const displayedRequestNumber = useRef(0);

  const showResult = useCallback(
    async (request: Promise<CheckInResult>, source: ResultSource) => {
      requestCount.current += 1;
      const requestNumber = requestCount.current;
      const result = await request.catch((): DisplayedResult => ({ kind: 'failed' }));
      const message = buildResultMessage(result, ticketTypes);
      if (requestNumber < displayedRequestNumber.current) {
        // The card already belongs to the next attendee, but this result must not go unseen.
        showToast(message.tone === 'success' ? 'success' : 'error', formatResultSummary(message));
        return;
      }
      displayedRequestNumber.current = requestNumber;
      setLatestResult({ message, attendee: 'attendee' in result ? result.attendee : null, source });
      AccessibilityInfo.announceForAccessibility(formatResultSummary(message));
      const haptic = HAPTICS[message.tone];
      if (haptic !== null) {
        haptics.playHaptic(haptic);
      }
    },
    [haptics, ticketTypes],
  );

  const actions = useMemo<CheckInActions>(
    () => ({
      scanCode: code => {
        if (isNewScan(code)) {
          void showResult(checkInByCode({ eventId, code }).unwrap(), 'scan');
        }
      },
      checkInAttendee: registrationId => {
        if (isNewTap(registrationId)) {
          void showResult(checkInById(registrationId).unwrap(), 'touch');
        }
      },
      undoCheckIn: attendee => void showResult(undoCheckIn(attendee).unwrap(), 'touch'),
      showWalkUpResult: registrationId =>
        void showResult(getWalkUpResult(registrationId).unwrap(), 'touch'),
    }),
    [
      eventId,
      isNewScan,
      isNewTap,
      showResult,
      checkInByCode,
      checkInById,
      undoCheckIn,
      getWalkUpResult,
    ],
  );

  return [latestResult, actions];
}
