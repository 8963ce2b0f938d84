import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import {
  selectChosenOption,
  selectDilemma,
  selectIsSpoilerCovered,
  selectTitle,
  useAppSelector,
} from '../../store';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnavailableScreen } from '../shared/UnavailableScreen';
import { DilemmaForm } from './DilemmaForm';
import { SpoilerCover } from './SpoilerCover';

export function DilemmaScreen({ navigation, route }: ScreenProps<'Dilemma'>) {
  const { dilemmaId } = route.params;
  const { t } = useTranslation();
  const dilemma = useAppSelector((state) => selectDilemma(state, dilemmaId));
  const title = useAppSelector((state) => dilemma && selectTitle(state, dilemma.titleId));
  const isCovered = useAppSelector((state) => dilemma && selectIsSpoilerCovered(state, dilemma));
  const chosenOption = useAppSelector((state) => selectChosenOption(state, dilemmaId));

  // The form is memoised, so deferring this prop keeps its update from delaying Result.
  const deferredOptionId = useDeferredValue(chosenOption?.id);

  if (dilemma?.status === 'published' && title?.status === 'published') {
    return isCovered ? (
      <SpoilerCover dilemma={dilemma} title={title} />
    ) : (
      <DilemmaForm dilemma={dilemma} title={title} chosenOptionId={deferredOptionId} />
    );
  }
  if (!chosenOption) {
    return (
      <UnavailableScreen heading={t('title.unavailable.dilemma')} isRetired={title !== undefined} />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="archive-outline"
        title={t('title.unavailable.dilemma')}
        message={t('title.unavailable.answered')}
        action={{
          label: t('dilemma.seeResult'),
          onPress: () => navigation.replace('Result', { dilemmaId }),
        }}
      />
    </Screen>
  );
}
