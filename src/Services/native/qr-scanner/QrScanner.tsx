import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { QrScannerProps } from '../../device-services';
import { useQrOutput } from './use-qr-output';

export function QrScanner({
  isActive,
  onCodeScanned,
  onUnavailable,
}: QrScannerProps): ReactElement {
  const output = useQrOutput(values => {
    for (const value of values) {
      if (value !== undefined) {
        onCodeScanned(value);
      }
    }
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position, the session selects the device and calls `onError` if there is none.
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={() => onUnavailable()}
      // The default source is the accelerometer, which throws where there is none.
      orientationSource="interface"
      // Android's default SurfaceView does not support rounded corners or views layered over it.
      implementationMode="compatible"
      // iOS otherwise mutes the haptic of a scan result.
      allowHapticsAndSystemSoundsPlayback
    />
  );
}
