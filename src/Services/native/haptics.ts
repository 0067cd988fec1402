import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../device-services';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playHaptic(kind) {
    trigger(FEEDBACK_TYPES[kind]);
  },
};
