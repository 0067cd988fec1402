import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetQueueProvider } from '../Components/sheet-queue';
import { ToastHost } from '../Components/toasts';
import { palette } from '../theme';
import { SyncBanner } from './SyncBanner';

/** Keeps every screen below the status bar and the banner, and above the keyboard. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <SyncBanner />
        <SheetQueueProvider>{children}</SheetQueueProvider>
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.background },
});
