import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { strToU8 } from 'fflate';

const importKey = (key) => AESEncryptionKey.import(key, 'base64');

/** AES-256-GCM. Keys and ciphertexts (nonce, data and tag combined) are base64 strings. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(strToU8(plaintext), await importKey(key));
    return sealedData.combined('base64');
  },

  /** Rejects if `ciphertext` was modified or was encrypted with another key. */
  async decrypt(ciphertext, key) {
    // On Android, fromCombined accepts bytes only, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(strToU8(atob(ciphertext), true));
    const base64 = await aesDecryptAsync(sealedData, await importKey(key), { output: 'base64' });
    // Android 9 and earlier append 16 zero bytes to the plaintext.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    // Decodes UTF-8 with built-ins, since Expo's TextDecoder is JavaScript.
    return decodeURIComponent(escape(atob(base64).slice(0, byteCount)));
  },
};
