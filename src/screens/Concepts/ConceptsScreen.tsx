import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { localizeField } from '../../domain/localizedText';
import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { useLocale } from '../../i18n';
import { selectConcepts, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useBrowseAction } from '../shared/useBrowseAction';
import { ConceptRow } from './ConceptRow';

export function ConceptsScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const concepts = useAppSelector(selectConcepts);
  const [query, setQuery] = useState('');
  const browseAction = useBrowseAction();
  const index = useMemo(
    () =>
      createSearchIndex(
        sortByName(concepts, (concept) => localizeField(concept, 'name', locale).text),
        (concept) => [concept.nameEn, concept.nameRu, concept.explanationEn, concept.explanationRu],
      ),
    [concepts, locale],
  );

  const emptyState =
    concepts.length === 0 ? (
      <EmptyState
        icon="lightbulb-outline"
        title={t('concepts.empty')}
        message={t('concepts.emptyMessage')}
        action={browseAction}
      />
    ) : (
      <EmptyState
        icon="lightbulb-question-outline"
        title={t('common.nothingFound')}
        message={t('concepts.noMatches')}
        action={{ label: t('concepts.showAll'), variant: 'secondary', onPress: () => setQuery('') }}
      />
    );

  return (
    <Screen header={<ScreenHeader title={t('concepts.title')} />} isScrollable={false}>
      <List
        data={searchItems(index, query)}
        keyExtractor={(concept) => concept.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField
              placeholder={t('concepts.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
            {query === '' && <Text color="textSecondary">{t('concepts.description')}</Text>}
          </View>
        }
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <ConceptRow concept={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingVertical: spacing.xs } });
