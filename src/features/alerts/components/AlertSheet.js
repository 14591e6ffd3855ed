import { useRef, useState } from 'react';
import { BottomSheet } from '../../../components/ui/index.js';
import { ExpiryBanner } from '../../../components/verdict/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useAlertSummary } from '../useAlertSummary.js';
import { AlertActions } from './AlertActions.js';
import { AlertSummary } from './AlertSummary.js';

const TITLES_BY_KIND = {
  overdose: 'Dose alert',
  interaction: 'Interaction',
  contraindication: 'Label warning',
  sideEffect: 'Possible side effect',
  missed: 'Planned dose',
  subtherapeutic: 'Low level',
};

export function AlertSheet({ alert, onClose }) {
  const { isReadOnly } = usePatientSource();
  const summary = useAlertSummary(alert);
  const summaryRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const actions = !isReadOnly && (
    <AlertActions
      alert={alert}
      summary={summary}
      summaryRef={summaryRef}
      isSharing={isSharing}
      onChangeSharing={setIsSharing}
      onClose={onClose}
    />
  );
  return (
    <BottomSheet title={TITLES_BY_KIND[alert.kind]} footer={actions} onClose={onClose}>
      <ExpiryBanner />
      <AlertSummary ref={summaryRef} summary={summary} />
    </BottomSheet>
  );
}
