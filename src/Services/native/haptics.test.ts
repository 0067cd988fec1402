import { NativeModules } from 'react-native';

// The library looks its native module up at import time.
NativeModules.RNHapticFeedback = { trigger: jest.fn() };
const { haptics } = jest.requireActual('./haptics');

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('plays %s as the native feedback type %s', (kind, expectedType) => {
  haptics.playHaptic(kind);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.anything(),
  );
});
