import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrScannerProps } from '../../src/Services/device-services';

export interface FakeScanner {
  QrScanner: ComponentType<QrScannerProps>;
  isScanning(): boolean;
  /** Delivers one camera frame that contains `code`. Does nothing unless a scanner is active. */
  scanCode(code: string): void;
  /** Makes each scanner that is mounted from now on report that the phone has no back camera. */
  removeCamera(): void;
}

export function createFakeScanner(): FakeScanner {
  const activeListeners = new Set<(code: string) => void>();
  let hasCamera = true;

  function QrScanner({ isActive, onCodeScanned, onUnavailable }: QrScannerProps): ReactElement {
    useEffect(() => {
      if (!hasCamera) {
        onUnavailable();
      } else if (isActive) {
        activeListeners.add(onCodeScanned);
      }
      return () => {
        activeListeners.delete(onCodeScanned);
      };
    }, [isActive, onCodeScanned, onUnavailable]);

    return <View testID="qr-scanner" style={styles.camera} />;
  }

  return {
    QrScanner,
    isScanning: () => activeListeners.size > 0,
    scanCode(code) {
      [...activeListeners].forEach(listener => listener(code));
    },
    removeCamera() {
      hasCamera = false;
    },
  };
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', inset: 0, backgroundColor: '#1B2228' },
});
