import type { PendingAction } from './pending-action';

export type AttendeeAction = PendingAction<'checkIn' | 'checkInUndo' | 'walkUp'>;

const SAME_REGISTRATION = 'FROM pending_actions WHERE registration_id = pending.registration_id';

const IS_LATEST = `pending.sequence = (SELECT max(sequence) ${SAME_REGISTRATION})`;

const IS_PENDING_WALK_UP = `cached.id IS NULL AND EXISTS (
  SELECT 1 ${SAME_REGISTRATION} AND kind = 'walkUp')`;

const IS_CACHED_CHECK_IN_UNDONE = `EXISTS (
  SELECT 1 ${SAME_REGISTRATION} AND kind = 'checkInUndo'
    AND record ->> '$.payload.checkInId' = cached.record ->> 'checkInId')`;

/**
 * A subquery over the pending check-ins, undos and walk-ups. It is SQL so that no read parses the
 * whole queue in JavaScript.
 *
 * `is_effective` marks the action that changes its registration from `cached_status` to
 * `new_status`. That is the latest one, unless the server will refuse or ignore it.
 */
export const ATTENDEE_ACTIONS = `(
  SELECT pending.*, cached.status AS cached_status,
    iif(pending.kind = 'checkInUndo', 'registered', 'checked_in') AS new_status,
    ${IS_LATEST} AND (
      cached.status IS 'registered' OR (${IS_PENDING_WALK_UP}) OR ${IS_CACHED_CHECK_IN_UNDONE}
    ) AS is_effective
  FROM pending_actions AS pending
  LEFT JOIN registrations AS cached ON cached.id = pending.registration_id
  WHERE pending.registration_id IS NOT NULL
)`;
