import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount } from './accounts/deleteAccount.js';
import { resubmitCredentials } from './accounts/resubmitCredentials.js';
import { resumeErasures } from './accounts/resumeErasures.js';
import { reviewHcp } from './accounts/reviewHcp.js';
import { setUserRole } from './accounts/setUserRole.js';
import { checkMissedDoses } from './alerts/checkMissedDoses.js';
import { fanOutAlert } from './alerts/fanOutAlert.js';
import { sendPushMessage } from './alerts/pushMessages.js';
import { reconcileAlerts } from './alerts/reconcileAlerts.js';
import { copyUserToCareLinks } from './careLinks/copyUserToCareLinks.js';
import { inviteHcp } from './careLinks/inviteHcp.js';
import { markAlertsViewed } from './careLinks/markAlertsViewed.js';
import { revokeCareLink } from './careLinks/revokeCareLink.js';
import { advanceLabelImport } from './labelImport/advanceLabelImport.js';
import { importLabels, startLabelImport } from './labelImport/importLabels.js';
import { proposePlan } from './proposals/proposePlan.js';
import { respondToProposal } from './proposals/respondToProposal.js';
import { withdrawProposal } from './proposals/withdrawProposal.js';
import { createContext } from './support/createContext.js';
import { bindHandler } from './support/errors.js';

const LONG_TIMEOUT = { timeoutSeconds: 540 };

/**
 * Binds every handler to its trigger and to the adapters that the entry point hands in: `clock`,
 * `mailer`, `pushGateway` and `labelSource`. `secrets` lists the secrets that each adapter reads.
 */
export function createFunctions({ region, secrets = {}, ...adapters }) {
  const context = createContext(initializeApp(), adapters);
  const commonOptions = { region, memory: '512MiB' };

  function createCallable(handler, options) {
    return onCall({ ...commonOptions, ...options }, bindHandler(context, handler));
  }

  function createSchedule(schedule, handler) {
    return onSchedule(
      { ...commonOptions, ...LONG_TIMEOUT, schedule },
      bindHandler(context, handler),
    );
  }

  /** `handler` receives `{ collection, id, before, after }`; a missing state is null. */
  function createTrigger(onEvent, { collection, ...options }, handler) {
    const handleChange = bindHandler(context, handler);
    return onEvent(
      { ...commonOptions, ...options, document: `${collection}/{id}`, retry: true },
      ({ params, data }) =>
        handleChange({
          collection,
          id: params.id,
          before: data.before?.data() ?? null,
          after: data.after?.data() ?? null,
        }),
    );
  }

  return {
    setUserRole: createCallable(setUserRole),
    resubmitCredentials: createCallable(resubmitCredentials),
    reviewHcp: createCallable(reviewHcp),
    deleteAccount: createCallable(deleteAccount, LONG_TIMEOUT),
    inviteHcp: createCallable(inviteHcp, { secrets: secrets.mailer ?? [] }),
    revokeCareLink: createCallable(revokeCareLink),
    markAlertsViewed: createCallable(markAlertsViewed),
    proposePlan: createCallable(proposePlan),
    withdrawProposal: createCallable(withdrawProposal),
    respondToProposal: createCallable(respondToProposal),
    startLabelImport: createCallable(startLabelImport),

    reconcileAlerts: Object.fromEntries(
      ['intakes', 'plans', 'profiles', 'symptoms'].map((collection) => [
        collection,
        createTrigger(onDocumentWritten, { collection }, reconcileAlerts),
      ]),
    ),
    fanOutAlert: createTrigger(onDocumentWritten, { collection: 'alerts' }, fanOutAlert),
    sendPushMessage: createTrigger(
      onDocumentCreated,
      { collection: 'pushMessages', secrets: secrets.pushGateway ?? [] },
      sendPushMessage,
    ),
    copyUserToCareLinks: createTrigger(
      onDocumentUpdated,
      { collection: 'users' },
      copyUserToCareLinks,
    ),
    advanceLabelImport: createTrigger(
      onDocumentWritten,
      { collection: 'labelImports', ...LONG_TIMEOUT, secrets: secrets.labelSource ?? [] },
      advanceLabelImport,
    ),

    importLabels: createSchedule('every monday 04:00', importLabels),
    checkMissedDoses: createSchedule('every 1 minutes', checkMissedDoses),
    resumeErasures: createSchedule('every 15 minutes', resumeErasures),
  };
}
