import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createCatalogLoader } from './createCatalogLoader.js';

/** Returns the first argument of every handler: the Admin SDK clients of `app` and the adapters. */
export function createContext(app, adapters) {
  const db = getFirestore(app);
  return { db, auth: getAuth(app), loadCatalog: createCatalogLoader(db), logger, ...adapters };
}
