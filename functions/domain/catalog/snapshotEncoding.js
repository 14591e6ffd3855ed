import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Base64 characters in a chunk: under half of Firestore's 1 MiB document limit. */
const CHUNK_LENGTH = 400_000;

const IS_BINARY_STRING = true;

/** Compresses a snapshot into base64 chunks that each fit a document. */
export function encodeSnapshot(snapshot) {
  const compressedBytes = deflateSync(strToU8(JSON.stringify(snapshot)));
  const base64 = btoa(strFromU8(compressedBytes, IS_BINARY_STRING));
  return Array.from({ length: Math.ceil(base64.length / CHUNK_LENGTH) }, (_, index) =>
    base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

/** Reverses `encodeSnapshot`. Throws if `chunks` is incomplete. */
export function decodeSnapshot(chunks) {
  const compressedBytes = strToU8(atob(chunks.join('')), IS_BINARY_STRING);
  return JSON.parse(strFromU8(inflateSync(compressedBytes)));
}
