import escapeHtml from 'escape-html';

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.markup ?? escapeHtml(value);
}

/** A template tag that escapes every value, except the result of another `html` template. */
export function html(strings, ...values) {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
