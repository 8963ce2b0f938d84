import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ContentText } from '../../../components/ContentText';
import { Poster } from '../../../components/poster/Poster';
import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import { useLocalizeField } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { spacing } from '../../../theme';
import { formatGameStatus } from '../formatGame';
import { GameLayout } from '../GameLayout';
import { TitleBackdrop } from '../TitleBackdrop';

interface UnfinishedGameStepProps {
  game: GroupGame;
  onReplace: () => void;
}

export function UnfinishedGameStep({ game, onReplace }: UnfinishedGameStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const titleName = useLocalizeField()(game.title, 'name');

  const footer = (
    <>
      <Button
        label={t('groupGame.unfinished.resume')}
        onPress={() => navigation.replace('GroupGame', { titleId: game.title.id })}
      />
      <Button label={t('groupGame.unfinished.replace')} variant="secondary" onPress={onReplace} />
    </>
  );

  return (
    <GameLayout
      backdrop={<TitleBackdrop title={game.title} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Poster title={game.title} width={104} />
      <View style={styles.game}>
        <ContentText value={titleName} variant="subheading" isCentered />
        <Text variant="label" color="textSecondary" isCentered>
          {formatGameStatus(t, game)}
        </Text>
      </View>
      <Text role="heading" variant="headline" isCentered>
        {t('groupGame.unfinished.heading')}
      </Text>
      <Text color="textSecondary" isCentered>
        {t('groupGame.unfinished.message')}
      </Text>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  game: { marginBottom: spacing.sm },
});
