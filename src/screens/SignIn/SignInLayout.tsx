import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ScreenHeader } from '../shared/ScreenHeader';

interface SignInLayoutProps extends PropsWithChildren {
  headline: string;
  description: string;
  submitButton: ButtonProps;
}

export function SignInLayout({ headline, description, submitButton, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('signIn.title')} />}
      footer={<Button {...submitButton} />}
    >
      <Text role="heading" variant="headline">
        {headline}
      </Text>
      <Text color="textSecondary">{description}</Text>
      {children}
    </Screen>
  );
}
