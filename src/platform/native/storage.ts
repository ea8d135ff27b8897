import { uuid } from 'expo';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { CrashReporter, StorageService } from '../types';

const STORAGE_ID = 'itacate';
const KEYCHAIN_SERVICE = 'mx.itacate.app.storage';

/** 32 hex digits from the system's secure generator: the longest key that AES-256 accepts. */
function generateEncryptionKey(): string {
  return uuid.v4().replaceAll('-', '');
}

async function readEncryptionKey(): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

/** Resolves to null when the key is missing or permanently unreadable. */
async function recoverEncryptionKey(crashReporter: CrashReporter): Promise<string | null> {
  try {
    // Android's Keystore can fail once while it is busy.
    return await readEncryptionKey().catch(readEncryptionKey);
  } catch (error) {
    // iOS rejects only while the Keychain is locked, so its key is still valid.
    if (Platform.OS === 'ios') {
      throw error;
    }
    // A phone transfer or system update can drop the Keystore entry, and every start would fail.
    crashReporter.recordError(error);
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
    return null;
  }
}

async function createEncryptionKey(): Promise<string> {
  // A file whose key is lost, such as one restored from a backup, is unreadable.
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

export async function openStorage(crashReporter: CrashReporter): Promise<StorageService> {
  const encryptionKey =
    (await recoverEncryptionKey(crashReporter)) ?? (await createEncryptionKey());
  const mmkv = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });

  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
  };
}
