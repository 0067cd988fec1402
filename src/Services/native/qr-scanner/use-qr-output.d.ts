import type { CameraOutput } from 'react-native-vision-camera';

/** Receives the value of each QR code in a frame. A code that is not text has the value `undefined`. */
export type FrameListener = (values: (string | undefined)[]) => void;

/**
 * Returns a camera output that decodes QR codes. Each platform has its own file: VisionCamera's
 * decoder exists only on iOS, and importing the ML Kit package throws on iOS, which does not link it.
 */
export function useQrOutput(onFrameScanned: FrameListener): CameraOutput;
