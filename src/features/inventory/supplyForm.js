import { formatNumber, getDecimalErrorMessage, parseDecimal } from '@dosewave/domain';
import { z } from 'zod';
import { getDoseUnitLabel } from '../../components/dose/index.js';

const MAX_AMOUNT = 10_000;

/** Returns the unit in which a supply of `drug` is entered: 'tablets', 'puffs' or 'mL'. */
export function getAmountUnit(drug) {
  return getDoseUnitLabel({ drug, unit: 'count' });
}

/** Parses the text of `unitCount`, in `getAmountUnit`. If optional, an empty text gives null. */
export function createSupplyFormSchema({ drug, isAmountOptional }) {
  function parseUnitCount(text, context) {
    const { value, errorCode } = parseDecimal(text);
    if (errorCode === 'empty' && isAmountOptional) return null;
    if (value <= MAX_AMOUNT) return value / (drug.unitVolumeMl ?? 1);

    const message = errorCode
      ? getDecimalErrorMessage(errorCode, text)
      : `Enter at most ${formatNumber(MAX_AMOUNT)} ${getAmountUnit(drug)}.`;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }

  return z.object({
    mode: z.enum(['refill', 'count']),
    unitCount: z.string().transform(parseUnitCount),
    refillLeadDays: z.number().nullable(),
  });
}
