import type { StaffUser } from '../Api/generated';
import type { AppServices } from '../Services/app-services';
import type { PaymentServices } from '../Sync/payments/payment-flow';
import type { SyncEngine } from '../Sync/sync-engine';

/** The signed-in user's database, API client and queue. They are not serializable, so not state. */
export interface Session extends SyncEngine, PaymentServices {
  staffUser: StaffUser;
  refreshToken: string;
}

/** The extra argument of every thunk and endpoint. */
export interface ThunkExtra {
  services: AppServices;
  session: Session | null;
}

export function getSession(extra: ThunkExtra): Session {
  if (extra.session === null) {
    throw new Error('getSession was called while signed out');
  }
  return extra.session;
}
