import { formatNumber } from '@dosewave/domain';

const UNITS = [
  { name: 'mg/L', factor: 1 },
  { name: 'mcg/L', factor: 1e3 },
  { name: 'ng/L', factor: 1e6 },
];

/** Returns the largest unit in which `mecMgL` is at least 0.2. `factor` converts from mg/L. */
export function getConcentrationUnit(mecMgL) {
  return UNITS.find(({ factor }) => mecMgL * factor >= 0.2) ?? UNITS.at(-1);
}

/** Formats a concentration to two significant digits, in the unit of its drug's `mecMgL`. */
export function formatConcentration(concentrationMgL, mecMgL) {
  const { name, factor } = getConcentrationUnit(mecMgL);
  const value = Number((concentrationMgL * factor).toPrecision(2));
  return `${formatNumber(value, { maxDecimalCount: 2 })} ${name}`;
}
