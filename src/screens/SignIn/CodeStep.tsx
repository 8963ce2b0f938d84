import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { showSuccessToast } from '../../components/Toast';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { requestEmailCode, selectSessionPhase, useAppSelector, verifyEmailCode } from '../../store';
import { fonts } from '../../theme';
import { useThunk } from '../shared/useThunk';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

const CODE_LENGTH = 6;

/** A complete code that is pasted or autofilled after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const phase = useAppSelector(selectSessionPhase);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  const [verifyCode, isVerifying] = useThunk(verifyEmailCode, {
    onSuccess() {
      showSuccessToast(t('signIn.done', { email }));
      // From Welcome, the change of the session phase replaces the whole stack.
      if (phase === 'ready' && navigation.isFocused()) navigation.goBack();
    },
    onError: (message) => setError(message),
  });
  const [resendCode, isResending] = useThunk(requestEmailCode, {
    onSuccess() {
      showSuccessToast(t('signIn.resent'));
      setResendCount(resendCount + 1);
      changeCode('');
    },
  });

  /** The input has no maxLength, which would truncate a pasted "123 456" before this runs. */
  function changeCode(text: string) {
    const digits = parseCode(text, code);
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode({ email, code: digits });
  }

  function submitCode() {
    const isComplete = code.length === CODE_LENGTH;
    setError(isComplete ? undefined : t('signIn.codeIncomplete'));
    if (isComplete) verifyCode({ email, code });
  }

  return (
    <SignInLayout
      headline={t('signIn.codeHeadline')}
      description={t('signIn.codeDescription', { email })}
      submitButton={{ label: t('signIn.submit'), isLoading: isVerifying, onPress: submitCode }}
    >
      <TextField
        label={t('signIn.codeLabel')}
        value={code}
        error={error}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ResendButton key={resendCount} isLoading={isResending} onPress={() => resendCode(email)} />
      <Button label={t('signIn.changeEmail')} variant="plain" onPress={onChangeEmail} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.sansMedium, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
