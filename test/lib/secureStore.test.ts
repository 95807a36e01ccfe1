import * as SecureStore from 'expo-secure-store';

import { secureStore } from '../../src/lib/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a value that is readable while locked and stays on the device', async () => {
  await secureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects a failed read instead of reporting a missing value', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(secureStore.getItem('key')).rejects.toThrow('Keychain is locked');
});

it('rejects a read that hangs for 10 seconds', async () => {
  jest.useFakeTimers();
  SecureStore.getItemAsync.mockReturnValueOnce(new Promise(() => {}));

  const read = secureStore.getItem('key');
  jest.advanceTimersByTime(10_000);

  await expect(read).rejects.toThrow('Timed out');
});
