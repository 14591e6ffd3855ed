import { GrpcStatus } from 'firebase-admin/firestore';
import { getActiveUser } from './documents.js';

const MAX_PASS_COUNT = 10;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Commits `writes` atomically. Returns false, and writes nothing, if the account is not active. */
function commitWrites(context, userId, writes) {
  return context.db.runTransaction(async (transaction) => {
    if (!(await getActiveUser(context, userId, transaction))) return false;
    for (const { ref, lastUpdateTime, data } of writes) {
      if (lastUpdateTime) transaction.update(ref, data, { lastUpdateTime });
      else transaction.create(ref, data);
    }
    return true;
  });
}

/** Returns a write of `data` that fails if the document changed after `snapshot` was read. */
export function createConditionalWrite(snapshot, data) {
  return { ref: snapshot.ref, lastUpdateTime: snapshot.updateTime, data };
}

/**
 * Commits the writes that `getWrites` derives from current state, and repeats until there are none.
 * Every writer rereads its inputs after its last write, so triggers that run twice, concurrently or
 * out of order converge, and none holds a lock on the documents that phones write.
 */
export async function writeUntilStable(context, userId, getWrites) {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const writes = await getWrites();
    if (writes.length === 0) return;
    try {
      if (!(await commitWrites(context, userId, writes))) return;
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) throw error;
    }
  }
  throw new Error(`Writes did not converge in ${MAX_PASS_COUNT} passes`);
}
