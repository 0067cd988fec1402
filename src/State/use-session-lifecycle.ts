import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from './hooks';
import { closeSession, requestSync, restoreSession } from './session-thunks';

/** Restores the session at launch, syncs on each return to the foreground, and closes on unmount. */
export function useSessionLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let restoration = dispatch(restoreSession());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(requestSync());
        // The keychain can fail temporarily, and signing in again would need a connection.
        restoration = restoration.then(isComplete => isComplete || dispatch(restoreSession()));
      }
    });
    return () => {
      subscription.remove();
      void restoration.then(() => dispatch(closeSession()));
    };
  }, [dispatch]);
}
