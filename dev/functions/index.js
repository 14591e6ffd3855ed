import { createFunctions } from '../../functions/src/createFunctions.js';
import { REGION } from '../emulatorConfig.js';
import { createDevAdapters } from './createDevAdapters.js';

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
} = createFunctions({ region: REGION, ...createDevAdapters() });
