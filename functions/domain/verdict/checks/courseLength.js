import { DAY_MS, HOUR_MS } from '../../time/index.js';
import { createFinding } from '../findings.js';

/** A longer break between two doses starts a new course. */
const MAX_COURSE_GAP_MS = 36 * HOUR_MS;

function getCourseStartAt({ dose, takenDoses, assumedDoses }) {
  return [...takenDoses, ...assumedDoses]
    .filter(({ drug, at }) => drug.groupId === dose.drug.groupId && at < dose.at)
    .sort((first, second) => second.at - first.at)
    .reduce((startAt, { at }) => (startAt - at <= MAX_COURSE_GAP_MS ? at : startAt), dose.at);
}

/**
 * Reports a prescription product that is taken beyond its `maxUseDays`. For an over-the-counter
 * product, whose label only asks to see a doctor then, this is a recommendation.
 */
export function checkCourseLength(context, exposure) {
  const { drug, at } = exposure.dose;
  const maxUseDays = drug.limits?.maxUseDays;
  if (!maxUseDays || drug.isOverTheCounter || exposure !== context.exposures[0]) return [];
  const dayNumber = Math.floor((at - getCourseStartAt(exposure)) / DAY_MS) + 1;
  if (dayNumber <= maxUseDays) return [];
  return [
    createFinding(exposure, {
      kind: 'overdose',
      rule: 'courseLength',
      severity: 'caution',
      maxUseDays,
      sourceRefs: [drug.limits.sourceRefs.maxUseDays],
    }),
  ];
}
