import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSearchIndex, searchItems, sortByName } from '../domain/search';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { List } from './List';
import { Notice, type NoticeProps } from './Notice';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option {
  value: string | null;
  label: string;
  description?: string;
}

interface OptionRowProps {
  option: Option;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option: { label, description }, isSelected, onPress }: OptionRowProps) {
  const hasDescription = description !== undefined;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant={isSelected || hasDescription ? 'bodyStrong' : 'body'}>{label}</Text>
        {hasDescription && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" size={20} color="accent" />}
    </Touchable>
  );
}

export interface SelectionSheetProps {
  selectedValue: string | null;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

interface SearchSheetProps extends SelectionSheetProps {
  title: string;
  placeholder: string;
  /** Must be memoised, because each new array is sorted and indexed. */
  options: readonly (Option & { searchTexts: string[] })[];
  /** The label of the first row, which selects null. */
  nullLabel: string;
  emptyNotice: NoticeProps;
}

/** A sheet that selects one value, or none, from a searchable list in alphabetical order. */
export function SearchSheet({
  title,
  placeholder,
  options,
  nullLabel,
  emptyNotice,
  selectedValue,
  onSelect,
  onClose,
}: SearchSheetProps) {
  const [query, setQuery] = useState('');
  const index = useMemo(() => {
    const sortedOptions = sortByName(options, ({ label }) => label);
    return createSearchIndex(sortedOptions, ({ searchTexts }) => searchTexts);
  }, [options]);

  function renderOption(option: Option) {
    return (
      <OptionRow
        option={option}
        isSelected={option.value === selectedValue}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} isFullHeight>
      <View style={styles.search}>
        <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
      </View>
      <List
        // A new query starts at the top of the list.
        key={query}
        data={searchItems(index, query)}
        keyExtractor={({ value }) => String(value)}
        ListHeaderComponent={query === '' ? renderOption({ value: null, label: nullLabel }) : null}
        ListEmptyComponent={<Notice {...emptyNotice} />}
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
