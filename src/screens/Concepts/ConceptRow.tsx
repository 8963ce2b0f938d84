import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { ContentText } from '../../components/ContentText';
import { Poster } from '../../components/poster/Poster';
import { Text } from '../../components/Text';
import type { Concept } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useAppSelector } from '../../store';
import { selectConceptDilemmas } from '../../store/catalog/conceptSelectors';
import { spacing } from '../../theme';

const MAX_POSTER_COUNT = 4;

export function ConceptRow({ concept }: { concept: Concept }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const { answered, unanswered } = useAppSelector((state) =>
    selectConceptDilemmas(state, concept.id),
  );
  const entries = [...answered, ...unanswered];
  const titles = [...new Set(entries.map(({ title }) => title))].slice(0, MAX_POSTER_COUNT);
  const name = localizeField(concept, 'name');
  const progress = t('title.progress', {
    answeredCount: answered.length,
    totalCount: entries.length,
  });
  return (
    <TouchableCard
      role="button"
      aria-label={`${name.text}, ${progress}`}
      onPress={() => navigation.navigate('Concept', { conceptId: concept.id })}
      style={styles.card}
    >
      <ContentText value={name} variant="subheading" />
      <ContentText
        value={localizeField(concept, 'explanation')}
        variant="label"
        color="textSecondary"
        numberOfLines={2}
      />
      {entries.length > 0 && (
        <View style={styles.footer}>
          {titles.map((title, index) => (
            // Keyed by index, so that the list can recycle the image views.
            <Poster key={index} title={title} width={24} />
          ))}
          <Text
            variant="caption"
            color={answered.length > 0 ? 'accent' : 'textSecondary'}
            style={styles.progress}
          >
            {progress}
          </Text>
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  progress: { flex: 1, textAlign: 'right' },
});
