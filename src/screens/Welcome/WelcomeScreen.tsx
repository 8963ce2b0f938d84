import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CollageScreen } from '../../components/CollageScreen';
import { LanguagePicker } from '../../components/LanguagePicker';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import {
  selectLocale,
  setLocale,
  startOnboarding,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { useThunk } from '../shared/useThunk';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  const [openOnboarding] = useThunk(startOnboarding);
  return (
    <CollageScreen headline={t('welcome.headline')} description={t('welcome.description')}>
      <LanguagePicker value={locale} onChange={(value) => dispatch(setLocale(value))} />
      <Button label={t('welcome.continue')} onPress={() => openOnboarding()} />
      <Button
        label={t('welcome.signIn')}
        variant="plain"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('common.disclaimer')}
      </Text>
    </CollageScreen>
  );
}
