import { getSourceRef, listCitations } from './citations.js';
import { getAmountMg, getDurationH } from './figures.js';

const getMaximumMg = (figure, drug) => getAmountMg(figure, 'high', drug);

/** Each figure of a file's `limits`, with its field in the snapshot and its conversion. */
const LIMIT_FIELDS = [
  { figureName: 'maxSingle', fieldName: 'maxSingleMg', convert: getMaximumMg },
  { figureName: 'usualMaxSingle', fieldName: 'usualMaxSingleMg', convert: getMaximumMg },
  { figureName: 'maxDaily', fieldName: 'maxDailyMg', convert: getMaximumMg },
  { figureName: 'usualMaxDaily', fieldName: 'usualMaxDailyMg', convert: getMaximumMg },
  { figureName: 'maxWeekly', fieldName: 'maxWeeklyMg', convert: getMaximumMg },
  { figureName: 'catchUpMax', fieldName: 'catchUpMaxMg', convert: getMaximumMg },
  { figureName: 'maxSinglePerKg', fieldName: 'maxSingleMgPerKg', convert: getMaximumMg },
  { figureName: 'usualMaxSinglePerKg', fieldName: 'usualMaxSingleMgPerKg', convert: getMaximumMg },
  { figureName: 'maxDailyPerKg', fieldName: 'maxDailyMgPerKg', convert: getMaximumMg },
  {
    figureName: 'maxDailyDoseCount',
    fieldName: 'maxDailyDoseCount',
    convert: ({ value }) => value,
  },
  {
    figureName: 'minInterval',
    fieldName: 'minIntervalH',
    convert: (figure) => getDurationH(figure, 'low'),
  },
  {
    figureName: 'maxUse',
    fieldName: 'maxUseDays',
    convert: (figure) => getDurationH(figure, 'high') / 24,
  },
];

function mapFigures(limits, getValue) {
  const fields = LIMIT_FIELDS.filter(({ figureName }) => limits[figureName]);
  return Object.fromEntries(
    fields.map((field) => [field.fieldName, getValue(limits[field.figureName], field)]),
  );
}

function buildPaediatricLimit(band, labels) {
  const { minAgeYears, belowAgeYears, minWeightKg, belowWeightKg } = band;
  return {
    minAgeYears,
    belowAgeYears,
    minWeightKg,
    belowWeightKg,
    ...mapFigures(band, (figure, { convert }) => convert(figure)),
    sourceRef: getSourceRef(listCitations(band)[0].citation, labels),
  };
}

/** Converts the `limits` of an ingredient, or those of a product for its strength `drug`. */
export function buildLimits({ limits, labels, drug }) {
  return {
    ...mapFigures(limits, (figure, { convert }) => convert(figure, drug)),
    adultAgeYears: limits.adultAgeYears,
    paediatric: limits.paediatric?.map((band) => buildPaediatricLimit(band, labels)),
    sourceRefs: mapFigures(limits, (figure) => getSourceRef(figure.source, labels)),
  };
}
