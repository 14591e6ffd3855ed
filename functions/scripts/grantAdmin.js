import { parseArgs } from 'node:util';
import { emailSchema, nameSchema } from '@dosewave/domain';
import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';
import { grantAdmin } from '../src/accounts/grantAdmin.js';
import { createContext } from '../src/support/createContext.js';

const USAGE = 'Usage: npm run admin:grant -- --project <id> --email <address> --name <name>';

const optionsSchema = z.object({ project: z.string(), email: emailSchema, name: nameSchema });

try {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' }, name: { type: 'string' } },
  });
  const { success, data: options } = optionsSchema.safeParse(values);
  if (!success) throw new Error(USAGE);

  const app = initializeApp({ projectId: options.project });
  const context = createContext(app, { clock: { getNow: () => Date.now() } });
  await grantAdmin(context, { email: options.email, displayName: options.name });
  console.log(`${options.email} is an admin of ${options.project}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
