import escapeHtml from 'escape-html';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../seed/demoAccounts.js';

const LINK_LABELS = {
  EMAIL_SIGNIN: 'Sign-in link',
  VERIFY_EMAIL: 'Verify email',
  PASSWORD_RESET: 'Reset password',
};

const STYLE = `
  body { max-width: 860px; margin: 32px auto; padding: 0 16px; background: #f3f4f6;
    color: #1a1a1a; font: 15px/1.5 system-ui, sans-serif; }
  section { margin: 16px 0; padding: 4px 20px 16px; border-radius: 20px; background: #fff; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 8px 16px 8px 0; border-top: 1px solid #e5e7eb; }
  td:not(:last-child) { white-space: nowrap; }
  summary { padding: 8px 0; border-top: 1px solid #e5e7eb; cursor: pointer; }
  iframe { width: 100%; height: 620px; border: 0; }
  a { color: #2e7d32; }`;

function renderLogin({ displayName, email, description }) {
  return `<tr><td>${displayName}</td><td><code>${email}</code></td><td>${description}</td></tr>`;
}

function renderAuthLink({ email, requestType, oobLink }) {
  const label = escapeHtml(LINK_LABELS[requestType] ?? requestType);
  return `<tr><td>${escapeHtml(email)}</td><td><a href="${escapeHtml(oobLink)}">${label}</a></td></tr>`;
}

function renderMessage({ recipients, subject, html }) {
  return `<details>
    <summary>${escapeHtml(recipients.join(', '))}: ${escapeHtml(subject)}</summary>
    <iframe sandbox title="Message" srcdoc="${escapeHtml(html)}"></iframe>
  </details>`;
}

/** Returns the panel's HTML page. `oobCodes` and `messages` are ordered oldest first. */
export function renderPanel({ oobCodes, messages }) {
  return `<!doctype html>
  <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dosewave development</title>
    <style>${STYLE}</style>
    <h1>Dosewave development</h1>
    <section>
      <h2>Logins</h2>
      <p>Every password is <code>${DEMO_PASSWORD}</code>.</p>
      <table>${Object.values(DEMO_ACCOUNTS).map(renderLogin).join('')}</table>
    </section>
    <section>
      <h2>Links from the Auth emulator (${oobCodes.length})</h2>
      <p>Reload this page after the app requests a sign-in, verification or reset email.</p>
      <table>${oobCodes.map(renderAuthLink).reverse().join('')}</table>
    </section>
    <section>
      <h2>Captured mail (${messages.length})</h2>
      <p>Invitations that the functions sent over SMTP.</p>
      ${messages.map(renderMessage).reverse().join('')}
    </section>
  </html>`;
}
