import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/ui/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecordIntake } from '../../../hooks/useRecordIntake.js';

/**
 * Record is primary for a dose up to now, and Plan for a later one. Under a warning neither is.
 * Both ignore presses while `isGuarded`.
 */
export function DoseActions({ dose, verdict, isFuture, isRecordable, isGuarded, onRecorded }) {
  const router = useRouter();
  const recordIntake = useRecordIntake();
  const { drugId, doseMg, unitCount } = dose;
  const planParams = doseMg === null ? { drugId, unitCount } : { drugId, doseMg };
  const hasWarning = verdict === 'caution' || verdict === 'danger';

  const request = useAsyncAction(async () => {
    const isSaved = await recordIntake(dose);
    if (!isSaved) return;
    // Left on screen, the recorded dose would be simulated again as a second one.
    onRecorded();
    router.push('/history');
  });

  return (
    <View style={isGuarded && styles.guarded}>
      <ButtonRow>
        <Button
          variant={hasWarning || isFuture ? 'secondary' : 'primary'}
          label="Record as taken"
          isDisabled={!isRecordable}
          isLoading={request.isRunning}
          onPress={request.run}
        />
        <Button
          variant={hasWarning || !isFuture ? 'secondary' : 'primary'}
          label="Plan"
          onPress={() => router.push({ pathname: '/plan', params: { ...planParams, at: dose.at } })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
