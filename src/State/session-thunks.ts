import { createPublicClient } from '../Api/client';
import { classifyFailure } from '../Api/failure';
import {
  type Credentials,
  type ErrorCode,
  type Profile,
  signIn as requestSignIn,
  signOut as requestSignOut,
} from '../Api/generated';
import { readTokens, type StoredTokens, writeTokens } from '../Api/stored-tokens';
import type { SqlDatabase } from '../Services/sqlite';
import { clearCache, openUserDatabase } from '../Storage/database';
import { getDownloadState } from '../Storage/downloads';
import { readProfile, saveProfile } from '../Storage/profile';
import { createSyncEngine } from '../Sync/sync-engine';
import { cacheApi, serverApi } from './base-apis';
import { createPaymentServices } from './payment-thunks';
import { profileDownloaded, sessionEnded, sessionStarted } from './session-slice';
import type { AppThunk } from './store';
import { syncStatusChanged } from './sync-slice';

export type SignInFailure =
  | 'invalidCredentials'
  | 'organizationRequired'
  | 'rateLimited'
  | 'membershipSystemUnavailable'
  | 'noConnection'
  | 'unexpected';

const SIGN_IN_FAILURES = new Map<ErrorCode | null, SignInFailure>([
  ['invalid_credentials', 'invalidCredentials'],
  ['validation_failed', 'invalidCredentials'],
  ['organization_required', 'organizationRequired'],
  ['rate_limited', 'rateLimited'],
  ['membership_system_unavailable', 'membershipSystemUnavailable'],
]);

function getSignInFailure(error: unknown): SignInFailure {
  const failure = classifyFailure(error);
  if (failure.kind === 'response') {
    return SIGN_IN_FAILURES.get(failure.code) ?? 'unexpected';
  }
  return failure.kind === 'unreachable' ? 'noConnection' : 'unexpected';
}

function startSession(database: SqlDatabase, tokens: StoredTokens, profile: Profile): AppThunk {
  return (dispatch, _getState, extra) => {
    const engine = createSyncEngine({
      services: extra.services,
      database,
      tokens,
      onCacheChange: tables => dispatch(cacheApi.util.invalidateTags(tables)),
      onProfileChange: newProfile => dispatch(profileDownloaded(newProfile)),
      onStatusChange: changes => dispatch(syncStatusChanged(changes)),
      onRefreshRejected: () => void dispatch(endSession({ isExpired: true })),
    });
    extra.session = {
      ...engine,
      ...dispatch(createPaymentServices(engine)),
      staffUser: profile.staffUser,
      refreshToken: tokens.refreshToken,
    };
    dispatch(sessionStarted(profile));
    void engine.syncScheduler.syncNow();
  };
}

/** Opens the database of `tokens` and starts a session with the profile from `prepareProfile`. */
function openSession(
  tokens: StoredTokens,
  prepareProfile: (database: SqlDatabase) => Promise<Profile | null>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const database = await openUserDatabase(extra.services.sqlite, tokens.staffUserId);
    try {
      const profile = await prepareProfile(database);
      if (profile !== null) {
        const { completedAt } = await getDownloadState(database, 'all');
        dispatch(syncStatusChanged({ lastSyncedAt: completedAt }));
        dispatch(startSession(database, tokens, profile));
      }
    } finally {
      if (extra.session === null) {
        await database.close();
      }
    }
  };
}

/** Deletes the tokens and the cached member data. Pending actions stay for the next sign-in. */
function endSession({ isExpired }: { isExpired: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const { session, services } = extra;
    if (session === null || session.signal.aborted) {
      return;
    }
    session.stopSyncing();
    // A step that fails must not stop the others, and a stuck reader must not delay sign-out.
    void Promise.allSettled([services.cardTerminal.reset()]);
    await Promise.allSettled([clearCache(session.database), services.keychain.deleteSecret()]);
    await dispatch(closeSession({ isExpired }));
  };
}

/** Stops syncing and closes the database, without deleting anything. */
export function closeSession({ isExpired } = { isExpired: false }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const { session } = extra;
    if (session !== null) {
      session.stopSyncing();
      extra.session = null;
      dispatch(sessionEnded({ isExpired }));
      dispatch(cacheApi.util.resetApiState());
      dispatch(serverApi.util.resetApiState());
      await session.database.close();
    }
  };
}

/**
 * Resumes the stored session without the network. iOS keeps the keychain when the app is deleted,
 * so tokens without a stored profile are not a session. Resolves to false if the keychain or the
 * database could not be read, in which case a later call may succeed.
 */
export function restoreSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, extra) => {
    try {
      const tokens = await readTokens(extra.services.keychain);
      if (tokens !== null && extra.session === null) {
        await dispatch(openSession(tokens, readProfile));
      }
      return true;
    } catch (error) {
      console.warn('The stored session could not be restored', error);
      return false;
    } finally {
      if (extra.session === null) {
        dispatch(sessionEnded({ isExpired: false }));
      }
    }
  };
}

/** Resolves to null once signed in, or else to the reason for the failure. */
export function signIn(credentials: Credentials): AppThunk<Promise<SignInFailure | null>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const { data } = await requestSignIn({
        client: createPublicClient(services),
        body: credentials,
      });
      const { accessToken, refreshToken, ...profile } = data;
      const tokens = { staffUserId: profile.staffUser.id, accessToken, refreshToken };
      // A repeated `restoreSession` may have succeeded during the request.
      await dispatch(closeSession());
      await dispatch(
        openSession(tokens, async database => {
          await saveProfile(database, profile);
          await writeTokens(services.keychain, tokens);
          return profile;
        }),
      );
      return null;
    } catch (error) {
      return getSignInFailure(error);
    }
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session, services }) => {
    if (session === null) {
      return;
    }
    // Signing out works offline: a token that is not revoked expires by itself.
    const body = { refreshToken: session.refreshToken };
    void requestSignOut({ client: createPublicClient(services), body, throwOnError: false });
    await dispatch(endSession({ isExpired: false }));
  };
}

/** Starts a full sync if a user is signed in. */
export function requestSync(): AppThunk {
  return (_dispatch, _getState, { session }) => void session?.syncScheduler.syncNow();
}
