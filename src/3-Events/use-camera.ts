import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../Services/app-services';

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'unavailable';

interface Camera {
  status: CameraStatus;
  reportUnavailable: () => void;
  retryCamera: () => void;
}

/** Asks for permission on mount, and checks again when the app returns, as it does from Settings. */
export function useCamera(): Camera {
  const { permissions } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>): void {
      permission.then(
        isGranted => setStatus(isGranted ? 'ready' : 'denied'),
        () => setStatus('denied'),
      );
    }

    applyPermission(permissions.requestPermission('camera'));
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        applyPermission(permissions.checkPermission('camera'));
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);
  return { status, reportUnavailable, retryCamera: () => setStatus('ready') };
}
