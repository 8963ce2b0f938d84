import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/useStackNavigation';

/** The main action once every dilemma of a title is answered. */
export function SeeProfileButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      label={t('title.seeProfile')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
    />
  );
}
