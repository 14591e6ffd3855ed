import { describeFinding } from '@dosewave/domain';

/**
 * Returns `{ severity, title, message, advice, sources }` for each finding. Notes with the same
 * title and advice, such as one for each ingredient of a combination, are merged into one.
 */
export function describeFindings({ catalog, findings, isTaken }) {
  const descriptions = [];
  for (const finding of findings) {
    const description = {
      ...describeFinding({ catalog, finding, isTaken }),
      severity: finding.severity,
    };
    const note = descriptions.find((other) => isSameNote(other, description));
    if (note) {
      note.message = `${note.message} ${description.message}`;
      note.sources = [...new Set([...note.sources, ...description.sources])];
    } else {
      descriptions.push(description);
    }
  }
  return descriptions;
}

function isSameNote(first, second) {
  const areNotes = first.severity === 'info' && second.severity === 'info';
  return areNotes && first.title === second.title && first.advice === second.advice;
}
