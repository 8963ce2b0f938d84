import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store';
import { selectGame } from '../../store/groupGame';
import { ShareImageScreen } from '../shared/ShareImageScreen';
import { SummaryImage } from './summary/SummaryImage';

export function ShareGroupGameScreen() {
  const { t } = useTranslation();
  // Keeps the finished game: a screen that a link opens above this one can start another.
  const [game] = useState(useAppSelector(selectGame));
  return (
    <ShareImageScreen title={t('groupGame.summary.shareTitle')}>
      {game && <SummaryImage game={game} />}
    </ShareImageScreen>
  );
}
