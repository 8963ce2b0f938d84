import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { TextField } from '../../components/TextField';
import { requestEmailCode } from '../../store';
import { useThunk } from '../shared/useThunk';
import { SignInLayout } from './SignInLayout';

const emailSchema = string().trim().required().email();

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const [requestCode, isSending] = useThunk(requestEmailCode, {
    onSuccess: onCodeSent,
    onError(message, failure) {
      const code = failure.kind === 'server' ? failure.code : null;
      if (code === 'codeCooldown') {
        // The code that was sent less than a minute ago is still valid.
        onCodeSent();
      } else {
        setError(code === 'validationFailed' ? t('signIn.emailInvalid') : message);
      }
    },
  });

  function submitEmail() {
    const isValid = emailSchema.isValidSync(email);
    setError(isValid ? undefined : t('signIn.emailInvalid'));
    if (isValid) requestCode(email);
  }

  return (
    <SignInLayout
      headline={t('signIn.emailHeadline')}
      description={t('signIn.emailDescription')}
      submitButton={{ label: t('signIn.sendCode'), isLoading: isSending, onPress: submitEmail }}
    >
      <TextField
        label={t('signIn.emailLabel')}
        value={email}
        error={error}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
    </SignInLayout>
  );
}
