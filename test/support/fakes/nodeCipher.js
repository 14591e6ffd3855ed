import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The `cipher` service on Node's crypto module, with the phone's format: nonce, data, tag. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),

  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const data = decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
    return Buffer.concat([data, decipher.final()]).toString();
  },
};
