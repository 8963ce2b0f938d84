import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ContentText } from '../../../components/ContentText';
import { Overline } from '../../../components/Overline';
import { Text } from '../../../components/Text';
import type { DilemmaOption } from '../../../domain/catalog';
import { listVoterIndexes } from '../../../domain/groupGameResults';
import { useLocalizeField } from '../../../i18n';
import { spacing } from '../../../theme';
import { PlayerGroup } from '../players/PlayerGroup';
import type { RoundProps } from './types';

export function OptionResultCard({ game, round, option }: RoundProps & { option: DilemmaOption }) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const voterIndexes = listVoterIndexes(round, option.id);
  const hasVoters = voterIndexes.length > 0;
  const characterName = localizeField(round.dilemma, 'characterName').text;
  const characterLabel = characterName
    ? t('groupGame.reveal.characterChoice', { name: characterName })
    : t('groupGame.reveal.unnamedCharacterChoice');

  return (
    <Card role="listitem" style={styles.card}>
      {option.id === round.dilemma.characterOptionId && (
        <Overline icon="movie-open-outline" color="accent" label={characterLabel} />
      )}
      <ContentText
        value={localizeField(option, 'text')}
        color={hasVoters ? 'text' : 'textSecondary'}
      />
      {hasVoters ? (
        <PlayerGroup game={game} playerIndexes={voterIndexes} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('groupGame.reveal.nobody')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: 14 } });
