import { useEffect } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import {
  Button,
  ConfirmSheet,
  DiscardChangesGuard,
  FieldError,
  FormField,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useClient } from '../../contexts/ClientContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { STORAGE_ERROR_MESSAGE } from '../../utils/storageError.js';
import { AllergyField } from './components/AllergyField.js';
import { BodyFields } from './components/BodyFields.js';
import { HealthFields } from './components/HealthFields.js';
import { useProfileForm } from './useProfileForm.js';

export function ProfileScreen() {
  const client = useClient();
  const profile = usePatient((patient) => patient.profile);
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);

  useEffect(() => {
    client.setPreferences({ needsProfileSetup: false });
  }, [client]);

  // An empty form saved before the first download would replace the stored allergies.
  if (!profile && !isHistoryComplete) {
    return (
      <Screen title="Your profile">
        <RecordsPlaceholder />
      </Screen>
    );
  }
  return <ProfileForm profile={profile} />;
}

function ProfileForm({ profile }) {
  const { form, todayDate, save, isSaved, confirmation, ...actions } = useProfileForm(profile);
  const { errors, isDirty } = form.formState;

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldError message="Check the marked fields." />}
      {save.error && <FieldError message={STORAGE_ERROR_MESSAGE} />}
      <Button label="Save profile" isLoading={save.isRunning} onPress={actions.submit} />
    </>
  );

  return (
    <Screen title="Your profile" footer={footer}>
      <Text color="textMuted">
        Enter the details of the person who takes the medicines. Curves and dose checks use them.
      </Text>
      <BodyFields
        control={form.control}
        todayDate={todayDate}
        onChangeUnitSystem={actions.changeUnitSystem}
      />
      <HealthFields form={form} />
      <FormField component={AllergyField} control={form.control} name="allergyIds" />
      {confirmation && (
        <ConfirmSheet
          title="Is this weight right?"
          message={confirmation.message}
          confirmLabel="Yes, save it"
          cancelLabel="Correct it"
          onConfirm={() => save.run(confirmation.fields)}
          onCancel={actions.cancelConfirmation}
        />
      )}
      <DiscardChangesGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
