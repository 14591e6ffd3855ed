import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../../functions/src/support/createContext.js';
import { PROJECT_ID } from '../emulatorConfig.js';
import { EMULATOR_ENVIRONMENT } from '../runner/emulatorEnvironment.js';
import { createDevAdapters } from './createDevAdapters.js';

/** Returns a handler context for a script that calls handlers directly, against the emulators. */
export function createDevContext({ projectId = PROJECT_ID, ...adapters } = {}) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, projectId);
  return createContext(app, { ...createDevAdapters(), ...adapters });
}
