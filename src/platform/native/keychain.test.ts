import { NativeModules } from 'react-native';
import { nativeKeychain } from './keychain';

jest.mock('react-native-keychain', () => {
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: jest.fn(),
    getGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  };
  return jest.requireActual('react-native-keychain');
});

const keychainModule = NativeModules.RNKeychainManager;

test('stores a secret for this device only, readable without a prompt', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue({ service: 'reference-1' });

  await nativeKeychain.setSecret('reference-1', ' secret');

  expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'reference-1',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'porthole',
    ' secret',
  );
});

test('rejects when the keychain does not store the secret', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(nativeKeychain.setSecret('reference-1', 'secret')).rejects.toThrow('reference-1');
});

test.each([
  ['reference-1', 'secret'],
  ['reference-2', null],
])('reads %s as %s', async (reference, expectedSecret) => {
  keychainModule.getGenericPasswordForOptions.mockImplementation(
    async ({ service }: { service: string }) => service === 'reference-1' && { password: 'secret' },
  );

  expect(await nativeKeychain.getSecret(reference)).toBe(expectedSecret);
});

test('removes the item of the given reference', async () => {
  await nativeKeychain.removeSecret('reference-1');

  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'reference-1',
  });
});
