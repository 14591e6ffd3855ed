import { z } from 'zod';
import {
  amountPerKgSchema,
  amountSchema,
  citationSchema,
  concentrationSchema,
  doseCountSchema,
  durationSchema,
  exposureSchema,
  fractionSchema,
  molecularWeightSchema,
  volumeSchema,
} from './figureSchemas.js';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const positiveNumber = z.number().positive();
const sentenceSchema = z.string().min(10).max(320);
const releaseSchema = z.enum(['immediate', 'delayed', 'extended']);
const effectTypeSchema = z.enum(['immediate', 'cumulative']);

/** `version` is 0 for a copy that records none; `date` is then the date of that copy. */
const fdaLabelSchema = z.strictObject({
  setId: z.guid(),
  title: z.string(),
  version: z.int(),
  date: z.iso.date(),
});

/** Another regulator's label, cited for kinetics only. `documentId` is that regulator's own. */
const foreignLabelSchema = z.strictObject({
  country: z.string().regex(/^[A-Z]{2}$/),
  documentId: z.string().regex(/^[\w-]+$/),
  title: z.string(),
});

/** The labels that a file cites, by a local key. `main` is the one that Drug detail links to. */
const labelsSchema = z.record(z.string(), z.union([fdaLabelSchema, foreignLabelSchema]));

/** Applies from `min…` (inclusive) to `below…` (exclusive). */
const paediatricLimitSchema = z.strictObject({
  minAgeYears: z.number().min(0).optional(),
  belowAgeYears: positiveNumber.optional(),
  minWeightKg: positiveNumber.optional(),
  belowWeightKg: positiveNumber.optional(),
  maxSingle: amountSchema.optional(),
  maxDaily: amountSchema.optional(),
  maxSinglePerKg: amountPerKgSchema.optional(),
  // The highest single dose without a prescription, where `maxSinglePerKg` is for a prescribed use.
  usualMaxSinglePerKg: amountPerKgSchema.optional(),
  maxDailyPerKg: amountPerKgSchema.optional(),
});

const commonLimitFields = {
  maxSingle: amountSchema.optional(),
  // The highest single dose that the label describes, where it states no single maximum.
  usualMaxSingle: amountSchema.optional(),
  maxDaily: amountSchema.optional(),
  maxWeekly: amountSchema.optional(),
  minInterval: durationSchema.optional(),
  // The age from which the label gives the adult dose; 18 if absent.
  adultAgeYears: positiveNumber.optional(),
};

const ingredientLimitsSchema = z.strictObject({
  ...commonLimitFields,
  usualMaxDaily: amountSchema.optional(),
  catchUpMax: amountSchema.optional(),
  paediatric: z.array(paediatricLimitSchema).optional(),
});

const conditionSchema = z.strictObject({
  when: z.strictObject({
    pregnant: z.literal(true).optional(),
    smoker: z.literal(true).optional(),
    sex: z.enum(['female', 'male']).optional(),
    crClBelow: positiveNumber.optional(),
    crClAtLeast: positiveNumber.optional(),
    hepaticAtLeast: z.enum(['mild', 'moderate', 'severe']).optional(),
    ageBelow: positiveNumber.optional(),
    ageAtLeast: positiveNumber.optional(),
  }),
  aboveDaily: amountSchema.optional(),
  severity: z.enum(['info', 'caution', 'danger']),
  advice: sentenceSchema,
  source: citationSchema,
});

/** One arm of a study in adults. With `intervalH`, its figures are at steady state. */
const studySchema = z.strictObject({
  doseMg: positiveNumber,
  intervalH: positiveNumber.optional(),
  weightKg: positiveNumber.optional(),
  // The subjects are Japanese, Chinese or Korean. Their labels seldom print a body weight.
  isEastAsian: z.literal(true).optional(),
  peak: concentrationSchema.optional(),
  // The area under the curve: to infinity for one dose, over one interval at steady state.
  exposure: exposureSchema.optional(),
});

