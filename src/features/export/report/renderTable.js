import { html } from './html.js';

/**
 * `columns` is `[{ title, widthPercent, isNumeric? }]`, and each of `rows` has one value for each
 * column. The header repeats on every page that the table reaches.
 */
export function renderTable(columns, rows) {
  const getClassName = (index) => (columns[index].isNumeric ? 'number' : '');
  const headerCells = columns.map(
    ({ title, widthPercent }, index) =>
      html`<th class="${getClassName(index)}" width="${widthPercent}%">${title}</th>`,
  );
  const renderCell = (value, index) => html`<td class="${getClassName(index)}">${value}</td>`;
  return html`
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (values) =>
            html`<tr>
              ${values.map(renderCell)}
            </tr>`,
        )}
      </tbody>
    </table>
  `;
}

/** A cell's main text, with an optional second line. */
export function renderTitledCell(title, caption) {
  return html`<b>${title}</b>
    <p class="caption">${caption}</p>`;
}
