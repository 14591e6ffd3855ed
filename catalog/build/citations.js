import { getLabelId } from './labels.js';

/** Splits a citation into the id of its label or table, and the section or row. */
export function parseCitation(citation, labels) {
  const [key, ...locationParts] = citation.split('#');
  return {
    sourceId: labels[key] ? getLabelId(labels[key]) : key,
    location: locationParts.join('#'),
  };
}

/** Replaces a citation's file-local label key with the label's id. */
export function getSourceRef(citation, labels) {
  const { sourceId, location } = parseCitation(citation, labels);
  return `${sourceId}#${location}`;
}

/** Lists the citations within `value` as `{ path, citation, figure }`; `figure` may be `null`. */
export function listCitations(value, path = '') {
  if (value === null || typeof value !== 'object') return [];
  const ownCitations = value.sources ?? (value.source ? [value.source] : []);
  return [
    ...ownCitations.map((citation) => ({ path, citation, figure: value.unit ? value : null })),
    ...Object.entries(value).flatMap(([key, child]) =>
      listCitations(child, path ? `${path}.${key}` : key),
    ),
  ];
}
