import type { ScreenProps } from '../../navigation/types';
import { CatalogFallbackScreen } from '../shared/curator/CatalogFallbackScreen';
import { useCuratorCatalog } from '../shared/curator/useCuratorCatalog';
import { useNewContentId } from '../shared/curator/useNewContentId';
import { DilemmaEditorForm } from './DilemmaEditorForm';

export function DilemmaEditorScreen({ route, navigation }: ScreenProps<'DilemmaEditor'>) {
  const { titleId } = route.params;
  const query = useCuratorCatalog();
  const newDilemmaId = useNewContentId(titleId);
  const id = route.params.dilemmaId ?? newDilemmaId;
  if (!query.catalog) {
    return <CatalogFallbackScreen query={query} />;
  }
  return (
    <DilemmaEditorForm
      key={id}
      id={id}
      stored={query.catalog.dilemmas.find((dilemma) => dilemma.id === id)}
      titleId={titleId}
      title={query.catalog.titles.find((title) => title.id === titleId)}
      onIdChange={(dilemmaId) => navigation.setParams({ dilemmaId })}
    />
  );
}
