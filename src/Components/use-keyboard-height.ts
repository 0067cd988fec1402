import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns 0 while the keyboard is hidden. On Android, the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    // Only iOS emits the `Will` events, and a component that mounts during the animation misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports a negative height for a floating keyboard.
  return Math.max(height, 0);
}
