import {
  formatCount,
  formatNumber,
  formatPercent,
  formatPeriod,
  formatTime,
  formatTimeZone,
} from '@dosewave/domain';
import { MEDICAL_NOTICE } from '../../../components/ui/index.js';
import { formatSource } from '../../../components/verdict/index.js';
import { formatLongDate } from '../../../utils/dateFormats.js';
import { getProfileDetails } from '../../../utils/describeProfile.js';
import { html } from './html.js';
import { renderAdherence, renderSymptoms, renderUnscheduledUses } from './renderInsights.js';
import { renderLevels } from './renderLevels.js';
import { renderDangerAlerts, renderOtherAlerts, renderPlans } from './renderRecords.js';
import { colors, REPORT_STYLES } from './reportStyles.js';

/** The drawing of assets/mark.svg. The print view of iOS cannot load a bundled asset. */
const MARK = html`
  <svg width="52" height="52" viewBox="-14 -14 128 128">
    <rect x="-14" y="-14" width="128" height="128" rx="30" fill="${colors.brand}" />
    <rect x="8" y="18" width="84" height="34" rx="9" fill="white" opacity="0.28" />
    <path
      d="M15 78 C28 78 26 30 41 30 C57 30 58 74 86 77"
      fill="none"
      stroke="white"
      stroke-width="7.5"
      stroke-linecap="round"
    />
    <circle cx="15" cy="78" r="7" fill="white" />
  </svg>
`;

const formatShare = (count, total) => (total === 0 ? '–' : formatPercent(count / total));

function renderHeader(report) {
  const { user, insights, timeZone, now } = report;
  return html`
    <header>
      ${MARK}
      <div class="title">
        <p class="overline">Dosewave medicine report</p>
        <h1>${user.displayName}</h1>
      </div>
      <div class="number">
        <b>${formatPeriod(insights.period)}</b>
        <p class="caption">Up to ${formatTime(now, report)}, ${formatTimeZone(timeZone)} time</p>
      </div>
    </header>
  `;
}

function renderCaveats({ expiry, isOnline }) {
  return [
    expiry.status === 'expired' &&
      html`<p class="banner danger">
        <b>Dosewave has expired.</b> Its medicine information was valid until
        ${formatLongDate(expiry.expiryDate)}. Later doses were not checked, and the levels may be
        wrong.
      </p>`,
    !isOnline &&
      html`<p class="banner caution">
        Made offline. Recent records from another phone may be missing.
      </p>`,
  ];
}

function renderSummary({ insights: { adherence, timing, symptoms }, alerts }) {
  const { taken, planned } = adherence.counts;
  const dangerCount = alerts.filter(({ severity }) => severity === 'danger').length;
  const symptomCount = symptoms.reduce((total, { count }) => total + count, 0);
  const renderTile = (label, value, caption) => html`
    <div class="tile">
      <p class="overline">${label}</p>
      <b>${value}</b>
      <p class="caption">${caption}</p>
    </div>
  `;
  const tiles = [
    renderTile(
      'Doses taken',
      formatShare(taken, planned),
      `${formatNumber(taken)} of ${formatNumber(planned)} planned`,
    ),
    renderTile('On time', formatShare(timing.onTime, timing.taken), 'Taken within 1 hour'),
    renderTile('Alerts', alerts.length, `${dangerCount} marked danger`),
    renderTile('Symptoms', symptoms.length, `Logged ${formatCount(symptomCount, 'time')}`),
  ];
  return html`<div class="tiles">${tiles}</div>`;
}

function renderProfile({ profile, catalog, user }) {
  if (!profile) {
    return html`<h2>Profile</h2>
      <p>No profile was entered, so no levels were estimated.</p>`;
  }
  const details = getProfileDetails(profile, { catalog, unitSystem: user.settings.unitSystem });
  return html`
    <h2>Profile</h2>
    <dl>
      ${details.map(
        ({ label, value }) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  `;
}

function renderSource(source) {
  const text = formatSource(source) + (source.version ? `, version ${source.version}` : '');
  return html`<li>${source.url ? html`<a href="${source.url}">${text}</a>` : text}</li>`;
}

function renderSources({ sources, catalog: { deviceInfo } }) {
  return html`
    <section class="unbroken">
      ${
        sources.length > 0 &&
        html`<h2>Sources</h2>
          <p class="caption spaced">
            This is not a list of the patient’s medicines: some figures come from the labels of
            related ones.
          </p>
          <ul class="caption">
            ${sources.map(renderSource)}
          </ul>`
      }
      <p class="banner neutral">
        <b>${MEDICAL_NOTICE}</b> Seek medical attention before making any medical decision. The
        patient entered the doses and symptoms. Medicine information last updated on
        ${formatLongDate(deviceInfo.lastContentUpdate)}.
      </p>
    </section>
  `;
}

const SECTION_RENDERERS = [
  renderHeader,
  renderCaveats,
  renderSummary,
  renderProfile,
  renderPlans,
  renderDangerAlerts,
  renderAdherence,
  renderUnscheduledUses,
  renderSymptoms,
  renderLevels,
  renderOtherAlerts,
  renderSources,
];

/** Returns a result of `collectReport` as an HTML document that loads nothing else. */
export function renderReport(report) {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Dosewave medicine report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${SECTION_RENDERERS.map((renderSection) => renderSection(report))}
      </body>
    </html>`.markup;
}
