const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );

const MICROGRAM = 'mcg|[uμ] ?g|micrograms?';
const HOUR = 'hours?|hrs?|h|時間|小時|godz[a-zę]*';
const MILLILITRE = 'ml|milliliters?';
const LITRE = 'l|liters?|litres?';

/** Matches "ng/mL" and "ng per mL", and the exposure units "ng•h/mL" and "ng.hr/mL". */
function createRatioPattern(numerator, denominator) {
  return `(?:${numerator})(?:\\W*x?\\W*(?:${HOUR}))?[ .]*(?:/|per) ?(?:${denominator})`;
}

/** The ways in which labels print each unit, grouped with the units it could be mistaken for. */
const UNIT_GROUPS = [
  { mcg: MICROGRAM, mg: 'mg|milligrams?', g: 'g|gm|grams?' },
  {
    'mcg/kg': createRatioPattern(MICROGRAM, 'kg|kilogram'),
    'mg/kg': createRatioPattern('mg', 'kg|kilogram'),
  },
  {
    unit: 'tablets?|caplets?|capsules?|softgels?|gelcaps?|geltabs?|liquicaps?|doses?|packets?|powders?|bottles?',
  },
  { dose: 'doses?|times' },
  { mL: MILLILITRE },
  { mEq: 'meq' },
  { min: 'minutes?|mins?', h: HOUR, day: 'days?', week: 'weeks?', month: 'months?' },
  {
    'pg/mL': createRatioPattern('pg', MILLILITRE),
    'ng/mL': createRatioPattern('ng|nanograms?', MILLILITRE),
    'mcg/mL': createRatioPattern(MICROGRAM, MILLILITRE),
    'mcg/dL': createRatioPattern(MICROGRAM, 'dl'),
    'mcg/L': createRatioPattern(MICROGRAM, LITRE),
    'mg/dL': createRatioPattern('mg', 'dl'),
    'mg/L': createRatioPattern('mg', LITRE),
    'nmol/L': `${createRatioPattern('nmol', LITRE)}|nm`,
    'umol/L': `${createRatioPattern('[uμ]mol|micromol', LITRE)}|[uμ]m|micromolar`,
    'mmol/L': createRatioPattern('mmol|meq', LITRE),
  },
  { 'L/kg': createRatioPattern(LITRE, 'kg|kilogram'), L: LITRE },
  { '%': '%|percent' },
];

/** What may stand between a number and its unit: "25 ± 4.1 (SD)", "4 to 6", "10, 20 and 40". */
const FILLER = '(?:[^a-z%]|to|and|or|about|sd|cv|range){0,60}?';

/** How far from a number in a table its header or footnote can be, in characters. */
const HEADER_DISTANCE = 2000;
const FOOTNOTE_DISTANCE = 700;

function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/once (?:a|per) /g, '1 ')
    .replace(/(?<![\d,])([1-9]\d{0,2}),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(?<![\d,.])(\d+),(\d+)(?![\d,.]\d)/g, '$1.$2')
    .replace(new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g'), (word) =>
      String(NUMBER_WORDS.indexOf(word)),
    );
}

/** A number's unit is the one that follows it. Without one, it is in a table's header or footnote. */
function hasUnit(text, numberMatch, unit) {
  const group = UNIT_GROUPS.find((units) => unit in units);
  if (!group) return true;
  const getPattern = (source) => `(?<![a-zμ])(?:${source})(?![a-z])`;
  const { index, 0: digits } = numberMatch;

  const followingUnit = text
    .slice(index + digits.length)
    .match(`^${FILLER}(${getPattern(Object.values(group).join('|'))})`)?.[1];
  if (followingUnit) return new RegExp(`^(?:${group[unit]})$`).test(followingUnit);
  const nearbyText = text.slice(Math.max(0, index - HEADER_DISTANCE), index + FOOTNOTE_DISTANCE);
  return new RegExp(getPattern(group[unit])).test(nearbyText);
}

/** Tests whether a label section prints each number of `figure` in the figure's unit. */
export function isFigurePrinted(figure, sectionText) {
  const text = normalizeText(sectionText);
  const numberMatches = [...text.matchAll(/\d+(?:\.\d+)?|(?<= )\.\d+/g)];
  const unit = figure.unit.replace('h*', '');
  return [figure.value ?? figure.low, figure.value ?? figure.high].every((value) =>
    numberMatches.some((match) => Number(match[0]) === value && hasUnit(text, match, unit)),
  );
}
