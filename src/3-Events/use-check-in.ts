import { useCallback, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Event, TicketType } from '../Api/generated';
import { showToast } from '../Components/toasts';
import { useServices } from '../Services/app-services';
import type { HapticKind } from '../Services/device-services';
import {
  useCheckInByCodeMutation,
  useCheckInByIdMutation,
  useGetWalkUpResultMutation,
  useUndoCheckInMutation,
} from '../State/event-endpoints';
import { useGetNoticesQuery } from '../State/queue-endpoints';
import type { Notice } from '../Storage/notices';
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
  requestedAt: string;
}

interface CheckInActions {
  scanCode: (code: string) => void;
  checkInAttendee: (registrationId: string) => void;
  undoCheckIn: (attendee: ResultAttendee) => void;
  showWalkUpResult: (registrationId: string) => void;
}

/** Replaces an admission with the server's refusal, if that arrived after the cache had decided. */
function applyNotices(
  result: LatestResult,
  notices: Notice[],
  ticketTypes: TicketType[],
): LatestResult {
  const attendee = notices.find(
    ({ registration, createdAt }) =>
      registration.id === result.attendee?.id && createdAt >= result.requestedAt,
  )?.registration;
  if (attendee === undefined) {
    return result;
  }
  const message = buildResultMessage({ kind: 'refused', attendee }, ticketTypes);
  return { ...result, message, attendee };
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
  const { data: notices = [] } = useGetNoticesQuery();
  const [isNewScan] = useState(() => createRepeatFilter(RESCAN_INTERVAL_MS));
  const [isNewTap] = useState(() => createRepeatFilter(DOUBLE_TAP_INTERVAL_MS));
  const [latestResult, setLatestResult] = useState<LatestResult | null>(null);
  const requestCount = useRef(0);
  const displayedRequestNumber = useRef(0);

  const showResult = useCallback(
    async (request: Promise<CheckInResult>, source: ResultSource) => {
      requestCount.current += 1;
      const requestNumber = requestCount.current;
      const requestedAt = new Date().toISOString();
      const result = await request.catch((): DisplayedResult => ({ kind: 'failed' }));
      const message = buildResultMessage(result, ticketTypes);
      if (requestNumber < displayedRequestNumber.current) {
        // The card already belongs to the next attendee, but this result must not go unseen.
        showToast(message.tone === 'success' ? 'success' : 'error', formatResultSummary(message));
        return;
      }
      displayedRequestNumber.current = requestNumber;
      const attendee = 'attendee' in result ? result.attendee : null;
      setLatestResult({ message, attendee, source, requestedAt });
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

  return [latestResult && applyNotices(latestResult, notices, ticketTypes), actions];
}
