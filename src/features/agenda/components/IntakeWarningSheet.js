import { formatDrugDose } from '@dosewave/domain';
import { BottomSheet, Button, Column, MedicalNotice, Text } from '../../../components/ui/index.js';
import { VerdictCard } from '../../../components/verdict/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { useWriteIntakes } from '../../../hooks/useWriteIntakes.js';
import { showToast } from '../../../utils/toast.js';

/** Shows the danger verdicts that `useRecordIntake` found, over whichever screen is open. */
export function IntakeWarningSheet() {
  const client = useClient();
  const catalog = useCatalog();
  const writeIntakes = useWriteIntakes();
  const { formatDayTime } = useTimeFormat();
  const warnings = usePreferences((preferences) => preferences.intakeWarnings);
  if (warnings.length === 0) return null;

  const closeSheet = () => client.setPreferences({ intakeWarnings: [] });

  async function removeIntake(warning) {
    client.setPreferences({ intakeWarnings: warnings.filter((other) => other !== warning) });
    const { isSaved, undoAction } = await writeIntakes([{ type: 'delete', id: warning.intake.id }]);
    if (isSaved) showToast({ message: 'Record removed', action: undoAction });
  }

  return (
    <BottomSheet
      title="This dose could be harmful"
      isIndependent
      // The second tap of a double tap on Take would dismiss the warning unread.
      closesOnScrimPress={false}
      footer={<Button label="I have read this" onPress={closeSheet} />}
      onClose={closeSheet}
    >
      {warnings.map((warning, index) => {
        const { intake, findings } = warning;
        const name = formatDrugDose({ ...intake, drug: catalog.getDrug(intake.drugId) });
        return (
          <Column key={index} gap="sm">
            <Text>
              You recorded <Text isBold>{name}</Text> as taken ({formatDayTime(intake.at)}).
            </Text>
            <VerdictCard verdict="danger" findings={findings} isTaken />
            <Button
              variant="text"
              label="I did not take it: remove the record"
              accessibilityHint={`Removes the record of ${name}`}
              onPress={() => removeIntake(warning)}
            />
          </Column>
        );
      })}
      <MedicalNotice />
    </BottomSheet>
  );
}
