import { emailSchema, hcpCredentialsSchema, nameSchema } from '@dosewave/domain';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const passwordSchema = z.string().min(1, 'Enter your password.');

export function createLinkSchema(isSignInLink) {
  return z.string().trim().refine(isSignInLink, 'Paste the whole link from the email.');
}

export const emailFormSchema = z.object({ email: emailSchema });

export const signInSchema = emailFormSchema.extend({ password: passwordSchema });

export const signUpSchema = emailFormSchema.extend({ password: newPasswordSchema });

export function createLinkFormSchema(isSignInLink) {
  return emailFormSchema.extend({ url: createLinkSchema(isSignInLink) });
}

export const roleFormSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('patient'), displayName: nameSchema }),
  hcpCredentialsSchema.extend({ role: z.literal('hcp'), displayName: nameSchema }),
]);
