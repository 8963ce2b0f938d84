import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { TitleFilter } from '../../domain/titleFilters';

interface NoMatchesProps {
  query: string;
  filter: TitleFilter;
  onReset: () => void;
}

export function NoMatches({ query, filter, onReset }: NoMatchesProps) {
  const { t } = useTranslation();
  const hasQuery = query.trim() !== '';
  const action = { label: t('home.showAll'), variant: 'secondary', onPress: onReset } as const;
  if (!hasQuery && filter === 'unanswered') {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('home.allAnswered')}
        message={t('home.allAnsweredMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="movie-search-outline"
      title={t('common.nothingFound')}
      message={t(hasQuery ? 'home.noMatches' : 'home.noFilterMatches')}
      action={action}
    />
  );
}
