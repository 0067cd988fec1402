import { NativeModules } from 'react-native';

const keychainManager = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
// The library looks its native module up at import time.
NativeModules.RNKeychainManager = keychainManager;
const { keychain } = jest.requireActual('./keychain');

beforeEach(() => {
  const items = new Map();
  keychainManager.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  keychainManager.setGenericPasswordForOptions
    .mockReset()
    .mockImplementation(async ({ service }, username, password) => {
      items.set(service, { username, password });
      return { service };
    });
  keychainManager.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
    items.delete(service),
  );
});

function getWriteOptions() {
  return keychainManager.setGenericPasswordForOptions.mock.lastCall[0];
}

test('reads null when no secret is stored', async () => {
  expect(await keychain.readSecret()).toBeNull();
});

test('reads the secret that was written', async () => {
  await keychain.writeSecret('token');

  expect(await keychain.readSecret()).toBe('token');
});

test('reads null after the secret is deleted', async () => {
  await keychain.writeSecret('token');

  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

test('restricts the iOS item to this device', async () => {
  await keychain.writeSecret('token');

  expect(getWriteOptions().accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('selects Android storage that needs no biometric prompt', async () => {
  await keychain.writeSecret('token');

  expect(getWriteOptions().storage).toBe('KeystoreAESGCM_NoAuth');
});

test('rejects when the native write resolves to false', async () => {
  keychainManager.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.writeSecret('token')).rejects.toThrow('setGenericPassword failed');
});
