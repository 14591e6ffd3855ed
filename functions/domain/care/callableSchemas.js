import { z } from 'zod';
import { emailSchema, nameSchema, noteSchema } from '../input/index.js';
import { planFieldsSchema } from '../plans/index.js';
import { MAX_TRACKED_ALERT_COUNT } from './linkSummary.js';

const MAX_CREDENTIAL_LENGTH = 100;

function createCredentialSchema(emptyMessage) {
  return z
    .string(emptyMessage)
    .trim()
    .min(1, emptyMessage)
    .max(MAX_CREDENTIAL_LENGTH, `Use at most ${MAX_CREDENTIAL_LENGTH} characters.`);
}

/** What an admin checks before verifying a professional. */
export const hcpCredentialsSchema = z.object({
  licenceNumber: createCredentialSchema('Enter your licence number.'),
  specialty: createCredentialSchema('Enter your specialty.'),
});

const accountFields = { displayName: nameSchema, noticeAcceptedAt: z.int().positive() };

/** Input of `setUserRole`. The `admin` role is granted by a script, never by a call. */
export const userRoleSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('patient'), ...accountFields }),
  hcpCredentialsSchema.extend({ role: z.literal('hcp'), ...accountFields }),
]);

/** A uid has no underscore, which separates it from the rest of a document id, and no slash. */
const uidSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}_[^/]{1,300}$/);

/** Input of `reviewHcp`. */
export const hcpReviewSchema = z.object({
  hcpId: uidSchema,
  hcpStatus: z.enum(['verified', 'rejected']),
});

/** Input of `inviteHcp` and `revokeCareLink`. */
export const inviteSchema = z.object({ hcpEmail: emailSchema });

/** Input of `markAlertsViewed`. */
export const viewedAlertsSchema = z.object({
  patientId: uidSchema,
  alertIds: z.array(documentIdSchema).max(MAX_TRACKED_ALERT_COUNT),
});

/** `requestId` is random and chosen by the app, so that a retry creates no second proposal. */
const proposalFields = { patientId: uidSchema, requestId: z.string().regex(/^[\w-]{1,64}$/) };

/** Input of `proposePlan`. */
export const proposalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('new'), ...proposalFields, fields: planFieldsSchema }),
  z.object({
    kind: z.literal('change'),
    ...proposalFields,
    seriesId: documentIdSchema,
    fields: planFieldsSchema,
  }),
  z.object({
    kind: z.literal('stop'),
    ...proposalFields,
    seriesId: documentIdSchema,
    note: noteSchema,
  }),
]);

/** Input of `withdrawProposal`. */
export const withdrawalSchema = z.object({ proposalId: documentIdSchema });

/** Input of `respondToProposal`. */
export const proposalResponseSchema = z.object({
  proposalId: documentIdSchema,
  isAccepted: z.boolean(),
});
