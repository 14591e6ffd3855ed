import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  FormField,
  FormTextField,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSession } from '../../hooks/useSession.js';
import { chooseRole } from './auth.api.js';
import { getAuthErrorMessage, isUnverifiedEmailError } from './authErrors.js';
import { roleFormSchema } from './authSchemas.js';
import { CredentialsFields } from './components/CredentialsFields.js';
import { SwitchAccountButton } from './components/SwitchAccountButton.js';
import { VerifyEmailCard } from './components/VerifyEmailCard.js';

const ROLES = [
  {
    role: 'patient',
    icon: 'person',
    title: 'Patient',
    subtitle: 'Follow your own medicines, or those of someone you care for',
  },
  {
    role: 'hcp',
    icon: 'medkit',
    title: 'Professional',
    subtitle: 'Follow patients who invite you, and propose plans',
  },
];

const CARER_HINT = 'Caring for someone? Enter their name. Each person needs their own account.';

export function RoleScreen() {
  const { functions } = useServices();
  const client = useClient();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: { role: 'patient', displayName: '', licenceNumber: '', specialty: '' },
  });
  const role = useWatch({ control, name: 'role' });
  const request = useAsyncAction((fields) => chooseRole({ functions, client }, fields));
  const isEmailVerified = useSession((session) => session.isEmailVerified);
  const hasError = request.error && !(isEmailVerified && isUnverifiedEmailError(request.error));

  const footer = (
    <>
      {hasError && <Banner tone="danger" message={getAuthErrorMessage(request.error)} />}
      <Button label="Continue" isLoading={request.isRunning} onPress={handleSubmit(request.run)} />
    </>
  );

  return (
    <Screen
      overline="Welcome to Dosewave"
      title="Who are you?"
      hasBackButton={false}
      footer={footer}
    >
      <FormField component={RoleOptions} control={control} name="role" />
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          hint={role === 'patient' && CARER_HINT}
          autoComplete="name"
          autoCapitalize="words"
        />
        {role === 'hcp' && (
          <>
            <CredentialsFields control={control} />
            <Text variant="caption">We check your licence before you can see any patient.</Text>
          </>
        )}
      </Card>
      <VerifyEmailCard />
      <SwitchAccountButton />
    </Screen>
  );
}

function RoleOptions({ value, onChange }) {
  return (
    <ListGroup>
      {ROLES.map(({ role, ...rowProps }) => {
        const isSelected = role === value;
        return (
          <ListRow
            key={role}
            {...rowProps}
            role="radio"
            aria-label={rowProps.title}
            aria-checked={isSelected}
            indicator={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'brand' : 'textMuted'}
              />
            }
            onPress={() => onChange(role)}
          />
        );
      })}
    </ListGroup>
  );
}
