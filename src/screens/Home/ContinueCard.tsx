import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectContinueTitle, selectTitleProgress, useAppSelector } from '../../store';
import { selectUnfinishedGame } from '../../store/groupGame';
import { formatGameStatus } from '../GroupGame/formatGame';
import { ResumeCard } from './ResumeCard';

export function ContinueCard() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const title = useAppSelector(selectContinueTitle);
  const progress = useAppSelector((state) => title && selectTitleProgress(state, title.id));
  const game = useAppSelector(selectUnfinishedGame);
  if (game) {
    return (
      <ResumeCard
        title={game.title}
        overline={t('groupGame.title')}
        caption={formatGameStatus(t, game)}
        onPress={() => navigation.navigate('GroupGame', { titleId: game.title.id })}
      />
    );
  }
  if (!title || !progress) {
    return null;
  }
  return (
    <ResumeCard
      title={title}
      overline={t('home.continue')}
      caption={t('home.dilemmasLeft', { count: progress.totalCount - progress.answeredCount })}
      onPress={() => navigation.navigate('Title', { titleId: title.id })}
    />
  );
}
