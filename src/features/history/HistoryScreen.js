import { useRouter } from 'expo-router';
import { useState } from 'react';

import { IconButton, Screen } from '../../components/ui/index.js';
import { SymptomSheet } from '../symptoms/index.js';
import { HistoryView } from './HistoryView.js';

export function HistoryScreen() {
  const router = useRouter();
  const [isLoggingSymptom, setIsLoggingSymptom] = useState(false);
  const actions = (
    <>
      <IconButton
        icon="thermometer-outline"
        label="Log a symptom"
        onPress={() => setIsLoggingSymptom(true)}
      />
      <IconButton
        variant="primary"
        icon="add"
        label="Add a dose"
        onPress={() => router.push('/intake')}
      />
    </>
  );

  return (
    <Screen title="History" actions={actions} isScrollable={false}>
      <HistoryView />
      {isLoggingSymptom && <SymptomSheet onClose={() => setIsLoggingSymptom(false)} />}
    </Screen>
  );
}
