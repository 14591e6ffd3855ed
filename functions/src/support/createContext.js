import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** Returns the first argument of every handler: the Admin SDK clients of `app` and the adapters. */
export function createContext(app, adapters) {
  return { db: getFirestore(app), auth: getAuth(app), logger, ...adapters };
}
