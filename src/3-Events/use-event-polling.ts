import {
  useDownloadRaffleDrawsQuery,
  useDownloadRegistrationsQuery,
} from '../State/download-endpoints';
import { useIsScreenActive } from './use-is-screen-active';

const POLL_INTERVAL_MS = 5000;

/**
 * Downloads other phones' check-ins while the screen is active. Returns whether the latest poll
 * failed. Nothing else is selected, so a poll without changes renders nothing.
 */
export function useRegistrationPolling(eventId: string): boolean {
  const { hasFailed } = useDownloadRegistrationsQuery(eventId, {
    pollingInterval: POLL_INTERVAL_MS,
    skip: !useIsScreenActive(),
    selectFromResult: ({ error }) => ({ hasFailed: error !== undefined }),
  });
  return hasFailed;
}

/** Downloads other phones' draws while the screen is active. */
export function useRaffleDrawPolling(eventId: string): void {
  useDownloadRaffleDrawsQuery(eventId, {
    pollingInterval: POLL_INTERVAL_MS,
    skip: !useIsScreenActive(),
    selectFromResult: () => ({}),
  });
}
