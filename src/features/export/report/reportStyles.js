import { MEDICAL_NOTICE } from '../../../components/ui/index.js';
import { lightTheme } from '../../../styles/theme.js';
import { html } from './html.js';

export const { colors } = lightTheme;

/** Android takes the page margins from `@page`; on iOS the sharing service sets the same ones. */
export const REPORT_STYLES = html`
  <style>
    @page {
      margin: 40pt;
      @bottom-left {
        content: '${MEDICAL_NOTICE}';
        font:
          8pt Roboto,
          sans-serif;
        color: ${colors.textMuted};
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font:
          8pt Roboto,
          sans-serif;
        color: ${colors.textMuted};
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      font:
        10pt/1.35 -apple-system,
        Roboto,
        sans-serif;
      font-variant-numeric: tabular-nums;
      color: ${colors.text};
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
    }
    header {
      display: flex;
      align-items: center;
      gap: 12pt;
      margin-bottom: 14pt;
    }
    header svg {
      flex: none;
    }
    header .title {
      flex: 1;
    }
    h1 {
      font-size: 19pt;
      line-height: 1.15;
    }
    h2 {
      margin: 16pt 0 6pt;
      padding-bottom: 3pt;
      border-bottom: 1.5pt solid ${colors.brand};
      font-size: 12pt;
      break-after: avoid;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: 4pt 8pt 4pt 0;
      border-bottom: 0.5pt solid ${colors.outline};
      text-align: left;
      vertical-align: top;
    }
    tr,
    li,
    .unbroken {
      break-inside: avoid;
    }
    th,
    dt,
    .overline {
      font-size: 8pt;
      font-weight: 600;
      letter-spacing: 0.3pt;
      text-transform: uppercase;
      color: ${colors.textMuted};
    }
    dl {
      display: grid;
      grid-template-columns: repeat(4, 1fr);
      gap: 6pt 10pt;
    }
    ul {
      columns: 2;
      column-gap: 16pt;
      list-style: none;
    }
    li {
      padding-bottom: 2pt;
    }
    a {
      color: inherit;
      text-decoration: none;
    }
    .caption {
      font-size: 8.5pt;
      font-weight: 400;
      color: ${colors.textMuted};
    }
    .spaced {
      margin: 6pt 0;
    }
    .number {
      padding-right: 0;
      text-align: right;
      white-space: nowrap;
    }
    .tiles {
      display: flex;
      gap: 8pt;
    }
    .tile {
      flex: 1;
      padding: 8pt 10pt;
      border-radius: 8pt;
      background: ${colors.canvas};
    }
    .tile b {
      display: block;
      font-size: 18pt;
      line-height: 1.2;
    }
    .banner {
      margin: 10pt 0;
      padding: 8pt 10pt;
      border-radius: 8pt;
      break-inside: avoid;
    }
    .badge {
      padding: 1.5pt 6pt;
      border-radius: 8pt;
      font-size: 8.5pt;
      font-weight: 600;
    }
    .neutral {
      background: ${colors.canvas};
    }
    .info {
      color: ${colors.info};
      background: ${colors.infoSurface};
    }
    .caution {
      color: ${colors.caution};
      background: ${colors.cautionSurface};
    }
    .danger {
      color: ${colors.danger};
      background: ${colors.dangerSurface};
    }
    .warning {
      font-weight: 600;
      color: ${colors.danger};
    }
    .cells {
      display: flex;
      gap: 2pt;
      font-size: 8pt;
      text-align: center;
      text-transform: none;
      letter-spacing: 0;
      overflow-wrap: normal;
    }
    .cells span {
      flex: 1;
      min-width: 0;
      padding: 1.5pt 0;
      border-radius: 3pt;
    }
    .complete {
      color: ${colors.onBrandSurface};
      background: ${colors.brandSurface};
    }
    .levels td {
      padding: 6pt 12pt 6pt 0;
    }
    .levels svg {
      display: block;
      width: 100%;
      margin: 3pt 0;
    }
    svg text {
      font-size: 8px;
      fill: ${colors.textMuted};
    }
  </style>
`;