const modelSchema = z.strictObject({
  release: releaseSchema,
  // Only where this release's apparent half-life differs from the ingredient's.
  halfLife: durationSchema.optional(),
  timeToPeak: durationSchema,
  studies: z.array(studySchema).optional(),
  effectDuration: durationSchema.optional(),
});

const kineticsSchema = z.strictObject({
  analyte: z.string(),
  molecularWeight: molecularWeightSchema.optional(),
  // The salt or ester that doses are weighed as, where it is not the analyte itself.
  dosedCompound: z
    .strictObject({
      molecularWeight: molecularWeightSchema,
      // The molecules of analyte in one of the compound; 1 if absent.
      analyteCount: z.int().positive().optional(),
    })
    .optional(),
  volume: volumeSchema.optional(),
  // Absent when `volume` is an apparent oral volume (V/F).
  bioavailability: fractionSchema.optional(),
  therapeuticLevel: concentrationSchema.optional(),
  toxicLevel: concentrationSchema.optional(),
  // The share of the absorbed analyte that the kidneys excrete unchanged.
  renalExcretion: fractionSchema.optional(),
  smokerClearanceIncrease: fractionSchema.optional(),
  models: z.array(modelSchema).min(1),
});

/** A labelled adult regimen. The build derives the mec from these, and tests simulate each one. */
const regimenSchema = z.strictObject({
  kinds: z.array(z.enum(['lowest', 'usual', 'highest', 'renal'])).min(1),
  release: releaseSchema.optional(),
  dose: amountSchema,
  intervalH: positiveNumber,
  // Only where the label gives this dose another duration than its model's.
  effectDuration: durationSchema.optional(),
  // The length of a course that ends before steady state; absent for continuous use.
  doseCount: z.int().positive().optional(),
  crClMlMin: positiveNumber.optional(),
  isWeightBased: z.literal(true).optional(),
});

const commonProductFields = {
  form: z.string().regex(/^[a-z]+( [a-z]+)*$/),
  // Defaults: oral, immediate release, prescription only, systemic, the label `main`.
  route: z.string().optional(),
  release: releaseSchema.optional(),
  isOverTheCounter: z.literal(true).optional(),
  isSystemic: z.literal(false).optional(),
  label: z.string().optional(),
  // Replaces the file's name where the package prints a salt: "Naproxen sodium".
  name: z.string().optional(),
  brandNames: z.array(z.string()).optional(),
  // The volume of liquid that holds one strength: 5 for "100 mg/5 mL".
  unitVolumeMl: positiveNumber.optional(),
  effectType: effectTypeSchema.optional(),
  frequency: z.enum(['onceDaily', 'weekly']).optional(),
  // False for strengths whose dosing no cited label covers: their verdict is `unchecked`.
  isReviewed: z.literal(false).optional(),
  // False where the model of this release does not describe the product.
  isModelled: z.literal(false).optional(),
  // In the basis that the package prints for the first ingredient.
  limits: z
    .strictObject({
      ...commonLimitFields,
      maxDailyDoseCount: doseCountSchema.optional(),
      maxUse: durationSchema.optional(),
    })
    .optional(),
};

/**
 * A number is the mg in one unit. `strengthMg` with `amountMg` is for a package that prints
 * another basis than the ingredient's limits. `text` is for a product dosed by count, not in mg.
 */
const strengthSchema = z.union([
  positiveNumber,
  z.strictObject({
    strengthMg: positiveNumber,
    amountMg: positiveNumber,
    text: z.string().optional(),
  }),
  z.strictObject({ text: z.string() }),
]);

/** Like `strengthSchema`, with one value for each of the file's `ingredientIds`. */
const combinationStrengthSchema = z.union([
  z.array(positiveNumber),
  z.strictObject({ strengthsMg: z.array(positiveNumber), amountsMg: z.array(positiveNumber) }),
  z.strictObject({ text: z.string() }),
]);

