import { listCitations, parseCitation } from '../build/citations.js';
import { isFigurePrinted } from './isFigurePrinted.js';
import { readLabels } from './readLabels.js';
import { isFigureInRow, readTables } from './tables.js';

function formatFigure({ value, low, high, unit }) {
  return `${value ?? `${low}-${high}`} ${unit}`;
}

/** `parts` are the sections of the cited label, or the rows of the cited table. */
function findCitationError({ filePath, path, citation, location, figure }, parts) {
  const citedParts = parts.filter(({ name }) => name === location);
  if (citedParts.length === 0) return `${filePath} ${path}: ${citation} does not exist`;

  const fieldName = path.split('.').at(-1);
  const holdsFigure = (part) =>
    part.cells?.[fieldName]
      ? isFigureInRow({ figure, fieldName, row: part })
      : isFigurePrinted(figure, part.text);
  if (!figure || citedParts.some(holdsFigure)) return null;
  return `${filePath} ${path}: ${formatFigure(figure)} is not in ${citation}`;
}

/**
 * Looks up every citation of `files` in the labels and tables under `directories`. A citation of
 * a source that they lack is not an error: it is counted in `uncheckedCitations`.
 */
export function verifyCitations({ files, directories }) {
  const citations = files.flatMap((file) =>
    listCitations(file).map((entry) => ({
      ...entry,
      ...parseCitation(entry.citation, file.labels),
      filePath: file.filePath,
    })),
  );
  const sourceIds = new Set(citations.map(({ sourceId }) => sourceId));
  const sources = new Map([...readLabels(directories, sourceIds), ...readTables(directories)]);
  const checkedCitations = citations.filter(({ sourceId }) => sources.has(sourceId));

  return {
    checkedCitations,
    uncheckedCitations: citations.filter(({ sourceId }) => !sources.has(sourceId)),
    errors: checkedCitations
      .map((citation) => findCitationError(citation, sources.get(citation.sourceId)))
      .filter((error) => error !== null),
  };
}
