import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ContentText } from '../../../components/ContentText';
import { ProgressSegments } from '../../../components/ProgressSegments';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { classifyRound } from '../../../domain/groupGameResults';
import { useLocalizeField } from '../../../i18n';
import { spacing } from '../../../theme';
import { FadeInView } from '../FadeInView';
import { GameLayout } from '../GameLayout';
import { useRoundHeading } from '../useRoundHeading';
import { OptionResultCard } from './OptionResultCard';
import type { RoundStepProps } from './types';

export function RevealStep({ game, round, onContinue }: RoundStepProps) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const heading = useRoundHeading(game, round);
  const outcome = localizeField(round.dilemma, 'outcome');
  const question = localizeField(round.dilemma, 'discussionQuestion');
  const isLastRound = round === game.rounds.at(-1);
  const headline = t(`groupGame.reveal.headlines.${classifyRound(round)}`);
  useAnnouncement(headline);

  return (
    <GameLayout
      footer={
        <Button
          label={t(isLastRound ? 'groupGame.reveal.finish' : 'dilemma.next')}
          onPress={onContinue}
        />
      }
    >
      <ProgressSegments completedCount={game.roundIndex + 1} totalCount={game.rounds.length} />
      <View style={styles.heading}>
        <ContentText value={heading} variant="overline" color="textSecondary" />
        <Text role="heading" variant="display">
          {headline}
        </Text>
      </View>
      <FadeInView role="list" style={styles.options}>
        {round.dilemma.options.map((option) => (
          <OptionResultCard key={option.id} game={game} round={round} option={option} />
        ))}
      </FadeInView>
      {outcome.text !== '' && (
        <Section title={t('result.onScreen')}>
          <ContentText value={outcome} variant="prose" />
        </Section>
      )}
      {question.text !== '' && (
        <Section title={t('result.discussion')}>
          <ContentText value={question} variant="sceneItalic" />
        </Section>
      )}
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.sm },
  options: { gap: 10 },
});
