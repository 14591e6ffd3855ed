/** Replaces the space between a number and its unit with a no-break space: "500 mg" stays whole. */
export function keepUnitsAttached(text) {
  return text.replace(/(\d) (?=[a-z])/g, '$1\u00A0');
}
