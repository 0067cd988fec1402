import type { UserCache } from '../../Storage/registrations';
import type { SyncEngine } from '../sync-engine';

/** The part of the signed-in session that check-in, walk-ups and the raffle use. */
export type EventSession = SyncEngine & UserCache;
