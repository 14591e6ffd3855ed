import { createFunctions } from '../../functions/src/createFunctions.js';
import { REGION } from '../emulatorConfig.js';
import { createDevAdapters } from './createDevAdapters.js';

export const { setUserRole } = createFunctions({ region: REGION, ...createDevAdapters() });
