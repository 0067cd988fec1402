// Installs `crypto.getRandomValues`, which Hermes lacks. Record ids and raffle draws use it.
import 'react-native-get-random-values';

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { palette } from '../../theme';

export function NativeRoot({ children }: PropsWithChildren): ReactElement {
  return <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
