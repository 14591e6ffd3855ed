/** `field:"a phrase"`, `field:[low TO high]` or `field:word`, or the operator between two terms. */
const TOKEN_PATTERN = /[^\s:]+:(?:"[^"]*"|\[[^\]]*\]|\S+)|\S+/g;
const TERM_PATTERN =
  /^(?<field>[\w.]+?)(?<exact>\.exact)?:(?:"(?<phrase>[^"]*)"|\[(?<low>\S+) TO (?<high>\S+)\]|(?<word>[\w-]+))$/;

/** Returns the values at a dotted path, as strings. Arrays on the path are flattened. */
export function getFieldValues(record, field) {
  return field
    .split('.')
    .reduce((values, key) => values.flatMap((value) => value[key] ?? []), [record])
    .map(String);
}

const joinWords = (text) => ` ${text.toLowerCase().split(/\W+/).join(' ')} `;

function createValueTest({ field, exact, phrase, word, low, high }) {
  const text = phrase ?? word;
  if (low) return (value) => value >= low && value <= high;
  // openFDA has no field `set_id.exact`, so that term matches nothing.
  if (exact) return (value) => field !== 'set_id' && value === text;
  const words = joinWords(text);
  return (value) => joinWords(value).includes(words);
}

function parseTerm(token) {
  const term = token.match(TERM_PATTERN)?.groups;
  if (!term) throw new SyntaxError(`Cannot parse search term ${token}`);
  const isMatch = createValueTest(term);
  return (record) => getFieldValues(record, term.field).some(isMatch);
}

/**
 * Returns a predicate for a `search` parameter, in which a space means OR and AND must be written.
 * Throws a SyntaxError for anything else, parentheses and wildcards included.
 */
export function parseSearch(search) {
  const tokens = search.match(TOKEN_PATTERN) ?? [];
  const alternatives = [];
  tokens.forEach((token, index) => {
    if (index > 0 && (token === 'AND' || token === 'OR')) return;
    if (tokens[index - 1] === 'AND') alternatives.at(-1).push(parseTerm(token));
    else alternatives.push([parseTerm(token)]);
  });
  return (record) =>
    alternatives.length === 0 ||
    alternatives.some((terms) => terms.every((matchesTerm) => matchesTerm(record)));
}