const descriptionFields = {
  id: idSchema,
  name: z.string(),
  category: z.string().max(40),
  labels: labelsSchema,
  use: sentenceSchema,
  usualDose: sentenceSchema,
  // For maintainers: why a figure was chosen where sources disagree. Not published.
  notes: z.array(z.string()).optional(),
};

export const ingredientFileSchema = z.strictObject({
  ...descriptionFields,
  aliases: z.array(z.string()).optional(),
  classIds: z.array(idSchema),
  effectType: effectTypeSchema,
  displayUnit: z.literal('mcg').optional(),
  warnings: z.array(z.strictObject({ topic: z.string().max(32), text: sentenceSchema })).min(1),
  missedDose: sentenceSchema.optional(),
  sideEffects: z
    .strictObject({
      common: z.array(z.string()).optional(),
      uncommon: z.array(z.string()).optional(),
      rare: z.array(z.string()).optional(),
      source: citationSchema,
    })
    .optional(),
  limits: ingredientLimitsSchema,
  conditions: z.array(conditionSchema),
  // Catalog ingredients that the label contraindicates. Tests require each pair to be major.
  contraindicatedWith: z
    .strictObject({ ingredientIds: z.array(idSchema), source: citationSchema })
    .optional(),
  halfLife: durationSchema.optional(),
  washout: durationSchema.optional(),
  kinetics: kineticsSchema.optional(),
  uncoveredReason: sentenceSchema.optional(),
  regimens: z.array(regimenSchema).optional(),
  products: z.array(z.strictObject({ ...commonProductFields, strengths: z.array(strengthSchema) })),
});

export const combinationFileSchema = z.strictObject({
  ...descriptionFields,
  ingredientIds: z.array(idSchema).min(2),
  // Doses are in the basis that the package prints for the first ingredient, or in units.
  regimens: z.array(regimenSchema).optional(),
  products: z
    .array(
      z.strictObject({ ...commonProductFields, strengths: z.array(combinationStrengthSchema) }),
    )
    .min(1),
});

/** One statement about every pair of an id in `between` and an id in `and`. */
const interactionRuleSchema = z.strictObject({
  id: idSchema,
  // Ingredient ids or class ids.
  between: z.array(idSchema).min(1),
  and: z.array(idSchema).min(1),
  severity: z.enum(['minor', 'moderate', 'major']),
  // In the three texts, {a} and {b} stand for the ingredients that match `between` and `and`.
  summary: z.string().min(10).max(90),
  mechanism: sentenceSchema,
  advice: sentenceSchema,
  // The wait for a drug of `and` after one of `between`; `reverseMinGap` is for the other order.
  minGap: durationSchema.optional(),
  reverseMinGap: durationSchema.optional(),
  spacingOnly: z.literal(true).optional(),
  // The rule applies only above this daily amount of the single ingredient in `between`.
  aboveDaily: amountSchema.optional(),
  // For two ingredients: this rule replaces those on their classes instead of adding to them.
  overridesClassRules: z.literal(true).optional(),
  // A label whose key is an id in `between` or `and` is cited only for that ingredient's pairs.
  sources: z.array(citationSchema).min(1),
  // For maintainers: why the severity differs from a reference list's. Not published.
  note: z.string().optional(),
});

export const interactionFileSchema = z.strictObject({
  labels: labelsSchema,
  rules: z.array(interactionRuleSchema),
});

export const classesFileSchema = z.array(
  z.strictObject({
    id: idSchema,
    name: z.string(),
    isDuplicateTherapy: z.literal(true).optional(),
    isAllergyGroup: z.literal(true).optional(),
    additiveEffect: z.enum(['drowsiness', 'bleeding', 'serotonin', 'qt']).optional(),
  }),
);

export const sourcesFileSchema = z.array(
  z.strictObject({ id: idSchema, title: z.string(), url: z.url().optional() }),
);
