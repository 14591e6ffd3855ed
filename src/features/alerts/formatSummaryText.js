import { MEDICAL_NOTICE } from '../../components/ui/index.js';
import { formatSource } from '../../components/verdict/index.js';

/** Returns an alert's summary as plain text, with the address of each source. */
export function formatSummaryText({ headline, messages, advice, facts, sources }) {
  const sourceLines = sources.map((source) =>
    [formatSource(source), source.url].filter(Boolean).join('\n'),
  );
  return [
    `Dosewave alert\n${headline}`,
    ...messages,
    advice,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    sources.length > 0 && ['Sources:', ...sourceLines].join('\n'),
    MEDICAL_NOTICE,
  ]
    .filter(Boolean)
    .join('\n\n');
}
