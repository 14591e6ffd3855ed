const DAILYMED_LABEL_URL = 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=';
const TITLE_PREFIX = 'FDA label: ';

export function buildLabelSource({ setId, title, version, date }) {
  const url = DAILYMED_LABEL_URL + setId;
  return { id: setId, kind: 'label', title: TITLE_PREFIX + title, url, version, date };
}

/** Returns the name of the medicine that a label's source is about. */
export function getLabelName(source) {
  return source.title.replace(TITLE_PREFIX, '');
}

/**
 * Returns `source` with the version and date of a newer revision, or `source` itself if the
 * revision is not newer. A label that the catalog's files cite is flagged for review.
 */
export function applyLabelRevision(source, { version, date }) {
  if (!(version > source.version)) return source;
  if (source.isCited === false) return { ...source, version, date };
  const citedVersion = source.citedVersion ?? source.version;
  return { ...source, version, date, needsReview: true, citedVersion };
}
