import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, Column, Row, showToast, Text} from '../../components';
import {ApiError, getErrorText} from '../../services/apiError';
import {useSendCode, useVerifyCode} from '../../services/auth.api';
import {spacing} from '../../theme';
import {formatTimer} from '../../utils/format';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {SignInLayout} from './SignInLayout';
import type {SignInStepProps} from './types';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_S = 30;

function isCodeRejectedError(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    ['invalid_code', 'email_locked'].includes(error.code)
  );
}

export function CodeStep({
  navigation,
  route,
}: SignInStepProps<'SignInCode'>): ReactElement {
  const {email} = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode();
  const resendCountdown = useCountdown(RESEND_DELAY_S);
  const error = verifyCode.error ?? sendCode.error;
  const isCodeRejected = isCodeRejectedError(error);

  function submitCode(completeCode: string) {
    sendCode.reset();
    verifyCode.mutate(
      {email, code: completeCode},
      {
        onError(verifyError) {
          if (isCodeRejectedError(verifyError)) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    // A repeated submission of a wrong code would count towards the lockout.
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      verifyCode.reset();
    }
  }

  function resendCode() {
    verifyCode.reset();
    sendCode.mutate(email, {
      onSuccess() {
        setCode('');
        resendCountdown.restart();
        showToast('New code sent');
      },
    });
  }

  return (
    <SignInLayout
      title="Check your email"
      description={
        <>
          We sent a code, valid for 10 minutes, to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </>
      }>
      <CodeInput code={code} isInvalid={isCodeRejected} onChange={changeCode} />
      {error && <Banner tone="error" message={getErrorText(error)} />}
      <Column gap="xs">
        <Button
          label={
            verifyCode.isError && !isCodeRejected ? 'Try again' : 'Sign in'
          }
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
        <Row gap="none" justify="space-around" style={styles.links}>
          {resendCountdown.remainingS > 0 ? (
            <Text
              color="textMuted"
              maxFontSizeMultiplier={1.3}
              style={
                styles.countdown
              }>{`Resend in ${formatTimer(resendCountdown.remainingS)}`}</Text>
          ) : (
            <Button
              label="Resend code"
              variant="plain"
              size="small"
              isDisabled={verifyCode.isPending}
              isLoading={sendCode.isPending}
              onPress={resendCode}
            />
          )}
          <Button
            label="Change email"
            variant="plain"
            size="small"
            onPress={navigation.goBack}
          />
        </Row>
      </Column>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  links: {flexWrap: 'wrap'},
  countdown: {padding: spacing.md},
});
