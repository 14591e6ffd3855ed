import { hcpCredentialsSchema } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button, Card, FieldError } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { CredentialsFields } from '../../auth/index.js';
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
      <CredentialsFields control={control} />
      <FieldError message={request.errorMessage} />
      <Button
        label="Ask for a new review"
        isLoading={request.isRunning}
        onPress={handleSubmit(request.run)}
      />
    </Card>
  );
}
