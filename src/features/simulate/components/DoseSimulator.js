import { useRouter } from 'expo-router';
import { useState } from 'react';
import { ChartHelpButton } from '../../../components/chart/index.js';
import { createDoseInput, DoseField } from '../../../components/dose/index.js';
import { UnsyncedDosesNotice } from '../../../components/patient/UnsyncedDosesNotice.js';
import {
  Button,
  ButtonRow,
  Card,
  FieldButton,
  MedicalNotice,
  Screen,
  Text,
} from '../../../components/ui/index.js';
import { ExpiryBanner } from '../../../components/verdict/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecordIntake } from '../../../hooks/useRecordIntake.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';
import { DrugField } from '../../drugs/index.js';
import { createStyles } from '../SimulateScreen.style.js';
import { useSimulation } from '../useSimulation.js';
import { CurveCard } from './CurveCard.js';
import { DoseTimeSheet } from './DoseTimeSheet.js';
import { SimulationVerdict } from './SimulationVerdict.js';

export function DoseSimulator({ drug, onChangeDrug }) {
  return (
    <Screen title="Simulate" actions={drug.covered && <ChartHelpButton />}>
      <ExpiryBanner />
      <DoseSimulation
        drug={drug}
        drugField={<DrugField drug={drug} onChange={onChangeDrug} />}
        onRecorded={() => onChangeDrug(null)}
      />
      <MedicalNotice />
    </Screen>
  );
}

/** Holds the dose, so that a change of it re-renders neither the screen's frame nor `drugField`. */
function DoseSimulation({ drug, drugField, onRecorded }) {
  const styles = useStyles(createStyles);
  const { formatDayTime } = useTimeFormat();
  const [doseInput, setDoseInput] = useState(() => createDoseInput({ drug }));
  const [selectedAt, setSelectedAt] = useState(null);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const { dose, result, earliestAt, doseError, timeError } = useSimulation({
    drug,
    doseInput,
    selectedAt,
  });

  const timeButton = (
    <FieldButton
      label="When"
      icon="time-outline"
      text={selectedAt === null ? 'Now' : capitalize(formatDayTime(selectedAt))}
      onPress={() => setIsTimeSheetOpen(true)}
    />
  );

  return (
    <>
      <Card gap="sm" style={styles.doseCard}>
        {drugField}
        <DoseField
          drug={drug}
          value={doseInput}
          error={doseError}
          isLabelHidden
          accessory={timeButton}
          onChange={setDoseInput}
        />
      </Card>
      {result && (
        <>
          <SimulationVerdict result={result} earliestAt={earliestAt} onApplyTime={setSelectedAt} />
          {result.verdict !== null && <UnsyncedDosesNotice />}
          <CurveCard dose={dose} result={result} />
          <DoseActions dose={dose} timeError={timeError} onRecorded={onRecorded} />
        </>
      )}
      {isTimeSheetOpen && (
        <DoseTimeSheet
          selectedAt={selectedAt}
          onChange={setSelectedAt}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}

function DoseActions({ dose, timeError, onRecorded }) {
  const router = useRouter();
  const recordIntake = useRecordIntake();
  const { drugId, doseMg, unitCount } = dose;
  const planParams = doseMg === null ? { drugId, unitCount } : { drugId, doseMg };

  const request = useAsyncAction(async () => {
    const isSaved = await recordIntake(dose);
    if (!isSaved) return;
    // Left on screen, the recorded dose would be simulated again as a second one.
    onRecorded();
    router.push('/history');
  });

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Record as taken"
          isDisabled={Boolean(timeError)}
          isLoading={request.isRunning}
          onPress={request.run}
        />
        <Button
          variant="secondary"
          label="Plan"
          onPress={() => router.push({ pathname: '/plan', params: { ...planParams, at: dose.at } })}
        />
      </ButtonRow>
      {timeError && (
        <Text variant="caption" color="text" align="center">
          {timeError}
        </Text>
      )}
    </>
  );
}
