import { useContext, useEffect, useEffectEvent } from 'react';

import { IsInSheetContext } from '../Sheet';

/** `Modal` has no event for window focus, and its `onShow` can precede it. */
const WINDOW_FOCUS_DELAY_MS = 300;

/**
 * Returns the input's `autoFocus` prop. Android opens no keyboard for an input that is focused
 * before its window is, so in a sheet this returns false and calls `focusInput` later.
 */
export function useAutoFocus(autoFocus: boolean, focusInput: () => void): boolean {
  const isInSheet = useContext(IsInSheetContext);
  const isDelayed = autoFocus && isInSheet;
  const handleTimeout = useEffectEvent(focusInput);

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return autoFocus && !isDelayed;
}
