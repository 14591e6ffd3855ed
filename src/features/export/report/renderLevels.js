import { describeBandTime, formatDate, getDayRange } from '@dosewave/domain';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { formatConcentration } from '../../../components/chart/index.js';
import { BAND_TIME_NOTE } from '../../insights/index.js';
import { CHART_DAY_COUNT } from './collectReport.js';
import { html } from './html.js';
import { colors } from './reportStyles.js';

const CHART_WIDTH = 254;
const PLOT_HEIGHT = 54;
const AXIS_HEIGHT = 11;
const HEADROOM_FACTOR = 1.15;

/** The scale reaches at least this multiple of the mec, so that the band is always visible. */
const MIN_TOP_RATIO = 1.5;

function renderDay({ date, startAt, endAt }, getX) {
  return html`
    <line
      x1="${getX(startAt)}"
      x2="${getX(startAt)}"
      y2="${PLOT_HEIGHT}"
      stroke="${colors.outline}"
      stroke-width="0.5"
    />
    <text
      x="${getX((startAt + endAt) / 2)}"
      y="${PLOT_HEIGHT + AXIS_HEIGHT - 2}"
      text-anchor="middle"
      >${formatDate(date, 'ddd D')}</text
    >
  `;
}

function renderCurve({ samples, peak, mecMgL, mtcMgL }, days) {
  const topMgL = Math.max(HEADROOM_FACTOR * peak.concentrationMgL, MIN_TOP_RATIO * mecMgL);
  const getX = scaleLinear([days[0].startAt, days.at(-1).endAt], [0, CHART_WIDTH]);
  const getY = scaleLinear([0, topMgL], [PLOT_HEIGHT, 0]).clamp(true);
  const createPath = line(
    ({ at }) => getX(at),
    ({ concentrationMgL }) => getY(concentrationMgL),
  ).digits(1);
  const formatLevel = (levelMgL) => formatConcentration(levelMgL, mecMgL);
  const bandText =
    mtcMgL === null
      ? `from ${formatLevel(mecMgL)}`
      : `${formatLevel(mecMgL)} to ${formatLevel(mtcMgL)}`;

  return html`
    <p class="caption">Peak ${formatLevel(peak.concentrationMgL)}. Band ${bandText}.</p>
    <svg viewBox="0 0 ${CHART_WIDTH} ${PLOT_HEIGHT + AXIS_HEIGHT}">
      <rect width="100%" height="${getY(mecMgL)}" fill="${colors.brandSurface}" />
      <rect width="100%" height="${getY(mtcMgL ?? topMgL)}" fill="${colors.dangerSurface}" />
      ${days.map((day) => renderDay(day, getX))}
      <rect y="${PLOT_HEIGHT}" width="100%" height="0.5" fill="${colors.outlineStrong}" />
      <path
        d="${createPath(samples)}"
        fill="none"
        stroke="${colors.info}"
        stroke-linejoin="round"
      />
    </svg>
  `;
}

function renderLevel({ name, curve, bandTime }, days) {
  const { summary, warning } = bandTime ? describeBandTime(bandTime) : {};
  return html`
    <td>
      <b>${name}</b>
      ${curve && renderCurve(curve, days)}
      <p class="caption">${summary}</p>
      <p class="caption warning">${warning}</p>
    </td>
  `;
}

/** Draws one small chart for each ingredient, two to a row, each on its own linear scale. */
export function renderLevels({ levels, insights: { period }, timeZone }) {
  if (levels.length === 0) return null;
  const days = period.dates
    .slice(-CHART_DAY_COUNT)
    .map((date) => ({ date, ...getDayRange(date, timeZone) }));
  const cells = levels.map((level) => renderLevel(level, days));
  const [firstRow, ...otherRows] = cells
    .filter((_, index) => index % 2 === 0)
    .map(
      (cell, rowIndex) =>
        html`<table class="levels">
          <tr>
            ${cell}${cells[2 * rowIndex + 1] ?? html`<td></td>`}
          </tr>
        </table>`,
    );

  return html`
    <section class="unbroken">
      <h2>Estimated levels in the last ${CHART_DAY_COUNT} days</h2>
      <p class="caption">
        The green band is the effective level or the usual range. ${BAND_TIME_NOTE}
      </p>
      ${firstRow}
    </section>
    ${otherRows}
  `;
}
