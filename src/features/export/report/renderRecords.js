import {
  formatDate,
  formatDrugDose,
  formatSchedule,
  formatTimeZone,
  getDrugName,
  getLocalDate,
} from '@dosewave/domain';
import { SEVERITY_LABELS } from '../../../components/ui/index.js';
import { formatShortDate } from '../../../utils/dateFormats.js';
import { formatProduct } from '../../drugs/index.js';
import { html } from './html.js';
import { renderTable, renderTitledCell } from './renderTable.js';

const PLAN_COLUMNS = [
  { title: 'Medicine and dose', widthPercent: 44 },
  { title: 'Schedule', widthPercent: 33 },
  { title: 'Dates', widthPercent: 23 },
];

const ALERT_COLUMNS = [
  { title: 'Severity', widthPercent: 10 },
  { title: 'Alert', widthPercent: 72 },
  { title: 'Last', widthPercent: 18 },
];

function formatRegimen(plan, report) {
  const drug = report.catalog.getDrug(plan.drugId);
  return `${plan.drugId} ${formatDrugDose({ ...plan, drug })} ${formatSchedule(plan, report)}`;
}

/**
 * An edited plan's dose and schedule hold from the edit, not from the start of its series. A
 * version that keeps both, such as a move to another time zone, is not reported as a change.
 */
function describePlanStart(plan, report) {
  const previousPlan = report.plans.find(({ id }) => id === plan.previousPlanId);
  if (previousPlan && formatRegimen(previousPlan, report) === formatRegimen(plan, report)) {
    return describePlanStart(previousPlan, report);
  }
  const versionDate = getLocalDate(plan.validFrom, plan.timeZone);
  return plan.previousPlanId && versionDate > plan.startDate
    ? `Changed ${formatShortDate(versionDate)}`
    : `From ${formatShortDate(plan.takenSinceDate ?? plan.startDate)}`;
}

function getPlanRow(plan, report) {
  const drug = report.catalog.getDrug(plan.drugId);
  const prescription = plan.prescriberName
    ? `prescribed by ${plan.prescriberName}`
    : (plan.prescribedBy || plan.isPrescribed) && 'prescribed';
  const details = [drug && formatProduct(drug), prescription].filter(Boolean).join(', ');
  const isInOtherZone = plan.timesOfDay.length > 0 && plan.timeZone !== report.timeZone;
  const zoneText = isInOtherZone && ` (${formatTimeZone(plan.timeZone)} time)`;
  return [
    html`<b>${formatDrugDose({ ...plan, drug })}</b> <span class="caption">(${details})</span>`,
    html`${formatSchedule(plan, report)}${zoneText}
      <p class="caption">${plan.note}</p>`,
    html`${describePlanStart(plan, report)}
      <p class="caption">${plan.endDate && `Until ${formatShortDate(plan.endDate)}`}</p>`,
  ];
}

export function renderPlans(report) {
  const { currentPlans, endedPlans } = report;
  const renderPlanTable = (plans) =>
    renderTable(
      PLAN_COLUMNS,
      plans.map((plan) => getPlanRow(plan, report)),
    );
  return html`
    <h2>Current plans</h2>
    ${currentPlans.length > 0 ? renderPlanTable(currentPlans) : 'No medicine is planned.'}
    ${
      endedPlans.length > 0 &&
      html`<h2>Plans that ended in this period</h2>
        ${renderPlanTable(endedPlans)}`
    }
  `;
}

function getAlertRow(alert, { catalog, timeZone }) {
  const { severity, repeatCount } = alert;
  // The text of the other kinds names the drugs.
  const drugIds = alert.kind === 'overdose' ? alert.drugIds : [];
  const drugNames = drugIds.map((drugId) => getDrugName(catalog, drugId)).join(', ');
  const firstDate = formatDate(getLocalDate(alert.createdAt, timeZone), 'MMM YYYY');
  return [
    html`<span class="badge ${severity}">${SEVERITY_LABELS[severity]}</span>`,
    renderTitledCell([alert.title, drugNames].filter(Boolean).join(': '), alert.message),
    html`${formatShortDate(getLocalDate(alert.lastOccurredAt, timeZone))}
      <p class="caption">${repeatCount > 1 && `${repeatCount}× since ${firstDate}`}</p>`,
  ];
}

function renderAlertTable(alerts, report) {
  return renderTable(
    ALERT_COLUMNS,
    alerts.map((alert) => getAlertRow(alert, report)),
  );
}

export function renderDangerAlerts(report) {
  const alerts = report.alerts.filter(({ severity }) => severity === 'danger');
  return html`<h2>Danger alerts</h2>
    ${alerts.length > 0 ? renderAlertTable(alerts, report) : 'None was raised in this period.'}`;
}

export function renderOtherAlerts(report) {
  const alerts = report.alerts.filter(({ severity }) => severity !== 'danger');
  return (
    alerts.length > 0 &&
    html`<h2>Other alerts</h2>
      ${renderAlertTable(alerts, report)}`
  );
}
