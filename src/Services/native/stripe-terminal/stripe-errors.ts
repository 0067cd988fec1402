import type { ErrorCode, StripeError } from '@stripe/stripe-terminal-react-native';

import { TerminalError, type TerminalErrorCode } from '../../card-terminal';

/** The SDK folds these iOS errors into generic codes, so only the native code tells them apart. */
const CODES_BY_IOS_CODE: Record<string, TerminalErrorCode> = {
  '2910': 'tap_unsupported',
  '2920': 'tap_passcode_required',
  '2930': 'tap_call_in_progress',
  '2960': 'tap_icloud_required',
  '3930': 'tap_terms_not_accepted',
  '3960': 'processor_not_configured',
  // A deactivated Apple account, which the SDK reports as a decline.
  '3970': 'processor_not_configured',
};

const CODES_BY_SDK_CODE: Partial<Record<ErrorCode, TerminalErrorCode>> = {
  CANCELED: 'canceled',
  CANCELED_BY_READER: 'canceled',
  REQUEST_TIMED_OUT: 'timeout',
  DECLINED_BY_STRIPE_API: 'declined',
  DECLINED_BY_READER: 'declined',
  CARD_READ_TIMED_OUT: 'card_not_read',
  CARD_INSERT_NOT_READ: 'card_not_read',
  CARD_SWIPE_NOT_READ: 'card_not_read',
  CARD_REMOVED: 'card_not_read',
  TAP_TO_PAY_READER_REQUEST_INTERRUPTED: 'card_not_read',
  CARD_NOT_SUPPORTED: 'card_not_supported',
  TAP_TO_PAY_PIN_UNAVAILABLE: 'card_not_supported',
  CARD_LEFT_IN_READER: 'card_left_in_reader',
  STRIPE_API_CONNECTION_ERROR: 'network',
  CONNECTION_TOKEN_PROVIDER_ERROR: 'network',
  FEATURE_NOT_ENABLED_ON_ACCOUNT: 'processor_not_configured',
  TAP_TO_PAY_READER_MERCHANT_BLOCKED: 'processor_not_configured',
  BLUETOOTH_PERMISSION_DENIED: 'bluetooth_unavailable',
  BLUETOOTH_LOW_ENERGY_UNSUPPORTED: 'bluetooth_unavailable',
  BLUETOOTH_ERROR: 'bluetooth_unavailable',
  LOCATION_SERVICES_DISABLED: 'location_unavailable',
  TAP_TO_PAY_NFC_DISABLED: 'nfc_disabled',
  NOT_CONNECTED_TO_READER: 'reader_disconnected',
  BLUETOOTH_DISCONNECTED: 'reader_disconnected',
  BLUETOOTH_RECONNECT_STARTED: 'reader_disconnected',
  READER_COMMUNICATION_ERROR: 'reader_disconnected',
  READER_BUSY: 'reader_busy',
  READER_CONNECTED_TO_ANOTHER_DEVICE: 'reader_busy',
  READER_BATTERY_LOW: 'reader_battery_low',
  READER_BATTERY_CRITICALLY_LOW: 'reader_battery_low',
  READER_SOFTWARE_UPDATE_FAILED_BATTERY_LOW: 'update_battery_low',
  READER_SOFTWARE_UPDATE_FAILED: 'update_failed',
  READER_SOFTWARE_UPDATE_FAILED_INTERRUPTED: 'update_failed',
  READER_SOFTWARE_UPDATE_FAILED_READER_ERROR: 'update_failed',
  READER_SOFTWARE_UPDATE_FAILED_SERVER_ERROR: 'update_failed',
  TAP_TO_PAY_UNSUPPORTED_DEVICE: 'tap_unsupported',
  TAP_TO_PAY_UNSUPPORTED_ANDROID_VERSION: 'tap_unsupported',
  TAP_TO_PAY_UNSUPPORTED_PROCESSOR: 'tap_unsupported',
  TAP_TO_PAY_DEVICE_TAMPERED: 'tap_unsupported',
  TAP_TO_PAY_INSECURE_ENVIRONMENT: 'tap_insecure_device',
  TAP_TO_PAY_DEBUG_NOT_SUPPORTED: 'tap_insecure_device',
};

export function toTerminalError(error: StripeError): TerminalError {
  const code =
    CODES_BY_IOS_CODE[error.nativeErrorCode] ?? CODES_BY_SDK_CODE[error.code] ?? 'unknown';
  // The SDK reports a missing decline code as an empty string.
  const declineCode = error.apiError?.declineCode || null;
  return new TerminalError(code, `${error.code}: ${error.message}`, declineCode);
}

/** The SDK returns `{ error }` instead of rejecting. */
export function assertSuccess<Result extends { error?: StripeError }>(
  result: Result,
): asserts result is Result & { error?: undefined } {
  if (result.error) {
    throw toTerminalError(result.error);
  }
}
