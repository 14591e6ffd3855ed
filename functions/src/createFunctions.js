import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';
import { setUserRole } from './accounts/setUserRole.js';
import { createContext } from './support/createContext.js';

/** Binds every handler to its trigger and to the adapters that the entry point hands in. */
export function createFunctions({ region, ...adapters }) {
  const context = createContext(initializeApp(), adapters);
  return { setUserRole: onCall({ region }, (request) => setUserRole(context, request)) };
}
