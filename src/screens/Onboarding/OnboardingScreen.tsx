import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DemographicsForm } from '../../components/demographics/DemographicsForm';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { completeOnboarding, selectDemographics, useAppSelector } from '../../store';
import { useThunk } from '../shared/useThunk';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [demographics, setDemographics] = useState(useAppSelector(selectDemographics));
  const [finishOnboarding] = useThunk(completeOnboarding);
  const footer = (
    <ButtonRow>
      <Button
        label={t('demographics.skip')}
        variant="secondary"
        onPress={() => finishOnboarding(null)}
      />
      <Button label={t('common.save')} onPress={() => finishOnboarding(demographics)} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <LargeTitle title={t('demographics.title')} />
      <DemographicsForm value={demographics} onChange={setDemographics} />
    </Screen>
  );
}
