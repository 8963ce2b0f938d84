import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { TextField } from '../../components/TextField';
import { requestEmailCode } from '../../store';
import { useThunk } from '../shared/useThunk';
import { SignInLayout } from './SignInLayout';

// `email()` alone accepts a domain without a dot.
const emailSchema = string().required().email().matches(/@.+\./);

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (recipient: string) => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const recipient = email.trim().toLowerCase();
  const [requestCode, isSending] = useThunk(requestEmailCode, {
    onSuccess: () => onCodeSent(recipient),
    onError(message, failure) {
      const code = failure.kind === 'server' ? failure.code : null;
      if (code === 'codeCooldown') {
        // The code that was sent less than a minute ago is still valid.
        onCodeSent(recipient);
      } else {
        setError(code === 'validationFailed' ? t('signIn.emailInvalid') : message);
      }
    },
  });

  function changeEmail(text: string) {
    setError(undefined);
    onChangeEmail(text);
  }

  function submitEmail() {
    const isValid = emailSchema.isValidSync(recipient);
    setError(isValid ? undefined : t('signIn.emailInvalid'));
    if (isValid) requestCode(recipient);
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
        onChangeText={changeEmail}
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
