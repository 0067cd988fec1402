import type { Reader } from '@stripe/stripe-terminal-react-native';

import type { CardReader, ReaderPrompt } from '../../card-terminal';

const MODEL_NAMES: Partial<Record<Reader.DeviceType, string>> = {
  stripeM2: 'Stripe Reader M2',
  chipper2X: 'BBPOS Chipper 2X',
};

export const PROMPTS_BY_DISPLAY_MESSAGE: Partial<Record<Reader.DisplayMessage, ReaderPrompt>> = {
  insertCard: 'insert_card',
  insertOrSwipeCard: 'insert_or_swipe_card',
  multipleContactlessCardsDetected: 'multiple_cards',
  removeCard: 'remove_card',
  retryCard: 'retry_card',
  swipeCard: 'swipe_card',
  tryAnotherCard: 'try_another_card',
  tryAnotherReadMethod: 'try_another_method',
  checkMobileDevice: 'check_mobile_device',
  cardRemovedTooEarly: 'card_removed_early',
};

export const MAX_MINUTES_BY_ESTIMATE: Record<Reader.EstimatedUpdateTime, number> = {
  estimateLessThan1Minute: 1,
  estimate1To2Minutes: 2,
  estimate2To5Minutes: 5,
  estimate5To15Minutes: 15,
};

export function toCardReader(reader: Reader.Type): CardReader {
  return {
    serialNumber: reader.serialNumber ?? '',
    modelName: MODEL_NAMES[reader.deviceType] ?? 'Card reader',
    batteryLevel: reader.batteryLevel ?? null,
  };
}

export function toInputPrompt(options: Reader.InputOptions[]): ReaderPrompt {
  if (options.includes('tapCard')) {
    return options.length === 1 ? 'tap_card' : 'present_card';
  }
  if (options.includes('insertCard')) {
    return options.includes('swipeCard') ? 'insert_or_swipe_card' : 'insert_card';
  }
  return options.includes('swipeCard') ? 'swipe_card' : 'present_card';
}
