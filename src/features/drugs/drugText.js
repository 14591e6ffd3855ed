const RELEASE_PREFIXES = {
  immediate: '',
  delayed: 'delayed-release ',
  extended: 'extended-release ',
};
const MAX_LISTED_STRENGTHS = 4;

/** 'tablet' or 'extended-release tablet'. */
export function formatForm({ release, form }) {
  return `${RELEASE_PREFIXES[release]}${form}`;
}

/** '200 mg tablet'. */
export function formatProduct(drug) {
  return `${drug.strengthText} ${formatForm(drug)}`.trim();
}

/** Drugs with the same key differ in strength only. */
export function getVariantKey(drug) {
  return `${drug.name} ${formatForm(drug)}`;
}

/** Lists the strengths of a group's first form: '200, 400, 600 mg tablet · 2 more'. */
export function formatGroupSummary(drugs) {
  const variantKeys = drugs.map(getVariantKey);
  const strengths = drugs
    .filter((_, index) => variantKeys[index] === variantKeys[0])
    .map((drug) => drug.strengthText);
  const listedStrengths = strengths.slice(0, MAX_LISTED_STRENGTHS);
  const strengthText = listedStrengths.join(', ').replace(/ mc?g,/g, ',');
  const otherCount = drugs.length - listedStrengths.length;
  const summary = formatProduct({ ...drugs[0], strengthText });
  return otherCount > 0 ? `${summary} · ${otherCount} more` : summary;
}
