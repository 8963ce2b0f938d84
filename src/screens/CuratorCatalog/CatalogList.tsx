import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import type { ButtonProps } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import {
  CONTENT_FILTERS,
  type ContentFilter,
  type ContentRow,
} from '../../domain/curator/catalogRows';
import { isDilemma, type CuratorCatalog } from '../../domain/curator/content';
import { selectIsOnline, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { CuratorDilemmaRow } from '../shared/curator/CuratorDilemmaRow';
import { CuratorTitleRow } from './CuratorTitleRow';
import { useCatalogRows } from './useCatalogRows';

function renderRow({ item: { content, hasUnsavedText } }: { item: ContentRow }) {
  return isDilemma(content) ? (
    <CuratorDilemmaRow content={content} hasUnsavedText={hasUnsavedText} />
  ) : (
    <CuratorTitleRow content={content} hasUnsavedText={hasUnsavedText} />
  );
}

interface CatalogListProps {
  catalog: CuratorCatalog;
  hasRefreshFailed: boolean;
  addAction: ButtonProps;
  onRefresh: () => Promise<unknown>;
}

export function CatalogList({ catalog, hasRefreshFailed, addAction, onRefresh }: CatalogListProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ContentFilter>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useCatalogRows(catalog, query, filter);
  const dilemmaCount = rows.filter(({ content }) => isDilemma(content)).length;
  const isCatalogEmpty = rows.length === 0 && query === '' && filter === 'all';

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  function showAllRows() {
    setQuery('');
    setFilter('all');
  }

  const header = (
    <View style={styles.header}>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('curator.offline.list')} />}
      {isOnline && hasRefreshFailed && (
        <Banner
          icon="alert-circle-outline"
          message={t('curator.list.refreshFailed')}
          action={{ label: t('common.retry'), onPress: refreshList }}
        />
      )}
      <SearchField placeholder={t('curator.list.search')} value={query} onChangeText={setQuery} />
      <ChipGroup
        label={t('home.filterLabel')}
        options={CONTENT_FILTERS.map((value) => ({
          value,
          label: t(`curator.list.filters.${value}`),
        }))}
        overflow="scroll"
        value={filter}
        onChange={setFilter}
      />
      {rows.length > 0 && (
        <Text variant="overline" color="textSecondary">
          {t('curator.list.titleCount', { count: rows.length - dilemmaCount })}
          {' · '}
          {t('curator.list.dilemmaCount', { count: dilemmaCount })}
        </Text>
      )}
    </View>
  );
  const emptyState = isCatalogEmpty ? (
    <EmptyState
      icon="movie-open-plus-outline"
      title={t('curator.list.empty')}
      message={t('home.empty.curator')}
      action={addAction}
    />
  ) : (
    <EmptyState
      icon="movie-search-outline"
      title={t('common.nothingFound')}
      message={t('curator.list.noMatches')}
      action={{ label: t('curator.list.showAll'), variant: 'secondary', onPress: showAllRows }}
    />
  );
  return (
    <List
      data={rows}
      keyExtractor={({ content }) => content.id}
      getItemType={({ content }) => (isDilemma(content) ? 'dilemma' : 'title')}
      renderItem={renderRow}
      ListHeaderComponent={isCatalogEmpty ? null : header}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={refreshList}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingTop: spacing.xs } });
