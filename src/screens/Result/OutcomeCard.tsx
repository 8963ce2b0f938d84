import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ContentText } from '../../components/ContentText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Overline } from '../../components/Overline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findOption, type Dilemma } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectConcept, useAppSelector } from '../../store';
import { spacing } from '../../theme';

interface OutcomeCardProps {
  dilemma: Dilemma;
  chosenOptionId: string;
}

/** What happened on screen and the concept behind the scene. Each part is optional. */
export function OutcomeCard({ dilemma, chosenOptionId }: OutcomeCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const concept = useAppSelector((state) => selectConcept(state, dilemma.conceptId));
  const characterOption = findOption(dilemma, dilemma.characterOptionId);
  const writtenOutcome = localizeField(dilemma, 'outcome');
  const outcome =
    writtenOutcome.text === '' && characterOption
      ? localizeField(characterOption, 'text')
      : writtenOutcome;
  const hasOutcome = outcome.text !== '';
  const isSameChoice = dilemma.characterOptionId === chosenOptionId;

  if (!hasOutcome && !concept) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {hasOutcome && (
        <View style={styles.outcome}>
          <Overline
            icon="movie-open-outline"
            label={t(isSameChoice ? 'result.onScreenSame' : 'result.onScreen')}
          />
          <ContentText value={outcome} variant="prose" />
        </View>
      )}
      {hasOutcome && concept && <Divider />}
      {concept && (
        <Touchable
          role="button"
          onPress={() => navigation.navigate('Concept', { conceptId: concept.id })}
          style={styles.concept}
        >
          <Text color="textSecondary" style={styles.conceptText}>
            {t('result.concept')}{' '}
            <ContentText value={localizeField(concept, 'name')} variant="bodyStrong" />
          </Text>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  outcome: { gap: spacing.sm, paddingVertical: spacing.lg },
  concept: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  conceptText: { flex: 1 },
});
