import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createLabelSource } from './src/labelImport/createLabelSource.js';
import { createMailer } from './src/support/createMailer.js';
import { createPushGateway } from './src/support/createPushGateway.js';

const region = defineString('REGION', { description: 'Region of the functions' });
const appUrl = defineString('APP_URL', { description: 'Page that offers the app for download' });
const senderAddress = defineString('MAIL_FROM', { description: 'Sender address of invitations' });
const smtpUrl = defineSecret('SMTP_URL');
const openFdaUrl = defineString('OPENFDA_URL', { description: 'Origin of the openFDA API' });
const openFdaApiKey = defineSecret('OPENFDA_API_KEY');

export const {
  setUserRole,
  resubmitCredentials,
  reviewHcp,
  deleteAccount,
  inviteHcp,
  revokeCareLink,
  markAlertsViewed,
  proposePlan,
  withdrawProposal,
  respondToProposal,
  reconcileAlerts,
  fanOutAlert,
  sendPushMessage,
  copyUserToCareLinks,
  checkMissedDoses,
  resumeErasures,
  importLabels,
  startLabelImport,
  advanceLabelImport,
} = createFunctions({
  region,
  secrets: { mailer: [smtpUrl], labelSource: [openFdaApiKey] },
  clock: { getNow: () => Date.now() },
  pushGateway: createPushGateway(),
  labelSource: createLabelSource(() => ({
    baseUrl: openFdaUrl.value(),
    apiKey: openFdaApiKey.value(),
  })),
  mailer: createMailer(() => ({
    smtpUrl: smtpUrl.value(),
    senderAddress: senderAddress.value(),
    appUrl: appUrl.value(),
  })),
});
