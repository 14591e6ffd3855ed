import { DAY_MS, INVITE_LIFETIME_MS } from '@dosewave/domain';
import escapeHtml from 'escape-html';

const SUBJECT = 'A patient invited you to Dosewave';

const FOOTER =
  'If you do not know this person, ignore this message. Dosewave does not replace professional ' +
  'judgement and is not an emergency service.';

function getParagraphs({ patientName, hcpEmail, isActive }) {
  const invitation = `${patientName.replace(/\s+/g, ' ')} invited you to follow their treatment in Dosewave.`;
  if (isActive) return [invitation, 'Open the app to find them in your patient list.'];
  return [
    invitation,
    `Install the app, sign up with ${hcpEmail} and choose Professional. The patient appears in ` +
      'your list once your licence has been verified.',
    `This invitation expires in ${INVITE_LIFETIME_MS / DAY_MS} days.`,
  ];
}

function renderHtml({ paragraphs, appUrl }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${SUBJECT}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F3F4F6;color:#1A1A1A;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto">
      <p style="margin:0 0 16px;color:#2E7D32;font-size:20px;font-weight:700">Dosewave</p>
      <div style="padding:24px;border:1px solid #E5E7EB;border-radius:20px;background:#FFFFFF">
        <h1 style="margin:0;font-size:22px">${SUBJECT}</h1>
        ${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('')}
        <a href="${escapeHtml(appUrl)}" style="display:inline-block;margin-top:8px;padding:12px 24px;border-radius:14px;background:#2E7D32;color:#FFFFFF;font-weight:600;text-decoration:none">Get Dosewave</a>
      </div>
      <p style="color:#5B6472;font-size:13px">${FOOTER}</p>
    </div>
  </body>
</html>`;
}

/**
 * Returns the invitation mail. The patient's name appears in the body only, as text.
 * `isActive` is true when the recipient is already a verified professional.
 */
export function createInviteMail({ patientName, hcpEmail, isActive, appUrl }) {
  const paragraphs = getParagraphs({ patientName, hcpEmail, isActive });
  return {
    to: hcpEmail,
    subject: SUBJECT,
    text: [...paragraphs, `Get Dosewave: ${appUrl}`, FOOTER].join('\n\n'),
    html: renderHtml({ paragraphs, appUrl }),
  };
}
