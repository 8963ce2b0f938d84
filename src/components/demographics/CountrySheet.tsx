import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { COUNTRIES, useLocale } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { List } from '../List';
import { Notice } from '../Notice';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CountrySheetProps {
  selectedCode: string | null;
  onSelect: (code: string | null) => void;
  onClose: () => void;
}

export function CountrySheet({ selectedCode, onSelect, onClose }: CountrySheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () =>
      createSearchIndex(
        sortByName(COUNTRIES, (country) => country[locale]),
        ({ en, ru, aliases }) => [en, ru, ...aliases],
      ),
    [locale],
  );
  const matches = searchItems(index, query).map((item) => ({
    code: item.code,
    name: item[locale],
  }));
  const rows =
    query === '' ? [{ code: null, name: t('demographics.notStated') }, ...matches] : matches;
  return (
    <Sheet title={t('demographics.country')} onClose={onClose} isScrollable={false} isFullHeight>
      <View style={styles.search}>
        <SearchField
          placeholder={t('demographics.searchCountries')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        // A new query starts at the top of the list.
        key={query}
        data={rows}
        keyExtractor={({ code }) => code ?? ''}
        ListEmptyComponent={<Notice icon="earth-off" message={t('demographics.noCountries')} />}
        renderItem={({ item: { code, name } }) => (
          <Touchable
            role="radio"
            aria-label={name}
            aria-checked={code === selectedCode}
            onPress={() => onSelect(code)}
            style={styles.row}
          >
            <Text variant={code === selectedCode ? 'bodyStrong' : 'body'} style={styles.name}>
              {name}
            </Text>
            {code === selectedCode && <Icon name="check" size={20} color="accent" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  name: { flex: 1 },
});
