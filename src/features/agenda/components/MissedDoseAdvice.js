import { formatInSentence, getMissedDoseAdvice, isTakenUnplanned } from '@dosewave/domain';
import { Column, Text } from '../../../components/ui/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';

/** The label's advice for each of the missed `doses` that has any. */
export function MissedDoseAdvice({ doses }) {
  const records = usePatientRecords();
  return doses.map((dose) => {
    const advice = dose.drug && getMissedDoseAdvice(records.catalog, dose.drug);
    if (!advice || isTakenUnplanned(records, dose)) return null;
    return (
      <Column key={dose.id} gap="none" accessible>
        <Text variant="label">If you missed {formatInSentence(dose.drug.name)}</Text>
        <Text variant="caption" color="text">
          {advice}
        </Text>
      </Column>
    );
  });
}
