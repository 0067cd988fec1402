import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { FrameListener } from './use-qr-output';

/** The camera session is reconfigured whenever the identity of this array changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Decodes with the ML Kit model that is bundled in the app, so it works offline. */
export function useQrOutput(onFrameScanned: FrameListener): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrameScanned(barcodes.map(barcode => barcode.rawValue)),
    // The error concerns one frame, and scanning continues with the next.
    onError: error => console.warn('Decoding a camera frame failed', error),
  });
}
