import { DAY_MS, getCareLinkState, INPUT_LIMITS, inviteSchema } from '@dosewave/domain';
import { createCallError, parseInput, requireRole } from '../support/callable.js';
import { getActiveUser, getQueryData } from '../support/documents.js';
import { activateInvites } from './activateInvites.js';
import { createInviteDocument, getCareLinkRef } from './careLinkDocument.js';
import { createInviteMail } from './inviteMail.js';

function checkLimits({ otherLinks, inviteTimes, now }) {
  const { maxCareLinks, maxInvitesPerDay } = INPUT_LIMITS;
  const openLinks = otherLinks.filter((link) =>
    ['invited', 'active'].includes(getCareLinkState(link, now)),
  );
  if (openLinks.length >= maxCareLinks) {
    const message = `A patient can have at most ${maxCareLinks} links`;
    throw createCallError('resource-exhausted', 'tooManyLinks', message);
  }
  if (inviteTimes.length >= maxInvitesPerDay) {
    const message = `A patient can send at most ${maxInvitesPerDay} invites in 24 h`;
    throw createCallError('resource-exhausted', 'tooManyInvites', message);
  }
}

function storeInvite(context, { linkRef, patientId, hcpEmail }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    const now = clock.getNow();
    // The lock on the quota document serializes a patient's invites.
    const [link, quota] = await transaction.getAll(linkRef, db.doc(`inviteQuotas/${patientId}`));
    if (!(await getActiveUser(context, patientId, transaction))) {
      throw createCallError('permission-denied', 'wrongRole', 'The account is being erased');
    }
    if (link.get('status') === 'active') {
      throw createCallError('already-exists', 'alreadyLinked', 'The link is already active');
    }

    const inviteTimes = (quota.get('inviteTimes') ?? []).filter((at) => at > now - DAY_MS);
    const links = await getQueryData(
      db.collection('careLinks').where('patientId', '==', patientId),
    );
    checkLimits({ otherLinks: links.filter(({ id }) => id !== linkRef.id), inviteTimes, now });

    transaction.set(quota.ref, { userId: patientId, inviteTimes: [...inviteTimes, now] });
    transaction.set(linkRef, createInviteDocument({ id: linkRef.id, patientId, hcpEmail, now }));
  });
}

async function sendInviteMail({ mailer, logger }, mailFields) {
  try {
    await mailer.send(createInviteMail({ ...mailFields, appUrl: mailer.getAppUrl() }));
    return 'sent';
  } catch (error) {
    logger.error('The invite mail was not sent', { code: error.code });
    return 'failed';
  }
}

/**
 * Creates or renews an invite and mails it. The link becomes active at once if the address belongs
 * to a verified professional. A mail failure keeps the invite. Returns `{ status, mailStatus }`.
 */
export async function inviteHcp(context, request) {
  const patient = await requireRole(context, request, 'patient');
  const { hcpEmail } = parseInput(inviteSchema, request.data);
  if (hcpEmail === patient.email) {
    throw createCallError(
      'invalid-argument',
      'ownEmail',
      "hcpEmail must not be the caller's email",
    );
  }

  const linkRef = getCareLinkRef(context, { patientId: patient.id, hcpEmail });
  await storeInvite(context, { linkRef, patientId: patient.id, hcpEmail });
  await activateInvites(context, hcpEmail);

  const status = (await linkRef.get()).get('status');
  const mailStatus = await sendInviteMail(context, {
    patientName: patient.displayName,
    hcpEmail,
    isActive: status === 'active',
  });
  await linkRef.update({ mailStatus });
  return { status, mailStatus };
}
