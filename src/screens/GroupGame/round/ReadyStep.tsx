import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { GameLayout } from '../GameLayout';
import { TurnIndicator } from './TurnIndicator';
import type { RoundStepProps } from './types';

/** Keeps the last player from seeing the choices before the others do. */
export function ReadyStep({ game, round, onContinue }: RoundStepProps) {
  const { t } = useTranslation();
  const heading = t('groupGame.ready.heading');
  useAnnouncement(heading);
  return (
    <GameLayout footer={<Button label={t('groupGame.ready.reveal')} onPress={onContinue} />}>
      <EmptyState icon="drama-masks" title={heading} message={t('groupGame.ready.hint')} />
      <TurnIndicator game={game} round={round} />
    </GameLayout>
  );
}
