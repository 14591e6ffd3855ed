import { zodResolver } from '@hookform/resolvers/zod';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { showToast } from '../../utils/toast.js';
import { sendSignInLink, signInWithLink, signUp } from './auth.api.js';
import { getAuthErrorMessage } from './authErrors.js';
import {
  createLinkFormSchema,
  emailFormSchema,
  signInSchema,
  signUpSchema,
} from './authSchemas.js';

function createModes({ auth, client, setMode }) {
  return {
    signIn: { schema: signInSchema, submit: auth.signIn },
    signUp: { schema: signUpSchema, submit: (values) => signUp({ auth }, values) },
    requestLink: {
      schema: emailFormSchema,
      async submit({ email }) {
        await sendSignInLink({ auth, client }, email);
        setMode('completeLink');
      },
    },
    completeLink: {
      schema: createLinkFormSchema(auth.isSignInLink),
      submit: (values) => signInWithLink({ auth, client }, values),
    },
    resetPassword: {
      schema: emailFormSchema,
      async submit({ email }) {
        await auth.sendPasswordReset(email);
        showToast({ message: 'If this email has an account, a reset link is on its way.' });
        setMode('signIn');
      },
    },
  };
}

/** One form serves every way to sign in, so that the typed address survives a change of mode. */
export function useSignInForm(initialMode) {
  const { auth } = useServices();
  const client = useClient();
  const signInEmail = usePreferences((preferences) => preferences.signInEmail);
  const incomingUrl = useLinkingURL();
  const [mode, setMode] = useState(signInEmail ? 'completeLink' : initialMode);
  const modes = createModes({ auth, client, setMode });
  const form = useForm({
    resolver: zodResolver(modes[mode].schema),
    defaultValues: { email: signInEmail ?? '', password: '', url: '' },
  });

  const request = useAsyncAction((submittedMode, values) =>
    modes[submittedMode]
      .submit(values)
      .catch((error) => form.setError('root', { message: getAuthErrorMessage(error) })),
  );

  useEffect(() => {
    if (!incomingUrl || !auth.isSignInLink(incomingUrl)) return;
    // The phone would report the used link again after a sign-out.
    clearInitialURL();
    setMode('completeLink');
    form.setValue('url', incomingUrl);
    // A link that was requested on another phone needs the address to be typed first.
    if (signInEmail) request.run('completeLink', { email: signInEmail, url: incomingUrl });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- each link is handled once
  }, [incomingUrl]);

  return {
    mode,
    control: form.control,
    errorMessage: form.formState.errors.root?.message,
    isSubmitting: request.isRunning,
    submit: form.handleSubmit((values) => request.run(mode, values)),
    changeMode(nextMode) {
      form.clearErrors();
      setMode(nextMode);
    },
  };
}
