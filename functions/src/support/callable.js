import { HttpsError } from 'firebase-functions/https';
import { getActiveUser } from './documents.js';

/** Returns the error of a refused call. The app maps `details.reason` to its own text. */
export function createCallError(code, reason, message) {
  return new HttpsError(code, message, { reason });
}

/** Returns `data` parsed by `schema`. The error names the invalid fields, never their values. */
export function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const paths = result.error.issues.map((issue) => issue.path.join('.') || 'data');
    throw createCallError('invalid-argument', 'invalidInput', `Invalid ${paths.join(', ')}`);
  }
  return result.data;
}

/** Returns the caller's uid, or throws if the request has no ID token. */
export function requireUid(request) {
  if (!request.auth) {
    throw createCallError('unauthenticated', 'signedOut', 'The request has no ID token');
  }
  return request.auth.uid;
}

/**
 * Returns the caller's `users` document, or throws unless it is active and has `role`.
 * The document decides, because the claims of an ID token can be 1 h old.
 */
export async function requireRole(context, request, role) {
  const user = await getActiveUser(context, requireUid(request));
  if (user?.role !== role) {
    throw createCallError('permission-denied', 'wrongRole', `The caller must have role ${role}`);
  }
  return user;
}
