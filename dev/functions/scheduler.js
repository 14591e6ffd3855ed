// The Functions emulator does not run scheduled functions, so this process calls their handlers.
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@dosewave/domain';
import { resumeErasures } from '../../functions/src/accounts/resumeErasures.js';
import { checkMissedDoses } from '../../functions/src/alerts/checkMissedDoses.js';
import { logFailures } from '../../functions/src/support/errors.js';
import { createDevContext } from './createDevContext.js';

const context = createDevContext();
while (true) {
  await setTimeout(MINUTE_MS);
  await logFailures(context, [checkMissedDoses(context), resumeErasures(context)]);
}
