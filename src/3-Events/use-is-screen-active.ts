import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && isForeground;
}
