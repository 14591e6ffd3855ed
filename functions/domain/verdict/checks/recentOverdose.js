import { DAY_MS } from '../../time/index.js';
import { findDailyExcess, startsNextDayEarly } from '../dailyExcess.js';
import { getLimitScopes } from '../limitScopes.js';
import { createLimitFinding } from './limitFindings.js';

/** Harm from an overdose, such as acetaminophen's to the liver, can take days to appear. */
const RECENT_OVERDOSE_MS = 3 * DAY_MS;

function checkScope(context, scope) {
  const { dose, limits } = scope;
  if (scope.name === 'product' || !limits.maxDailyMg) return [];
  const takenDoses = scope.takenDoses.filter(
    ({ at }) => at < dose.at && at > dose.at - RECENT_OVERDOSE_MS,
  );
  const window = takenDoses
    .map((other) =>
      findDailyExcess(context, { ...scope, dose: other, takenDoses }, limits.maxDailyMg),
    )
    .find((excess) => excess !== null && !startsNextDayEarly(context, excess, limits.maxDailyMg));
  if (!window || findDailyExcess(context, scope, limits.maxDailyMg)) return [];
  const fields = { rule: 'recentOverdose', limitName: 'maxDailyMg', window, severity: 'caution' };
  return [{ ...createLimitFinding(scope, fields), kind: 'overlap' }];
}

/** Reports an unplanned dose in the 3 days after the ingredient's daily limit was exceeded. */
export function checkRecentOverdose(context, exposure) {
  if (exposure.dose.plannedAt !== null) return [];
  return getLimitScopes(context, exposure).flatMap((scope) => checkScope(context, scope));
}
