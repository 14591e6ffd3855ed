import {
  addDays,
  formatDate,
  formatTimeOfDay,
  getInstant,
  getLocalDate,
  HOUR_MS,
} from '@dosewave/domain';

const STEPS_H = [2, 3, 4, 6, 12, 24, 48, 96, 168, 336, 672];
const MIN_TICK_SPACING = 60;

function getDayTicks({ date, stepH, timeZone, uses24HourClock }) {
  if (stepH >= 24) {
    const at = getInstant({ date, time: '00:00', timeZone });
    return [{ at, label: formatDate(date, 'D MMM') }];
  }
  return Array.from({ length: 24 / stepH }, (_, index) => {
    const time = `${String(index * stepH).padStart(2, '0')}:00`;
    const label = formatTimeOfDay(time, { uses24HourClock }).replace(':00 ', ' ');
    return { at: getInstant({ date, time, timeZone }), label };
  });
}

/** Returns `[{ at, label }]` at round local times, spaced so that labels fit in `width` points. */
export function getTimeTicks({ startAt, endAt, width, timeZone, uses24HourClock }) {
  const minStepH = ((endAt - startAt) / HOUR_MS) * (MIN_TICK_SPACING / width);
  const stepH = STEPS_H.find((step) => step >= minStepH) ?? STEPS_H.at(-1);
  const endDate = getLocalDate(endAt, timeZone);
  const ticks = [];
  let date = getLocalDate(startAt, timeZone);
  while (date <= endDate) {
    ticks.push(...getDayTicks({ date, stepH, timeZone, uses24HourClock }));
    date = addDays(date, Math.ceil(stepH / 24));
  }
  return ticks.filter(({ at }) => at >= startAt && at <= endAt);
}
