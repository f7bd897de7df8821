import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { Signal } from '../../utils/signal';
import type { KeyValueStorage } from '../storage/key-value-storage';

// Polyfilled by the entry point.
declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array };

const KEYCHAIN_SERVICE = 'app.kinlatch.storage';
/** MMKV takes at most 32 bytes of key, so each character must be one byte. */
const KEY_LENGTH = 32;
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** A read error rejects. Replacing the key after one would make the stored queue unreadable. */
async function getOrCreateEncryptionKey(): Promise<string> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  if (credentials) {
    return credentials.password;
  }
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  const key = Array.from(bytes, byte => KEY_ALPHABET[byte % KEY_ALPHABET.length]).join('');
  const result = await setGenericPassword('kinlatch', key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`the keychain did not store the key for ${KEYCHAIN_SERVICE}`);
  }
  return key;
}

export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  const mmkv = createMMKV({
    id: 'kinlatch',
    encryptionKey: await getOrCreateEncryptionKey(),
    encryptionType: 'AES-256',
    // The default discards the whole file after a checksum error, unsent check-ins included.
    recoveryStrategy: 'recover-on-error',
  });
  // MMKV's own listeners run asynchronously, and React must see a write in the same tick.
  const changes = new Signal<string>();
  return {
    getString: key => mmkv.getString(key),
    setString(key, value) {
      mmkv.set(key, value);
      changes.emit(key);
    },
    removeKey(key) {
      mmkv.remove(key);
      changes.emit(key);
    },
    listKeys: () => mmkv.getAllKeys(),
    subscribe: changes.subscribe,
  };
}
