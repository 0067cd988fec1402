import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { QrScanner } from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(() => 'AVFoundation output'),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'ML Kit output'),
}));

const decoder = Platform.select({
  ios: {
    expectedOutput: 'AVFoundation output',
    expectedFormats: ['qr'],
    getFormats: () => useObjectOutput.mock.lastCall[0].types,
    emitFrame: values =>
      useObjectOutput.mock.lastCall[0].onObjectsScanned(values.map(value => ({ value }))),
  },
  android: {
    expectedOutput: 'ML Kit output',
    expectedFormats: ['qr-code'],
    getFormats: () => useBarcodeScannerOutput.mock.lastCall[0].barcodeFormats,
    emitFrame: values =>
      useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
        values.map(rawValue => ({ rawValue })),
      ),
  },
});

function renderScanner(isActive = true) {
  const props = { isActive, onCodeScanned: jest.fn(), onUnavailable: jest.fn() };
  const { rerender } = render(<QrScanner {...props} />);
  return { ...props, rerenderScanner: () => rerender(<QrScanner {...props} />) };
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

test("attaches the platform's decoder to the back camera", () => {
  renderScanner();

  expect(getCameraProps()).toMatchObject({ device: 'back', outputs: [decoder.expectedOutput] });
});

test('decodes only QR codes', () => {
  renderScanner();

  expect(decoder.getFormats()).toEqual(decoder.expectedFormats);
});

test('passes the same formats array on each render', () => {
  const { rerenderScanner } = renderScanner();
  const initialFormats = decoder.getFormats();

  rerenderScanner();

  expect(decoder.getFormats()).toBe(initialFormats);
});

test('reports each code in a frame unchanged', () => {
  const { onCodeScanned } = renderScanner();

  decoder.emitFrame(['a+b/c=', '123456789012345678901']);

  expect(onCodeScanned.mock.calls).toEqual([['a+b/c='], ['123456789012345678901']]);
});

test('ignores a code without a text value', () => {
  const { onCodeScanned } = renderScanner();

  decoder.emitFrame([undefined]);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

test.each([true, false])('passes isActive=%s to the camera', isActive => {
  renderScanner(isActive);

  expect(getCameraProps().isActive).toBe(isActive);
});

test('calls onUnavailable when the camera session fails', () => {
  const { onUnavailable } = renderScanner();

  getCameraProps().onError(new Error('No CameraDevice exists at position "back"!'));

  expect(onUnavailable).toHaveBeenCalled();
});

test('allows haptics during the camera session', () => {
  renderScanner();

  expect(getCameraProps().allowHapticsAndSystemSoundsPlayback).toBe(true);
});
