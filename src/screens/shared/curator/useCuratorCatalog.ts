import { useMemo } from 'react';

import { getQueryFailure } from '../../../store';
import { useListDilemmasQuery, useListTitlesQuery } from '../../../store/curator/curatorApi';

/** Forms reuse lists of up to this age: a save detects a stale version in any case. */
const DEFAULT_MAX_AGE_SECONDS = 60;

export type CuratorCatalogQuery = ReturnType<typeof useCuratorCatalog>;

/** Loads titles and dilemmas of every status. `catalog` is undefined until both have arrived. */
export function useCuratorCatalog({ refetchesOnMount = false } = {}) {
  const options = { refetchOnMountOrArgChange: refetchesOnMount || DEFAULT_MAX_AGE_SECONDS };
  const { data: titles, ...titlesQuery } = useListTitlesQuery(undefined, options);
  const { data: dilemmas, ...dilemmasQuery } = useListDilemmasQuery(undefined, options);
  const failure = getQueryFailure(titlesQuery.error ?? dilemmasQuery.error);
  const isForbidden = failure?.kind === 'server' && failure.code === 'forbidden';
  const catalog = useMemo(
    () => (titles && dilemmas && !isForbidden ? { titles, dilemmas } : undefined),
    [titles, dilemmas, isForbidden],
  );
  return {
    catalog,
    failure,
    isForbidden,
    isFetching: titlesQuery.isFetching || dilemmasQuery.isFetching,
    refetch: () => Promise.all([titlesQuery.refetch(), dilemmasQuery.refetch()]),
  };
}
