import type { CameraOutput } from 'react-native-vision-camera';

/** Receives the value of each QR code in a frame. A code that is not text has the value `undefined`. */
export type FrameListener = (values: (string | undefined)[]) => void;

/** Returns a camera output that decodes QR codes. Each platform has its own implementation. */
export function useQrOutput(onFrameScanned: FrameListener): CameraOutput;
