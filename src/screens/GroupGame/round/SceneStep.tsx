import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Scene } from '../../../components/dilemma/Scene';
import { ProgressSegments } from '../../../components/ProgressSegments';
import { spacing } from '../../../theme';
import { formatRoundProgress } from '../formatGame';
import { GameLayout } from '../GameLayout';
import { useRoundHeading } from '../useRoundHeading';
import type { RoundStepProps } from './types';

export function SceneStep({ game, round, onContinue }: RoundStepProps) {
  const { t } = useTranslation();
  const heading = useRoundHeading(game, round);
  return (
    <GameLayout
      contentStyle={styles.content}
      footer={<Button label={t('groupGame.scene.start')} onPress={onContinue} />}
    >
      <ProgressSegments completedCount={game.roundIndex + 1} totalCount={game.rounds.length} />
      <Banner
        icon="account-voice"
        iconColor="accent"
        message={`${formatRoundProgress(t, game)} · ${t('groupGame.scene.hint')}`}
      />
      <Scene dilemma={round.dilemma} heading={heading} />
    </GameLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
