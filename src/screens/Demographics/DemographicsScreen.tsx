import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DemographicsForm } from '../../components/demographics/DemographicsForm';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/types';
import { saveDemographics, selectDemographics, useAppSelector } from '../../store';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useThunk } from '../shared/useThunk';

export function DemographicsScreen({ navigation }: ScreenProps<'Demographics'>) {
  const { t } = useTranslation();
  const [demographics, setDemographics] = useState(useAppSelector(selectDemographics));
  const [submitDemographics] = useThunk(saveDemographics, {
    onSuccess() {
      showSuccessToast(t('demographics.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const footer = (
    <ButtonRow>
      <Button
        label={t('demographics.clear')}
        variant="secondary"
        onPress={() => submitDemographics({ ageBand: null, country: null })}
      />
      <Button label={t('common.save')} onPress={() => submitDemographics(demographics)} />
    </ButtonRow>
  );
  return (
    <Screen header={<ScreenHeader title={t('settings.demographics')} />} footer={footer}>
      <DemographicsForm value={demographics} onChange={setDemographics} />
    </Screen>
  );
}
