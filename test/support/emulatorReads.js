import { Firestore, Query } from 'firebase-admin/firestore';

/**
 * Returns the number of billed reads that the Admin SDK makes outside transactions while `action`
 * runs: one for each document, and one for a query with no result.
 */
export async function countReads(action) {
  const { get } = Query.prototype;
  const { getAll } = Firestore.prototype;
  let readCount = 0;

  Query.prototype.get = async function getAndCount() {
    const result = await get.call(this);
    readCount += Math.max(1, result.size);
    return result;
  };
  // DocumentReference.get calls getAll.
  Firestore.prototype.getAll = function getAllAndCount(...refs) {
    readCount += refs.length;
    return getAll.apply(this, refs);
  };
  try {
    await action();
    return readCount;
  } finally {
    Query.prototype.get = get;
    Firestore.prototype.getAll = getAll;
  }
}
