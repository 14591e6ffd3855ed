import { formatAmount, formatNumber } from '../input/amounts.js';

/** Formats one strength for each ingredient: '200 mg', '5/325 mg' or '100 mg/5 mL'. */
export function formatStrength(strengthsMg, displayUnit, unitVolumeMl) {
  const massText =
    strengthsMg.length === 1
      ? formatAmount(strengthsMg[0], displayUnit)
      : `${strengthsMg.map((strengthMg) => formatNumber(strengthMg)).join('/')} mg`;
  if (!unitVolumeMl) return massText;
  return unitVolumeMl === 1 ? `${massText}/mL` : `${massText}/${unitVolumeMl} mL`;
}

/** Stored intakes refer to these ids, so their format must never change. */
export function createDrugId({ groupId, strengthText, release, form }) {
  const compactStrength = strengthText.replaceAll(',', '').replace(/(\d) (?=[a-z])/gi, '$1');
  return [groupId, compactStrength, release === 'immediate' ? '' : release, form]
    .join('-')
    .toLowerCase()
    .replace(/[^a-z0-9.]+/g, '-');
}
