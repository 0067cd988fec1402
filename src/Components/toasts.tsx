import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { palette, radii, spacing, textPresets } from '../theme';
import { Icon, type IconName } from './Icon';

export const SAVE_FAILED_MESSAGE = "Couldn't save on this phone. Free up storage and try again.";

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 136;

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveFailure(): void {
  showToast('error', SAVE_FAILED_MESSAGE);
}

/** Fills a parent that avoids the keyboard. The library's `avoidKeyboard` works only on iOS. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.host}>
      <Toast
        config={toastConfig}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

function renderToast(icon: IconName, color: string, message?: string): ReactElement | null {
  return message ? (
    <View style={[styles.toast, { borderColor: color }]}>
      <Icon name={icon} color={color} />
      <Text style={styles.message}>{message}</Text>
    </View>
  ) : null;
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => renderToast('check-circle', palette.success, text1),
  error: ({ text1 }) => renderToast('alert-circle', palette.error, text1),
};

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    maxWidth: '90%',
    padding: spacing.inset,
    borderWidth: 1,
    borderRadius: radii.pill,
    backgroundColor: palette.sheet,
  },
  message: { ...textPresets.body, flexShrink: 1 },
});
