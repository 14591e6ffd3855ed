import {
  describeAdherence,
  describeMissedDoses,
  describeOmissions,
  describeSymptom,
  describeTiming,
  describeUnscheduledUse,
  formatPercent,
  formatPeriod,
} from '@dosewave/domain';
import { html } from './html.js';
import { renderTable, renderTitledCell } from './renderTable.js';
import { colors } from './reportStyles.js';

/** A day or week below this share is highlighted. */
const LOW_ADHERENCE_FRACTION = 0.8;

function getCellTone({ planned, taken }) {
  if (planned === 0) return '';
  if (taken === planned) return 'complete';
  return taken / planned < LOW_ADHERENCE_FRACTION ? 'caution' : 'neutral';
}

/** Each cell prints its figures, so that the table can be read in black and white. */
function renderBucketCell(counts) {
  const text = counts.planned === 0 ? '–' : `${counts.taken}/${counts.planned}`;
  return html`<span class="${getCellTone(counts)}">${text}</span>`;
}

export function renderAdherence({ insights: { period, adherence, drugs, timing, dayParts } }) {
  if (drugs.length === 0) return null;
  const sentences = [
    timing.taken > 0 && describeTiming(timing),
    adherence.counts.missed > 0 && describeMissedDoses(dayParts),
  ];
  const bucketLabels = period.buckets.map(
    ({ label }) => html`<span>${label.split(' ').map((word) => html`${word}<br />`)}</span>`,
  );
  const columns = [
    { title: 'Medicine', widthPercent: 22 },
    { title: html`<div class="cells">${bucketLabels}</div>`, widthPercent: 71 },
    { title: 'Taken', widthPercent: 7, isNumeric: true },
  ];
  const rows = drugs.map(({ name, counts, bucketCounts }) => [
    name,
    html`<div class="cells">${bucketCounts.map(renderBucketCell)}</div>`,
    html`<b>${formatPercent(counts.taken / counts.planned)}</b>`,
  ]);

  return html`
    <section class="unbroken">
      <h2>Doses taken of those planned, by ${period.bucketUnit}</h2>
      <p><b>${describeAdherence(adherence.counts)}</b> ${describeOmissions(adherence.counts)}</p>
      <p class="spaced">${sentences.filter(Boolean).join(' ')}</p>
      ${renderTable(columns, rows)}
    </section>
  `;
}

function renderDailyBars(dailyCounts) {
  const height = Math.max(2, ...dailyCounts);
  const bars = dailyCounts.map(
    (count, index) =>
      count > 0 &&
      html`<rect x="${index + 0.15}" y="${height - count}" width="0.7" height="${count}" />`,
  );
  return html`
    <svg
      width="100%"
      height="28"
      viewBox="0 0 ${dailyCounts.length} ${height}"
      preserveAspectRatio="none"
    >
      <rect width="100%" height="100%" fill="${colors.canvas}" />
      <g fill="${colors.brand}">${bars}</g>
    </svg>
  `;
}

function renderFrequencies({ title, nameTitle, frequencies, describeFrequency, period }) {
  if (frequencies.length === 0) return null;
  const columns = [
    { title: nameTitle, widthPercent: 40 },
    { title: `By day, ${formatPeriod(period)}`, widthPercent: 45 },
    { title: 'Total', widthPercent: 15, isNumeric: true },
  ];
  const rows = frequencies.map((frequency) => [
    renderTitledCell(frequency.name, describeFrequency(frequency, period)),
    renderDailyBars(frequency.dailyCounts),
    html`<b>${frequency.totalText}</b>`,
  ]);
  return html`<section class="unbroken">
    <h2>${title}</h2>
    ${renderTable(columns, rows)}
  </section>`;
}

export function renderUnscheduledUses({ insights: { unscheduledUses, period } }) {
  return renderFrequencies({
    title: 'As-needed and extra doses',
    nameTitle: 'Medicine',
    frequencies: unscheduledUses,
    describeFrequency: describeUnscheduledUse,
    period,
  });
}

export function renderSymptoms({ insights: { symptoms, period } }) {
  return renderFrequencies({
    title: 'Symptoms',
    nameTitle: 'Symptom',
    frequencies: symptoms,
    describeFrequency: describeSymptom,
    period,
  });
}
