import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { Title } from '../../domain/catalog';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectNextDilemma, selectTitleDilemmas, useAppSelector } from '../../store';
import { SeeProfileButton } from '../shared/SeeProfileButton';

export function ResultActions({ dilemmaId, title }: { dilemmaId: string; title: Title }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nextDilemma = useAppSelector((state) => selectNextDilemma(state, title.id, dilemmaId));
  const isTitleListed = useAppSelector((state) => selectTitleDilemmas(state, title.id).length > 0);
  return (
    <ButtonRow>
      {isTitleListed && (
        <Button
          label={t(`result.backToTitle.${title.type}`)}
          variant="secondary"
          onPress={() => navigation.popTo('Title', { titleId: title.id })}
        />
      )}
      {nextDilemma ? (
        <Button
          label={t('dilemma.next')}
          onPress={() => navigation.replace('Dilemma', { dilemmaId: nextDilemma.id })}
        />
      ) : (
        <SeeProfileButton />
      )}
    </ButtonRow>
  );
}
