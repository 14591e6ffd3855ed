import { formatAge, formatDuration, formatWeight, MINUTE_MS } from '@dosewave/domain';
import { useState } from 'react';
import { ChartHelpButton } from '../../../components/chart/index.js';
import { createDoseInput } from '../../../components/dose/index.js';
import { UnsyncedDosesNotice } from '../../../components/patient/UnsyncedDosesNotice.js';
import { Banner, Card, MedicalNotice, Screen } from '../../../components/ui/index.js';
import { ExpiryBanner } from '../../../components/verdict/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { useUnitSystem } from '../../../hooks/useUnitSystem.js';
import { createStyles } from '../SimulateScreen.style.js';
import { useDoseTime } from '../useDoseTime.js';
import { useSimulation } from '../useSimulation.js';
import { CurveCard } from './CurveCard.js';
import { DoseActions } from './DoseActions.js';
import { DoseControls } from './DoseControls.js';
import { SimulationVerdict } from './SimulationVerdict.js';

/**
 * Simulates `drug`, starting from the amount of `repeatedIntake` or else from one unit.
 * `drugField` is an element, so that a change of the dose does not re-render it.
 */
export function DoseSimulator({ drug, repeatedIntake, drugField, areActionsGuarded, onRecorded }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const now = useNow();
  const unitSystem = useUnitSystem();
  const { birthDate, weightKg } = usePatient((patient) => patient.profile);
  const [doseInput, setDoseInput] = useState(() => createDoseInput({ ...repeatedIntake, drug }));
  const { selectedAt, isFuture, selectTime } = useDoseTime(now);
  const { dose, result, earliestAt, inputError, amountError, isRecordable } = useSimulation({
    drug,
    doseInput,
    selectedAt,
    now,
  });

  const doseActions = result && (
    <DoseActions
      dose={dose}
      verdict={result.verdict}
      isFuture={isFuture}
      isRecordable={isRecordable}
      isGuarded={areActionsGuarded}
      onRecorded={onRecorded}
    />
  );

  return (
    <Screen
      overline={`Profile: ${formatAge(birthDate, now)}, ${formatWeight(weightKg, unitSystem)}`}
      title="Simulate"
      actions={drug.covered && <ChartHelpButton />}
      // Stacked large buttons above the tab bar would leave little room for the verdict.
      footer={!isLargeText && doseActions}
    >
      <ExpiryBanner />
      <Card gap="sm" style={styles.doseCard}>
        {drugField}
        <DoseControls
          drug={drug}
          doseInput={doseInput}
          error={inputError}
          selectedAt={selectedAt}
          onChangeDose={setDoseInput}
          onChangeTime={selectTime}
        />
      </Card>
      {amountError && <Banner tone="danger" title="Check the amount" message={amountError} />}
      {result && (
        <>
          {isFuture && <FutureDoseNotice at={dose.at} now={now} isRecordable={isRecordable} />}
          <SimulationVerdict result={result} earliestAt={earliestAt} onApplyTime={selectTime} />
          {result.verdict !== null && <UnsyncedDosesNotice />}
          {isLargeText && doseActions}
          <CurveCard dose={dose} result={result} />
        </>
      )}
      <MedicalNotice />
    </Screen>
  );
}

/** Keeps an `ok` for a later time from being read as one for now. */
function FutureDoseNotice({ at, now, isRecordable }) {
  const { formatDayTime } = useTimeFormat();
  // Whole minutes, so that the delay agrees with the two clock times.
  const minuteCount = Math.floor(at / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  const delayText = `That is in ${formatDuration(minuteCount * MINUTE_MS)}`;
  return (
    <Banner
      icon="time"
      title={`For ${formatDayTime(at)}, not for now`}
      message={isRecordable ? `${delayText}.` : `${delayText}, too far ahead to record.`}
    />
  );
}
