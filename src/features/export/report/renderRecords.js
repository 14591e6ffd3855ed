import {
  formatDate,
  formatDrugDose,
  formatSchedule,
  getDrugName,
  getLocalDate,
} from '@dosewave/domain';
import { SEVERITY_LABELS } from '../../../components/ui/index.js';
import { formatProduct } from '../../drugs/index.js';
import { html } from './html.js';
import { renderTable, renderTitledCell } from './renderTable.js';

const PLAN_COLUMNS = [
  { title: 'Medicine and dose', widthPercent: 36 },
  { title: 'Schedule', widthPercent: 40 },
  { title: 'Dates', widthPercent: 24 },
];

const ALERT_COLUMNS = [
  { title: 'Severity', widthPercent: 12 },
  { title: 'Alert', widthPercent: 64 },
  { title: 'Last', widthPercent: 24 },
];

const formatShortDate = (date) => formatDate(date, 'D MMM YYYY');

/** An edited plan's dose and schedule hold from the edit, not from the start of its series. */
function describePlanStart(plan) {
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
  return [
    renderTitledCell(
      formatDrugDose({ ...plan, drug }),
      [drug && formatProduct(drug), prescription].filter(Boolean).join(', '),
    ),
    html`${formatSchedule(plan, report)}
      <p class="caption">${plan.note}</p>`,
    html`${describePlanStart(plan)}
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
  const formatDay = (at) => formatShortDate(getLocalDate(at, timeZone));
  const drugNames = alert.drugIds.map((drugId) => getDrugName(catalog, drugId));
  const repeatText = repeatCount > 1 && `${repeatCount} times since ${formatDay(alert.createdAt)}`;
  return [
    html`<span class="badge ${severity}">${SEVERITY_LABELS[severity]}</span>`,
    html`<b>${alert.title}</b>
      <p>${alert.message}</p>
      <p class="caption">${drugNames.join(', ')}</p>`,
    html`${formatDay(alert.lastOccurredAt)}
      <p class="caption">${repeatText}</p>`,
  ];
}

export function renderAlerts(report) {
  const rows = report.alerts.map((alert) => getAlertRow(alert, report));
  return html`
    <h2>Alerts</h2>
    ${rows.length > 0 ? renderTable(ALERT_COLUMNS, rows) : 'No dose, interaction or side-effect alert in this period.'}
  `;
}
