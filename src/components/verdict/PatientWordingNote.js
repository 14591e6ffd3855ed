import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { Text } from '../ui/index.js';

/** Tells a professional that the "you" and "your prescriber" below it address the patient. */
export function PatientWordingNote() {
  const { isReadOnly } = usePatientSource();
  return isReadOnly && <Text variant="overline">What the patient is told</Text>;
}
