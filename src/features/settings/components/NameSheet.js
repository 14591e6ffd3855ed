import { nameSchema } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, BottomSheet, Button, FormTextField } from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { updateUser } from '../settings.api.js';

const nameFormSchema = z.object({ displayName: nameSchema });

export function NameSheet({ displayName, onClose }) {
  const client = useClient();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName } });
  const request = useAsyncAction(async (values) => {
    await updateUser(client, values);
    onClose();
  });
  const saveName = form.handleSubmit(request.run);

  return (
    <BottomSheet
      title="Your name"
      footer={<Button label="Save" isLoading={request.isRunning} onPress={saveName} />}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      {request.error && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
    </BottomSheet>
  );
}
