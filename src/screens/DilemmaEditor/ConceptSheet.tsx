import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { localizeField } from '../../domain/localizedText';
import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { useLocale } from '../../i18n';
import { selectConcepts, useAppSelector } from '../../store';
import { sizes, spacing } from '../../theme';

interface ConceptOptionProps {
  name: string;
  explanation?: string;
  isSelected: boolean;
  onPress: () => void;
}

function ConceptOption({ name, explanation, isSelected, onPress }: ConceptOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        {explanation !== undefined && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {explanation}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" size={20} color="accent" />}
    </Touchable>
  );
}

interface ConceptSheetProps {
  selectedId: string | null;
  onSelect: (conceptId: string | null) => void;
  onClose: () => void;
}

export function ConceptSheet({ selectedId, onSelect, onClose }: ConceptSheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const concepts = useAppSelector(selectConcepts);
  const [query, setQuery] = useState('');
  const index = useMemo(() => {
    const sorted = sortByName(concepts, (concept) => localizeField(concept, 'name', locale).text);
    return createSearchIndex(sorted, ({ nameEn, nameRu }) => [nameEn, nameRu]);
  }, [concepts, locale]);
  const emptyMessage = t(concepts.length > 0 ? 'common.nothingFound' : 'curator.concepts.empty');
  const noConceptOption = (
    <ConceptOption
      name={t('curator.notSet')}
      isSelected={selectedId === null}
      onPress={() => onSelect(null)}
    />
  );
  return (
    <Sheet
      title={t('curator.fields.conceptId')}
      onClose={onClose}
      isScrollable={false}
      isFullHeight
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('curator.concepts.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        // A new query starts at the top of the list.
        key={query}
        data={searchItems(index, query)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={query === '' ? noConceptOption : null}
        ListEmptyComponent={<Notice icon="lightbulb-off-outline" message={emptyMessage} />}
        renderItem={({ item }) => (
          <ConceptOption
            name={localizeField(item, 'name', locale).text}
            explanation={localizeField(item, 'explanation', locale).text}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
