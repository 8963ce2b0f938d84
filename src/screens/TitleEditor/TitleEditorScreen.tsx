import type { ScreenProps } from '../../navigation/types';
import { CatalogFallbackScreen } from '../shared/curator/CatalogFallbackScreen';
import { useCuratorCatalog } from '../shared/curator/useCuratorCatalog';
import { useNewContentId } from '../shared/curator/useNewContentId';
import { TitleForm } from './TitleForm';

export function TitleEditorScreen({ route, navigation }: ScreenProps<'TitleEditor'>) {
  const query = useCuratorCatalog();
  const newTitleId = useNewContentId();
  const id = route.params.titleId ?? newTitleId;
  const { catalog, isForbidden } = query;
  // A new title needs nothing from the server, so it can be written offline.
  if (isForbidden || (!catalog && id !== newTitleId)) {
    return <CatalogFallbackScreen query={query} />;
  }
  return (
    <TitleForm
      key={id}
      id={id}
      stored={catalog?.titles.find((title) => title.id === id)}
      dilemmas={catalog?.dilemmas.filter(({ titleId }) => titleId === id) ?? []}
      onIdChange={(titleId) => navigation.setParams({ titleId })}
    />
  );
}
