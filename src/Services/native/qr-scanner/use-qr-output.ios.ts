import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { FrameListener } from './use-qr-output';

/** The camera session is reconfigured whenever the identity of this array changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes with AVFoundation. react-native.config.js keeps ML Kit out of the iOS build. */
export function useQrOutput(onFrameScanned: FrameListener): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onFrameScanned(objects.filter(isScannedCode).map(code => code.value)),
  });
}
