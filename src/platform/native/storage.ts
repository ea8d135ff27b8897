import { uuid } from 'expo';
import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { StorageService } from '../types';

const STORAGE_ID = 'itacate';
const KEYCHAIN_SERVICE = 'mx.itacate.app.storage';

/** 32 hex digits from the system's secure generator: the longest key that AES-256 accepts. */
function generateEncryptionKey(): string {
  return uuid.v4().replaceAll('-', '');
}

async function loadEncryptionKey(): Promise<string> {
  const credentials = await Keychain.getGenericPassword({ service: KEYCHAIN_SERVICE });
  if (credentials) {
    return credentials.password;
  }
  // A backup restores the file to a new phone without its key, which leaves it unreadable.
  deleteMMKV(STORAGE_ID);
  const encryptionKey = generateEncryptionKey();
  const result = await Keychain.setGenericPassword(STORAGE_ID, encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword stored no key for service=${KEYCHAIN_SERVICE}`);
  }
  return encryptionKey;
}

export async function openStorage(): Promise<StorageService> {
  const encryptionKey = await loadEncryptionKey();
  const mmkv = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });

  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
