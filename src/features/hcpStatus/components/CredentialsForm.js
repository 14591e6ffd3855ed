import { hcpCredentialsSchema } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, Card, FieldError, FormTextField } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { resubmitCredentials } from '../hcpStatus.api.js';

export function CredentialsForm({ licenceNumber, specialty }) {
  const { functions } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(hcpCredentialsSchema),
    defaultValues: { licenceNumber, specialty },
  });
  const request = useServerAction((credentials) => resubmitCredentials(functions, credentials));
  return (
    <Card>
      <FormTextField
        control={control}
        name="licenceNumber"
        label="Licence number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="specialty" label="Specialty" />
      <FieldError message={request.errorMessage} />
      <Button
        label="Ask for a new review"
        isLoading={request.isRunning}
        onPress={handleSubmit(request.run)}
      />
    </Card>
  );
}
