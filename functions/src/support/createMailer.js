import nodemailer from 'nodemailer';

/** Short enough for a callable to report "not sent" before its own 60 s timeout. */
const SMTP_TIMEOUT_MS = 10_000;

/**
 * Returns the SMTP adapter. `getSettings` returns `{ smtpUrl, senderAddress, appUrl }` and is called
 * on each use, because secrets are readable at run time only.
 */
export function createMailer(getSettings) {
  return {
    getAppUrl: () => getSettings().appUrl,
    async send({ to, subject, text, html }) {
      const { smtpUrl, senderAddress } = getSettings();
      const transport = nodemailer.createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      const from = { name: 'Dosewave', address: senderAddress };
      await transport.sendMail({ from, to, subject, text, html });
    },
  };
}
