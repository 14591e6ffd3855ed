import { useState } from 'react';
import { IconButton, Screen } from '../../components/ui/index.js';
import { SymptomSheet } from '../symptoms/index.js';
import { AlertsView } from './AlertsView.js';

export function AlertsScreen() {
  const [isLoggingSymptom, setIsLoggingSymptom] = useState(false);
  const symptomButton = (
    <IconButton
      icon="thermometer-outline"
      label="Log a symptom"
      onPress={() => setIsLoggingSymptom(true)}
    />
  );
  return (
    <Screen title="Alerts" actions={symptomButton} isScrollable={false}>
      <AlertsView />
      {isLoggingSymptom && <SymptomSheet onClose={() => setIsLoggingSymptom(false)} />}
    </Screen>
  );
}
