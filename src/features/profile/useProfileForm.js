import {
  convertProfileFormUnits,
  createProfileFormSchema,
  createProfileFormValues,
  getLocalDate,
} from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useUnitSystem } from '../../hooks/useUnitSystem.js';
import { showToast } from '../../utils/toast.js';
import { getWeightWarning } from './getWeightWarning.js';
import { mergeProfileEdits } from './mergeProfileEdits.js';
import { saveProfile } from './profile.api.js';

/** `confirmation` is `{ fields, message }` while a submitted weight awaits confirmation. */
export function useProfileForm(profile) {
  const client = useClient();
  const { clock } = useServices();
  const todayDate = getLocalDate(clock.getNow(), clock.getTimeZone());
  const [initialProfile] = useState(profile);
  const [confirmation, setConfirmation] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema({ profile: initialProfile, todayDate })),
    defaultValues: createProfileFormValues({
      profile: initialProfile,
      unitSystem: useUnitSystem(),
    }),
  });

  const save = useAsyncAction(async (fields) => {
    setConfirmation(null);
    const unitSystem = form.getValues('unitSystem');
    const mergedFields = mergeProfileEdits({ initialProfile, profile, fields });
    await saveProfile(
      { client, clock },
      { fields: mergedFields, unitSystem, previousProfile: profile },
    );
    showToast({ message: 'Profile saved' });
    setIsSaved(true);
  });

  const submit = form.handleSubmit(async (fields) => {
    const unitSystem = form.getValues('unitSystem');
    const mergedFields = mergeProfileEdits({ initialProfile, profile, fields });
    const message = getWeightWarning({
      profile,
      fields: mergedFields,
      unitSystem,
      now: clock.getNow(),
    });
    if (message) setConfirmation({ fields, message });
    else await save.run(fields);
  });

  function changeUnitSystem(unitSystem) {
    const changes = convertProfileFormUnits({
      values: form.getValues(),
      unitSystem,
      profile: initialProfile,
    });
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
    form.clearErrors(['weight', 'heightCm', 'heightFeet']);
  }

  return {
    form,
    todayDate,
    save,
    isSaved,
    confirmation,
    submit,
    changeUnitSystem,
    cancelConfirmation: () => setConfirmation(null),
  };
}
