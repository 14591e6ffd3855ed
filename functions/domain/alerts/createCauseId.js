import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const HASH_LENGTH = 24;

/**
 * Returns the document id for a cause. The key is hashed because it names drugs and findings, and
 * ids appear in push payloads and in the platform's logs.
 */
export function createCauseId(userId, causeKey) {
  return `${userId}_${bytesToHex(sha256(`${userId} ${causeKey}`)).slice(0, HASH_LENGTH)}`;
}
