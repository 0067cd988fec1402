import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const WINDOW_HEIGHT = 844;
const BOTTOM_INSET = 34;

/** The distance from the keyboard's top edge to the bottom of the window. */
export const KEYBOARD_HEIGHT = 300;

// `Keyboard` would otherwise stay visible for the file's later tests.
afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

export function showKeyboard() {
  const height = Platform.OS === 'android' ? KEYBOARD_HEIGHT - BOTTOM_INSET : KEYBOARD_HEIGHT;
  const endCoordinates = {
    screenX: 0,
    screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
    width: 390,
    height,
  };
  act(() => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    }
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
}
