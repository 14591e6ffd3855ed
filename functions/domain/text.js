import { formatNumber } from './input/index.js';

/** Joins words as 'A', 'A and B' or 'A, B and C'. */
export function formatList(words) {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Formats a count with a noun that has a regular plural: '1 dose', '1,200 doses'. */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a fraction in [0, 1] as a whole percentage. Only 0 gives '0%', and only 1 '100%'. */
export function formatPercent(fraction) {
  const percent = Math.round(fraction * 100);
  const isPartial = fraction > 0 && fraction < 1;
  return `${isPartial ? Math.min(99, Math.max(1, percent)) : percent}%`;
}
