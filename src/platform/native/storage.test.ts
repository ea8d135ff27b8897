import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { openStorage } from './storage';

jest.mock('expo', () => ({ uuid: { v4: () => '0f8fad5b-d9cb-469f-a165-70867728950e' } }));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
  deleteMMKV: jest.fn(),
}));

const crashReporter = { recordError: jest.fn() };

afterEach(() => jest.restoreAllMocks());

beforeEach(() => {
  Keychain.getGenericPassword.mockResolvedValue({ password: 'stored-key' });
  Keychain.setGenericPassword.mockResolvedValue({ service: 'service' });
});

test('opens the existing file with the stored key', async () => {
  await openStorage(crashReporter);

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'itacate',
    encryptionKey: 'stored-key',
    encryptionType: 'AES-256',
  });
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('stores a new 32-byte key and starts empty when there is none', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  await openStorage(crashReporter);

  const [, storedKey] = Keychain.setGenericPassword.mock.lastCall;
  expect(storedKey).toHaveLength(32);
  expect(createMMKV.mock.lastCall[0].encryptionKey).toBe(storedKey);
  expect(deleteMMKV).toHaveBeenCalledWith('itacate');
});

test('keeps the file when reading the key fails once', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));

  await openStorage(crashReporter);

  expect(createMMKV.mock.lastCall[0].encryptionKey).toBe('stored-key');
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('starts empty on Android when the key can no longer be decrypted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const error = new Error('Decryption failed');
  Keychain.getGenericPassword.mockRejectedValue(error);

  await openStorage(crashReporter);

  expect(Keychain.resetGenericPassword).toHaveBeenCalledTimes(1);
  expect(deleteMMKV).toHaveBeenCalledWith('itacate');
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});

test('keeps the file on iOS while the keychain is locked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Keychain.getGenericPassword.mockRejectedValue(new Error('Keychain is locked'));

  await expect(openStorage(crashReporter)).rejects.toThrow('Keychain is locked');
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('opens no file with a key that was not stored', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(openStorage(crashReporter)).rejects.toThrow('stored no key');
  expect(createMMKV).not.toHaveBeenCalled();
});

test('returns null for a missing item', async () => {
  const storage = await openStorage(crashReporter);

  expect(storage.getItem('missing')).toBeNull();
});
