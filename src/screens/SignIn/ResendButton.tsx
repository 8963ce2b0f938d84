import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useCountdown } from '../shared/useCountdown';

const RESEND_COOLDOWN_MS = 60_000;

/** Disabled, with a countdown, for the server's cooldown after it mounts. */
export function ResendButton(props: Pick<ButtonProps, 'isLoading' | 'onPress'>) {
  const { t } = useTranslation();
  const [mountedAtMs] = useState(Date.now);
  const seconds = useCountdown(mountedAtMs + RESEND_COOLDOWN_MS);
  return (
    <Button
      {...props}
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      variant="secondary"
      isDisabled={seconds > 0}
    />
  );
}
