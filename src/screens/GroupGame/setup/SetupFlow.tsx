import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTitle, selectTitleDilemmas, useAppSelector } from '../../../store';
import { selectUnfinishedGame } from '../../../store/groupGame';
import { UnavailableScreen } from '../../shared/UnavailableScreen';
import { SetupStep } from './SetupStep';
import { UnfinishedGameStep } from './UnfinishedGameStep';

interface SetupFlowProps {
  titleId: string;
  /** True when the stored game is a finished game of this title. */
  hasSummary: boolean;
  onOpenGame: () => void;
}

export function SetupFlow({ titleId, ...stepProps }: SetupFlowProps) {
  const { t } = useTranslation();
  const title = useAppSelector((state) => selectTitle(state, titleId));
  const dilemmas = useAppSelector((state) => selectTitleDilemmas(state, titleId));
  const unfinishedGame = useAppSelector(selectUnfinishedGame);
  // The unfinished game stays in the store until the new one starts.
  const [isReplacementConfirmed, setIsReplacementConfirmed] = useState(false);

  if (!title || dilemmas.length === 0) {
    return <UnavailableScreen heading={t('title.unavailable.title')} isRetired />;
  }
  if (unfinishedGame && !isReplacementConfirmed) {
    return (
      <UnfinishedGameStep game={unfinishedGame} onReplace={() => setIsReplacementConfirmed(true)} />
    );
  }
  return <SetupStep title={title} dilemmas={dilemmas} {...stepProps} />;
}
