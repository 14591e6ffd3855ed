import { describeFinding } from '@dosewave/domain';

/**
 * Returns `{ severity, title, message, advice, sources }` for each finding. Notes with the same
 * title and advice, such as one for each ingredient of a combination, are merged into one.
 * Findings with identical text appear once.
 */
export function describeFindings({ catalog, findings, isTaken }) {
  const descriptions = [];
  for (const finding of findings) {
    const description = {
      ...describeFinding({ catalog, finding, isTaken }),
      severity: finding.severity,
    };
    const match = descriptions.find((other) => canMerge(other, description));
    if (!match) {
      descriptions.push(description);
      continue;
    }
    if (!match.message.includes(description.message)) match.message += ` ${description.message}`;
    match.sources = [...new Set([...match.sources, ...description.sources])];
  }
  return descriptions;
}

function canMerge(first, second) {
  return (
    ['severity', 'title', 'advice'].every((key) => first[key] === second[key]) &&
    (first.severity === 'info' || first.message === second.message)
  );
}
