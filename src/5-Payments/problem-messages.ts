import { formatCents } from '../Formatting/money';
import { PAYMENTS_OFFLINE_MESSAGE, TAP_UNSUPPORTED_MESSAGE } from '../Formatting/payments';
import type { PaymentProblem, ProblemCode } from '../Sync/payments/payment-outcome';

interface ProblemMessage {
  title: string;
  message: string;
  /** What staff must do instead of, or before, trying again. `none` means that nothing is payable. */
  remedy?: 'openSettings' | 'changeAmount' | 'none';
}

/** `lost_card`, `stolen_card` and `fraudulent` read as a plain decline: the cardholder may see it. */
const DECLINE_MESSAGES = new Map<string | null | undefined, string>([
  ['insufficient_funds', 'The card has insufficient funds.'],
  ['expired_card', 'The card has expired.'],
  ['card_velocity_exceeded', 'The card is over its limit.'],
  ['withdrawal_count_limit_exceeded', 'The card is over its limit.'],
  ['incorrect_pin', 'The PIN was incorrect.'],
  ['invalid_pin', 'The PIN was incorrect.'],
  ['pin_try_exceeded', 'The PIN was entered wrong too many times. Ask for another card.'],
  ['offline_pin_required', 'The card needs a PIN. Ask for another card.'],
  ['online_or_offline_pin_required', 'The card needs a PIN. Ask for another card.'],
  ['card_not_supported', "The card can't be used for this kind of purchase."],
  ['currency_not_supported', "The card can't pay in US dollars."],
  ['call_issuer', 'The cardholder needs to call their bank.'],
  ['issuer_not_available', "The card's bank didn't answer. Try again."],
  ['processing_error', "The card couldn't be processed. Try again."],
]);

const PROBLEM_MESSAGES: Record<ProblemCode, ProblemMessage> = {
  declined: { title: 'Card declined', message: 'The bank declined the card. Ask for another one.' },
  canceled: {
    title: 'Payment not completed',
    message: 'The payment was stopped before it finished.',
  },
  expired: { title: 'Payment expired', message: 'It was left unfinished for too long.' },
  timeout: {
    title: 'Timed out',
    message: 'No card was read in time, or the reader stopped responding.',
  },
  card_not_read: { title: 'Card not read', message: 'Try again, and keep the card still.' },
  card_not_supported: {
    title: 'Card not supported',
    message: 'Ask for another card, or use another method.',
  },
  card_left_in_reader: {
    title: 'Card still in the reader',
    message: 'Remove the card, then try again.',
  },
  network: {
    title: PAYMENTS_OFFLINE_MESSAGE,
    message: 'Check Wi-Fi or cellular data, then try again.',
  },
  cancellation_unconfirmed: {
    title: 'Earlier attempt still open',
    message: "Lapel couldn't cancel it. Check the connection, then try again.",
  },
  processor_unavailable: {
    title: 'Card payments are down',
    message: "The card processor isn't answering. Try again in a moment.",
  },
  processor_not_configured: {
    title: "Cards aren't set up",
    message: "Ask your administrator to check the organization's Stripe account.",
  },
  payments_disabled: {
    title: 'Payments are turned off',
    message: 'Ask your administrator to turn them on for your organization.',
  },
  record_not_found: {
    title: 'Record not found',
    message: "The server doesn't have this record yet. If it's a new contact, check More › Sync.",
  },
  storage_failed: {
    title: "Couldn't start the payment",
    message: 'Free up storage on this phone, then try again.',
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Lapel.',
  },

  invoice_void: {
    title: 'Invoice voided',
    message: 'The office has voided this invoice.',
    remedy: 'none',
  },
  invoice_paid: {
    title: 'Invoice already paid',
    message: 'Nothing is left to pay on it.',
    remedy: 'none',
  },
  exceeds_balance: {
    title: 'Balance changed',
    message: 'The amount is more than the invoice has left.',
    remedy: 'changeAmount',
  },
  payment_in_progress: {
    title: 'Already being paid',
    message: 'Another payment for this is going through. Try again in a minute.',
  },
  registration_cancelled: {
    title: 'Registration cancelled',
    message: 'There is no ticket to pay for.',
    remedy: 'none',
  },
  registration_paid: {
    title: 'Ticket already paid',
    message: 'Nothing is left to pay on it.',
    remedy: 'none',
  },
  ticket_price_mismatch: {
    title: 'Ticket price changed',
    message: 'The office has changed the price of this ticket.',
    remedy: 'changeAmount',
  },

  bluetooth_denied: {
    title: 'Allow Bluetooth',
    message: 'Lapel needs Bluetooth to find and connect to the card reader.',
    remedy: 'openSettings',
  },
  location_denied: {
    title: 'Allow location',
    message: "The card processor needs the phone's location to protect against fraud.",
    remedy: 'openSettings',
  },
  bluetooth_unavailable: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth, then try again.',
  },
  location_unavailable: {
    title: 'Location is off',
    message: "Turn on the phone's location, then try again.",
  },
  nfc_disabled: {
    title: 'NFC is off',
    message: "Turn on NFC in the phone's settings, then try again.",
  },

  reader_not_paired: { title: 'No card reader', message: 'Pair one under More › Card reader.' },
  reader_not_found: {
    title: 'Reader not found',
    message: 'Turn the reader on and keep it near the phone.',
  },
  reader_disconnected: { title: 'Reader disconnected', message: 'Try again to reconnect.' },
  reader_busy: {
    title: 'Reader is busy',
    message: 'It may be connected to another phone. Restart it, then try again.',
  },
  reader_battery_low: {
    title: 'Reader battery is low',
    message: 'Charge the reader, then try again.',
  },
  update_battery_low: {
    title: 'Charge the reader',
    message: 'It needs at least 50% battery to install an update.',
  },
  update_failed: {
    title: "Update didn't finish",
    message: 'Check the connection, then try again.',
  },

  tap_unsupported: { title: 'Tap to pay unavailable', message: TAP_UNSUPPORTED_MESSAGE },
  tap_insecure_device: {
    title: 'Tap to pay is blocked',
    message: 'Turn off developer options and screen recording, and install system updates.',
  },
  tap_passcode_required: {
    title: 'Set a passcode',
    message: 'Tap to Pay on iPhone works only when the phone has a passcode.',
  },
  tap_call_in_progress: {
    title: 'End the call first',
    message: "Tap to Pay on iPhone doesn't work during a call.",
  },
  tap_icloud_required: {
    title: 'Sign in to iCloud',
    message: 'Tap to Pay on iPhone needs an Apple Account on this phone.',
  },
  tap_terms_not_accepted: {
    title: "Tap to pay isn't set up",
    message: "Your administrator needs to accept Apple's Tap to Pay on iPhone terms.",
  },
};

export function describeProblem({
  code,
  declineCode,
  payableCents,
}: PaymentProblem): ProblemMessage {
  const text = PROBLEM_MESSAGES[code];
  if (code === 'declined') {
    return { ...text, message: DECLINE_MESSAGES.get(declineCode) ?? text.message };
  }
  if (text.remedy === 'changeAmount' && payableCents) {
    return { ...text, message: `${text.message} ${formatCents(payableCents)} is due now.` };
  }
  return text;
}
