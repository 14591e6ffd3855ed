import { z } from 'zod';

/** `{key in the file's labels}#{section}` or `{table id}#{row name}`. */
export const citationSchema = z.string().regex(/^[a-zA-Z0-9-]+#.+$/);

const positiveNumber = z.number().positive();

/** A figure is a value or a range exactly as its source prints it; the build converts units. */
function createFigureSchema(units, additionalFields = {}) {
  const fields = { unit: z.enum(units), source: citationSchema, ...additionalFields };
  return z.union([
    z.strictObject({ value: positiveNumber, ...fields }),
    z.strictObject({ low: positiveNumber, high: positiveNumber, ...fields }),
  ]);
}

/**
 * `unit: 'unit'` counts tablets or other dose units. A count or a volume needs `unitMg` (mg per
 * unit, mL or mEq), except in a product's own limits, where the product's strength applies.
 * `doseCount` multiplies the amount: "200 mg twice daily" as a daily total has `doseCount: 2`.
 */
export const amountSchema = createFigureSchema(['mcg', 'mg', 'g', 'unit', 'mL', 'mEq'], {
  unitMg: positiveNumber.optional(),
  doseCount: positiveNumber.optional(),
});

export const amountPerKgSchema = createFigureSchema(['mcg/kg', 'mg/kg'], {
  doseCount: positiveNumber.optional(),
});

export const doseCountSchema = createFigureSchema(['dose']);

export const durationSchema = createFigureSchema(['min', 'h', 'day', 'week', 'month']);

const CONCENTRATION_UNITS = ['pg/mL', 'ng/mL', 'mcg/L', 'mcg/mL', 'mg/L', 'mcg/dL', 'mg/dL'];
const MOLAR_UNITS = ['nmol/L', 'umol/L', 'mmol/L'];

export const concentrationSchema = createFigureSchema([...CONCENTRATION_UNITS, ...MOLAR_UNITS]);

export const exposureSchema = createFigureSchema(
  [...CONCENTRATION_UNITS, ...MOLAR_UNITS].map((unit) => `h*${unit}`),
);

export const volumeSchema = createFigureSchema(['L', 'L/kg']);

export const fractionSchema = createFigureSchema(['%', 'fraction']);

export const molecularWeightSchema = createFigureSchema(['g/mol']);
