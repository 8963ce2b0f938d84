import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { DoubleTapGuard } from './DoubleTapGuard';

export function GameLayout({ footer, ...props }: Omit<ComponentProps<typeof Screen>, 'header'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('groupGame.title')} />}
      footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}
      {...props}
    />
  );
}
