import {
  Banner,
  Button,
  Card,
  Column,
  FormTextField,
  SegmentedControl,
  Text,
} from '../../../components/ui/index.js';
import { useSession } from '../../../hooks/useSession.js';
import { MIN_PASSWORD_LENGTH } from '../authSchemas.js';
import { useSignInForm } from '../useSignInForm.js';

const PASSWORD_MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'New here' },
];

const USE_LINK = { mode: 'requestLink', label: 'Email me a link instead' };
const USE_PASSWORD = { mode: 'signIn', label: 'Use a password' };

const MODE_CONTENT = {
  signIn: {
    submitLabel: 'Sign in',
    alternatives: [USE_LINK, { mode: 'resetPassword', label: 'Forgot your password?' }],
  },
  signUp: { submitLabel: 'Create account', alternatives: [USE_LINK] },
  requestLink: {
    title: 'Sign in with a link',
    description: 'We email you a link. No password needed.',
    submitLabel: 'Send link',
    alternatives: [USE_PASSWORD],
  },
  completeLink: {
    title: 'Check your email',
    description: 'Open the link on this phone, or paste it here.',
    submitLabel: 'Sign in',
    alternatives: [{ mode: 'requestLink', label: 'Send a new link' }, USE_PASSWORD],
  },
  resetPassword: {
    title: 'Reset your password',
    description: 'We email you a link to choose a new one.',
    submitLabel: 'Send reset link',
    alternatives: [{ mode: 'signIn', label: 'Back to sign in' }],
  },
};

export function SignInForm({ initialMode }) {
  const isOnline = useSession((session) => session.isOnline);
  const { mode, control, errorMessage, isSubmitting, submit, changeMode } =
    useSignInForm(initialMode);
  const { title, description, submitLabel, alternatives } = MODE_CONTENT[mode];
  const usesPassword = PASSWORD_MODES.some(({ value }) => value === mode);

  return (
    <Card title={title}>
      {usesPassword ? (
        <SegmentedControl
          label="Account"
          options={PASSWORD_MODES}
          value={mode}
          onChange={changeMode}
        />
      ) : (
        <Text color="textMuted">{description}</Text>
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {usesPassword && (
        <FormTextField
          control={control}
          name="password"
          label="Password"
          hint={mode === 'signUp' && `At least ${MIN_PASSWORD_LENGTH} characters.`}
          isPassword
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      {mode === 'completeLink' && (
        <FormTextField
          control={control}
          name="url"
          label="Sign-in link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-offline" message="You are offline. Signing in needs a connection." />
      )}
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
      <Column gap="none">
        {alternatives.map((alternative) => (
          <Button
            key={alternative.mode}
            variant="text"
            label={alternative.label}
            onPress={() => changeMode(alternative.mode)}
          />
        ))}
      </Column>
    </Card>
  );
}
