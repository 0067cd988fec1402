import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '../Formatting/dates';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the phone's `YYYY-MM-DD` date, and renders again when it changes. */
export function useToday(): string {
  const [today, setToday] = useState(() => toLocalDate(new Date()));

  useEffect(() => {
    function updateToday(): void {
      setToday(toLocalDate(new Date()));
    }
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return today;
}
