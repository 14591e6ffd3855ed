import { describeFinding, evaluateDose, getOccurrenceDose } from '@dosewave/domain';
import { useState } from 'react';
import { Banner } from '../../../components/ui/index.js';
import { VerdictCard } from '../../../components/verdict/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';

const STANDING_KINDS = ['interaction', 'contraindication'];

/** True for a caution that does not depend on the amount or the time of the dose. */
function isStandingCaution({ severity, kind, rule }) {
  return severity === 'caution' && STANDING_KINDS.includes(kind) && rule !== 'spacing';
}

/**
 * The verdicts on taking `doses` at `now`, except ok ones. Several warnings start as a list of
 * titles if all are standing cautions, since their cards would push the answers off the screen.
 */
export function DoseChecks({ doses, now }) {
  const records = usePatientRecords();
  const [isExpanded, setIsExpanded] = useState(false);
  const results = doses
    .map((dose) => evaluateDose({ ...records, dose: getOccurrenceDose(dose, now), now }))
    .filter(({ verdict }) => verdict !== 'ok');
  const warnings = results
    .flatMap(({ findings }) => findings)
    .filter(({ severity }) => severity !== 'info');

  if (!isExpanded && warnings.length > 1 && warnings.every(isStandingCaution)) {
    const { catalog } = records;
    const titles = warnings.map((finding) => describeFinding({ catalog, finding }).title);
    return (
      <Banner
        tone="caution"
        message={titles.join('\n')}
        action={{ label: 'Read these cautions', onPress: () => setIsExpanded(true) }}
      />
    );
  }
  return results.map(({ verdict, findings }, index) => (
    <VerdictCard key={index} verdict={verdict} findings={findings} />
  ));
}
