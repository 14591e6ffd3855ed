import { z } from 'zod';

/** Forms and functions enforce all of these; firestore.rules repeats the per-document ones. */
export const INPUT_LIMITS = {
  maxNameLength: 100,
  maxNoteLength: 1000,
  maxEmailLength: 254,
  maxTimesPerDay: 12,
  maxActivePlans: 50,
  maxCareLinks: 20,
  maxInvitesPerDay: 10,
};

/** Trims and lower-cases, so that two spellings of one address compare equal. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .max(INPUT_LIMITS.maxEmailLength, 'This email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(INPUT_LIMITS.maxNameLength, `Use at most ${INPUT_LIMITS.maxNameLength} characters.`);

/** An absent or blank note parses to null. */
export const noteSchema = z
  .string()
  .trim()
  .max(INPUT_LIMITS.maxNoteLength, `Use at most ${INPUT_LIMITS.maxNoteLength} characters.`)
  .nullish()
  .transform((note) => note || null);
