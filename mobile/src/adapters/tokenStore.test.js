import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { tokenStore } from './tokenStore';

// The library's own key and value validation runs; only the native keychain is replaced.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => valuesByKey.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => valuesByKey.set(key, value)),
    deleteValueWithKeyAsync: async (key) => valuesByKey.delete(key),
  };
});

const keychain = jest.requireMock('expo-secure-store/build/ExpoSecureStore');

test('a stored token is read back', async () => {
  await tokenStore.setToken('header.payload.signature');

  expect(await tokenStore.getToken()).toBe('header.payload.signature');
});

test('a deleted token reads as null', async () => {
  await tokenStore.setToken('token');

  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token is readable while the phone is locked, and stays out of backups', async () => {
  await tokenStore.setToken('token');

  expect(keychain.setValueWithKeyAsync).toHaveBeenCalledWith('token', expect.any(String), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
