import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { startApp, useAppDispatch } from '../../store';

export function StartupFailureScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title={t('welcome.startupFailure.title')}
        message={t('welcome.startupFailure.message')}
        action={{ label: t('common.retry'), onPress: () => void dispatch(startApp()) }}
      />
    </Screen>
  );
}
