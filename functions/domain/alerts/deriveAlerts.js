import { groupBy } from '../collections.js';
import { getAgendaDoses } from '../plans/index.js';
import { DAY_MS } from '../time/index.js';
import { createDoseContext } from '../verdict/doseContext.js';
import { indexPatient } from '../verdict/indexPatient.js';
import { ON_TIME_TOLERANCE_MS } from '../verdict/schedule.js';
import { getAdditiveEffectCauses } from './additiveEffectCauses.js';
import { createCauseId } from './createCauseId.js';
import { getMissedCauses, getSubtherapeuticCauses } from './omittedDoseCauses.js';
import { getSymptomCauses } from './symptomCauses.js';
import { getVerdictCauses } from './verdictCauses.js';

/**
 * An intake is checked against the doses before it and the plans that existed when it was
 * recorded, so that an overdose gives one alert, on the dose that crosses the limit.
 */
function getIntakeCauses(patient, intake) {
  const recordedAt = Math.max(intake.at, intake.updatedAt ?? intake.at);
  const context = createDoseContext(patient, intake, {
    includesDose: ({ id, at, status }) =>
      status !== 'planned' && (at < intake.at || (at === intake.at && id < intake.id)),
    includesPlan: ({ createdAt, validFrom }) => Math.min(createdAt, validFrom) <= recordedAt,
  });
  return [...getVerdictCauses(context), ...getAdditiveEffectCauses(context)];
}

function getOmittedDoses({ plans, intakes, now }, { startAt, endAt }) {
  return getAgendaDoses({
    plans,
    intakes: intakes.filter(({ plannedAt }) => plannedAt >= startAt),
    startAt,
    // A dose can be skipped shortly before it is due.
    endAt: endAt + ON_TIME_TOLERANCE_MS,
    now,
  }).filter(({ status }) => status === 'missed' || status === 'skipped');
}

/** The latest cause gives the content; all of them give the count. */
function createAlert({ causeKey, userId, causes }) {
  const latestCause = causes.at(-1);
  return {
    id: createCauseId(userId, causeKey),
    userId,
    kind: latestCause.kind,
    severity: latestCause.severity,
    title: latestCause.title,
    message: latestCause.message,
    advice: latestCause.advice,
    drugIds: latestCause.drugIds,
    findings: latestCause.findings ?? [],
    sourceRefs: latestCause.sourceRefs,
    plannedAt: latestCause.plannedAt ?? null,
    causeTimes: causes.map(({ at }) => at),
    repeatCount: causes.length,
    createdAt: causes[0].at,
    lastOccurredAt: latestCause.at,
    resolvedAt: null,
    pushedAt: null,
    acknowledged: false,
    sharedWith: [],
  };
}

/**
 * Returns the alerts whose causes (intakes, symptoms, omitted doses) lie in `[startAt, endAt]`.
 * There is no `endAt` by default, since an intake can be recorded up to 1 h ahead. `intakes` must
 * reach back `getLookBackMs` before `startAt`. Ids depend only on causes, never on the range.
 * An expired device derives only `missed` alerts.
 */
export function deriveAlerts({ userId, symptoms = [], startAt, endAt = Infinity, ...records }) {
  const range = { startAt: startAt - DAY_MS, endAt: Math.min(endAt, records.now) };
  const patient = indexPatient(records, range);
  const isInRange = ({ at }) => at >= startAt && at <= endAt;
  const omittedDoses = patient.isHistoryComplete ? getOmittedDoses(records, range) : [];

  const causes = omittedDoses.flatMap((dose) => getMissedCauses(patient, dose));
  if (!patient.isExpired) {
    const intakes = records.intakes.filter(
      (intake) => isInRange(intake) && intake.status === 'taken',
    );
    causes.push(
      ...intakes.flatMap((intake) => getIntakeCauses(patient, intake)),
      ...symptoms.filter(isInRange).flatMap((symptom) => getSymptomCauses(patient, symptom)),
      ...omittedDoses.flatMap((dose) => getSubtherapeuticCauses(patient, dose)),
    );
  }

  const sortedCauses = causes.filter(isInRange).sort((first, second) => first.at - second.at);
  return [...groupBy(sortedCauses, ({ idParts }) => idParts.join(' '))].map(
    ([causeKey, alertCauses]) => createAlert({ causeKey, userId, causes: alertCauses }),
  );
}
