import { zodResolver } from '@hookform/resolvers/zod';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSession } from '../../hooks/useSession.js';
import { showToast } from '../../utils/toast.js';
import { createLinkSchema, getAuthErrorMessage, passwordSchema } from '../auth/index.js';

const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];

/**
 * A form that proves who the user is, by password or by an emailed link, and then calls
 * `onConfirmed(values)`. `textSchemas` holds the zod schema of each further text field.
 */
export function useReauthenticationForm({ textSchemas = {}, onConfirmed }) {
  const { auth } = useServices();
  const email = useSession((session) => session.email);
  const [usesLink, setUsesLink] = useState(false);

  const credentialSchemas = usesLink
    ? { url: createLinkSchema(auth.isSignInLink) }
    : { password: passwordSchema };
  const fieldNames = ['password', 'url', ...Object.keys(textSchemas)];
  const { control, formState, clearErrors, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ ...textSchemas, ...credentialSchemas })),
    defaultValues: Object.fromEntries(fieldNames.map((name) => [name, ''])),
  });

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!auth.isSignInLink(url)) return;
      // The sign-in form would offer the used link after a sign-out.
      Linking.clearInitialURL();
      setValue('url', url);
    });
    return () => subscription.remove();
  }, [auth, setValue]);

  function showError(error) {
    if (!usesLink && WRONG_PASSWORD_CODES.includes(error.code)) {
      setError('password', { message: 'This password is not right.' });
    } else {
      setError('root', { message: getAuthErrorMessage(error) });
    }
  }

  function changeMethod(isLink) {
    clearErrors();
    setUsesLink(isLink);
  }

  async function sendLink() {
    await auth.sendSignInLink(email);
    setValue('url', '');
    changeMethod(true);
    showToast({ message: 'Email sent' });
  }

  async function submitValues(values) {
    if (usesLink) await auth.reauthenticateWithLink(values.url);
    else await auth.reauthenticateWithPassword(values.password);
    await onConfirmed(values);
  }

  const linkRequest = useAsyncAction(() => sendLink().catch(showError));
  const submission = useAsyncAction((values) => submitValues(values).catch(showError));

  return {
    control,
    email,
    usesLink,
    errorMessage: formState.errors.root?.message,
    isSendingLink: linkRequest.isRunning,
    isSubmitting: submission.isRunning,
    sendLink: linkRequest.run,
    switchToPassword: () => changeMethod(false),
    submit: handleSubmit(submission.run),
  };
}
