import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../Services/app-services';

// A pushed screen gains focus before the screen below it loses focus, so callers are counted.
let referenceCount = 0;

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();

  useFocusEffect(
    useCallback(() => {
      referenceCount += 1;
      keepAwake.activate();
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          keepAwake.deactivate();
        }
      };
    }, [keepAwake]),
  );
}
