import { INPUT_LIMITS, URGENT_SYMPTOM_ADVICE } from '@dosewave/domain';
import { useState } from 'react';
import {
  Banner,
  BottomSheet,
  Button,
  Chip,
  Row,
  SearchField,
  SegmentedControl,
  Text,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { capitalize } from '../../../utils/capitalize.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { getSuggestedTerms, searchTerms } from '../symptomTerms.js';
import { useSymptomLogging } from '../useSymptomLogging.js';

const START_OPTIONS = [
  { value: 0, label: 'Now' },
  { value: 1, label: '1 h ago' },
  { value: 4, label: '4 h ago' },
];

/** Logs a symptom with one tap on its name. Mount it to open it. */
export function SymptomSheet({ onClose }) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const intakes = usePatient((patient) => patient.intakes);
  const symptoms = usePatient((patient) => patient.symptoms);
  // Computed once, so that the chips do not move while the sheet is open.
  const [suggestedTerms] = useState(() =>
    getSuggestedTerms({ catalog, intakes, symptoms, now: clock.getNow() }),
  );
  const [query, setQuery] = useState('');
  const [elapsedH, setElapsedH] = useState(0);
  const { terms, customTerm } = query.trim()
    ? searchTerms({ catalog, query })
    : { terms: suggestedTerms };

  const logging = useSymptomLogging({ elapsedH, onClose });

  if (logging.urgentSymptom) {
    const doneButton = <Button label="I have read this" onPress={logging.closeAdvice} />;
    return (
      <BottomSheet title="Symptom logged" footer={doneButton} onClose={logging.closeAdvice}>
        <Banner
          isProminent
          tone="danger"
          title={logging.urgentSymptom.term}
          message={URGENT_SYMPTOM_ADVICE}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title="Log a symptom" onClose={onClose}>
      <SegmentedControl
        label="When it started"
        options={START_OPTIONS}
        value={elapsedH}
        onChange={setElapsedH}
      />
      <SearchField
        label="Search symptoms"
        value={query}
        maxLength={INPUT_LIMITS.maxNameLength}
        onChangeText={setQuery}
      />
      <Row gap="sm" isWrapping>
        {terms.map((term) => (
          <Chip key={term} label={term} onPress={() => logging.run(term)} />
        ))}
        {customTerm && (
          <Chip
            icon="add"
            label={`Log “${customTerm}”`}
            onPress={() => logging.run(capitalize(customTerm))}
          />
        )}
      </Row>
      {logging.error && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      <Text variant="caption">
        For trouble breathing, chest pain, fainting or a swollen face, call your local emergency
        number now.
      </Text>
    </BottomSheet>
  );
}
