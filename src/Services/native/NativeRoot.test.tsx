import { render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';

jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'GestureRoot' }));

// Match the globals of a phone before the import: no `crypto`, and the bridgeless runtime.
delete globalThis.crypto;
globalThis.RN$Bridgeless = true;
NativeModules.RNGetRandomValues = { getRandomBase64: () => 'AQIDBA==' };
const { NativeRoot } = jest.requireActual('./NativeRoot');

test('installs crypto.getRandomValues on the native random source', () => {
  const bytes = crypto.getRandomValues(new Uint8Array(4));

  expect([...bytes]).toEqual([1, 2, 3, 4]);
});

test('renders its children in a gesture root that fills the window', () => {
  render(
    <NativeRoot>
      <Text>Home</Text>
    </NativeRoot>,
  );

  expect(screen.toJSON()).toMatchObject({
    type: 'GestureRoot',
    props: { style: { flex: 1 } },
    children: [{ children: ['Home'] }],
  });
});
