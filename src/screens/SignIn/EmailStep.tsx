import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Banner, Button, FormTextField} from '../../components';
import {useSession} from '../../hooks/useSession';
import {ApiError, getErrorText} from '../../services/apiError';
import {useSendCode} from '../../services/auth.api';
import {useIsRideActive} from '../Recorder/useRecorder';
import {SignInLayout} from './SignInLayout';
import type {SignInStepProps} from './types';

const EMAIL_MESSAGE = 'Enter an email address like you@example.com.';
const schema = object({
  email: string().trim().required(EMAIL_MESSAGE).email(EMAIL_MESSAGE),
});

export function EmailStep({
  navigation,
}: SignInStepProps<'SignInEmail'>): ReactElement {
  const session = useSession();
  const isRideActive = useIsRideActive();
  const sendCode = useSendCode();
  const form = useFormik({
    initialValues: {email: ''},
    validationSchema: schema,
    onSubmit(values) {
      const email = values.email.trim().toLowerCase();
      sendCode.mutate(email, {
        onSuccess: () => navigation.navigate('SignInCode', {email}),
      });
    },
  });
  const {error} = sendCode;
  // The server's address rules are stricter than Yup's.
  const isAddressRejected =
    error instanceof ApiError && 'email' in error.fields;

  return (
    <SignInLayout
      title="Sign in or join"
      description="No password needed. We’ll email you a code.">
      {session.status === 'signedOut' && session.hasExpired && (
        <Banner
          tone="primary"
          message={
            isRideActive
              ? 'Your session has ended, but your ride is still recording. Sign in again to finish and save it.'
              : 'Your session has ended. Sign in again and any unsynced rides will upload.'
          }
        />
      )}
      <FormikProvider value={form}>
        <FormTextField
          name="email"
          label="Email"
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void form.submitForm()}
        />
      </FormikProvider>
      {error && (
        <Banner
          tone="error"
          message={isAddressRejected ? EMAIL_MESSAGE : getErrorText(error)}
        />
      )}
      <Button
        label={error && !isAddressRejected ? 'Try again' : 'Send code'}
        isLoading={sendCode.isPending}
        onPress={form.submitForm}
      />
    </SignInLayout>
  );
}
