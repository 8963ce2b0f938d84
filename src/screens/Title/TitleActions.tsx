import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectNextDilemma, selectTitleProgress, useAppSelector } from '../../store';
import { SeeProfileButton } from '../shared/SeeProfileButton';

export function TitleActions({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nextDilemma = useAppSelector((state) => selectNextDilemma(state, titleId));
  const { answeredCount } = useAppSelector((state) => selectTitleProgress(state, titleId));
  return (
    <ButtonRow>
      <Button
        label={t('title.withFriends')}
        variant="secondary"
        icon="account-group"
        onPress={() => navigation.navigate('GroupGame', { titleId })}
      />
      {nextDilemma ? (
        <Button
          label={t(answeredCount === 0 ? 'title.start' : 'dilemma.next')}
          onPress={() => navigation.navigate('Dilemma', { dilemmaId: nextDilemma.id })}
        />
      ) : (
        <SeeProfileButton />
      )}
    </ButtonRow>
  );
}
