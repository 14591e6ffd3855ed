import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { ProfilePrompt } from '../../components/patient/ProfilePrompt.js';
import { Screen } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { usePatient } from '../../hooks/usePatient.js';
import { DrugField } from '../drugs/index.js';
import { DoseSimulator } from './components/DoseSimulator.js';
import { DrugChoice } from './components/DrugChoice.js';

export function SimulateScreen() {
  const navigation = useNavigation();
  const { drugId } = useLocalSearchParams();
  const drug = useCatalog().getDrug(drugId);
  const hasProfile = usePatient((patient) => patient.profile !== null);
  const [selection, setSelection] = useState(null);
  const areActionsGuarded = useDoubleTapGuard(selection);

  function changeDrug(nextDrug, intake = null) {
    setSelection({ intake });
    navigation.setParams({ drugId: nextDrug?.id });
  }

  // The key resets the amount, which must never carry over to another drug.
  if (hasProfile && drug) {
    return (
      <DoseSimulator
        key={drug.id}
        drug={drug}
        repeatedIntake={selection?.intake?.drugId === drug.id ? selection.intake : null}
        areActionsGuarded={areActionsGuarded}
        drugField={<DrugField drug={drug} onChange={changeDrug} />}
        onRecorded={() => changeDrug(null)}
      />
    );
  }
  return (
    <Screen title="Simulate">
      <ExpiryBanner />
      {hasProfile ? <DrugChoice onSelect={changeDrug} /> : <ProfilePrompt />}
    </Screen>
  );
}
